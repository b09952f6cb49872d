import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { filesUnder, ROOT } from '../../scripts/steps.js';

const read = (path) => readFileSync(join(ROOT, path), 'utf8');

const PACKAGE_IMPORT =
  /(?:^(?:import|export|\}).*\bfrom |^import |\b(?:import|require)\(|\.meta\.resolve\()'((?:@[\w.-]+\/)?\w[\w.:-]*)/gm;

test('an installed server brings the packages that it imports, and no others', () => {
  const imported = filesUnder(['server', 'core'])
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [...read(path).matchAll(PACKAGE_IMPORT)])
    .map(([, name]) => name)
    .filter((name) => !isBuiltin(name));

  assert.deepEqual(
    Object.keys(JSON.parse(read('package.json')).dependencies).sort(),
    [...new Set(imported)].sort(),
    '`dependencies` lists what server/ and core/ import. The app’s packages belong in `devDependencies`.'
  );
});
