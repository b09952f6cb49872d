// Runs the tests that need no React: all of them, or the files and folders named.
import { availableParallelism } from 'node:os';
import { filesUnder, run } from './steps.js';

const NODE_TESTS = ['__tests__/core', '__tests__/server', '__tests__/sync'];

const named = process.argv.slice(2);
const files = filesUnder(named.length > 0 ? named : NODE_TESTS).filter((path) =>
  path.endsWith('.test.js')
);

run('node', [
  '--import=./__tests__/support/registerAlias.js',
  '--test',
  // The default leaves a core idle, which on two cores is half of them.
  `--test-concurrency=${availableParallelism()}`,
  '--test-reporter=spec',
  ...files,
]);
