import { announce, installPackages, run } from './steps.js';

const STEPS = [
  ['lint', 'Linting'],
  ['check:format', 'Checking the format'],
  ['test:node', 'Testing the rules, the server and sync'],
  ['test:app', 'Testing the phone’s code'],
  ['test:android', 'Walking through the app as Android'],
  ['test:browser', 'Testing in a browser'],
];

installPackages();
for (const [script, step] of STEPS) {
  announce(step);
  run('npm', ['run', '--silent', script]);
}
