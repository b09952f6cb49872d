import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../steps.js';
import { expo, PLATFORMS } from './work.js';

const readJson = (...path) => JSON.parse(readFileSync(join(ROOT, ...path)));
const app = readJson('package.json');

function hasNativeCode(name, platform) {
  const folder = join(ROOT, 'node_modules', name);
  if (platform === 'android') {
    return existsSync(join(folder, 'android/build.gradle'));
  }
  return [folder, join(folder, 'ios')]
    .filter(existsSync)
    .some((path) => readdirSync(path).some((it) => it.endsWith('.podspec')));
}

const ask = async (command, platform) =>
  JSON.parse(
    await expo('autolinking', [command, '--platform', platform, '--json'])
  );

/** The app's packages are devDependencies, which autolinking might one day pass over. */
async function checkPlatform(platform) {
  const { modules, configuration } = await ask(
    'resolve',
    platform === 'ios' ? 'apple' : platform
  );
  const { dependencies } = await ask('react-native-config', platform);
  const linked = new Set([
    'react-native',
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ]);
  const unlinked = Object.keys(app.devDependencies).filter(
    (name) => hasNativeCode(name, platform) && !linked.has(name)
  );
  assert.deepEqual(unlinked, [], `These are not linked on ${platform}.`);
  if (platform === 'android') {
    assert.ok(
      configuration?.buildFromSource.includes('expo-camera'),
      'The ready-built expo-camera includes its barcode scanner.'
    );
  }
  return `${linked.size} on ${platform}`;
}

function checkMaps() {
  const { version } = readJson('node_modules/react-native-maps/package.json');
  assert.ok(
    version.localeCompare('1.29.11', 'en', { numeric: true }) >= 0,
    `react-native-maps ${version} leaves stale markers on Android.`
  );
  assert.ok(
    app.expo.install.exclude.includes('react-native-maps'),
    '`expo install --fix` would take react-native-maps back.'
  );
}

export async function checkLinking() {
  checkMaps();
  const counts = await Promise.all(PLATFORMS.map(checkPlatform));
  return `Native packages linked: ${counts.join(', ')}.`;
}
