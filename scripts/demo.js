import { announce, installPackages } from './steps.js';

installPackages();
await import('./build-web.js');
announce('Starting the demo');
// Imported only now, since its packages may have just been installed.
const { runDemo } = await import('../server/demo/index.js');
await runDemo().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
