// Builds the app and runs it on a phone or a simulator: `ios` or `android`,
// then any of Expo's own options.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './steps.js';

const [platform, ...options] = process.argv.slice(2);

// Prebuild copies Expo, React and React Native into `dependencies`, where they
// would be installed with every server.
function prebuildKeepingPackageJson() {
  const file = join(ROOT, 'package.json');
  const original = readFileSync(file);
  const putBack = () => writeFileSync(file, original);
  process.once('exit', putBack);
  run('npx', ['expo', 'prebuild', '--platform', platform, '--no-install']);
  process.off('exit', putBack);
  putBack();
}

if (!existsSync(join(ROOT, platform))) prebuildKeepingPackageJson();
run('npx', ['expo', `run:${platform}`, ...options]);
