import { announce, installPackages, run } from './steps.js';

installPackages();
await import('./build-web.js');
announce('Starting the server');
run('node', ['server/cli.js', 'serve']);
