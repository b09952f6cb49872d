// Checks all of the phone builds that can be checked without Xcode or the
// Android SDK: that both bundle, link their modules and have the right settings.
import { checkBundles, checkReleaseNeedsServer } from './native/bundles.js';
import { checkLinking } from './native/linking.js';
import { checkProjects } from './native/projects.js';
import { announce } from './steps.js';

announce('Bundling for iOS and Android, and generating their projects');
await checkReleaseNeedsServer();
const checks = await Promise.allSettled(
  [checkBundles, checkProjects, checkLinking].map((check) => check())
);
for (const { status, value, reason } of checks) {
  if (status === 'rejected') process.exitCode = 1;
  console.log(value ?? reason);
}
