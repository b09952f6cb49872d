// Checks all of the phone builds that can be checked without Xcode or the
// Android SDK: that both bundle, and what their native projects ask for.
import assert from 'node:assert/strict';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { announce, ROOT, run } from './steps.js';

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const PREBUILD_INPUTS = ['app.config.js', 'assets', 'package.json'];

const IOS_PURPOSES = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this one, and takes it out of release builds.
const DEVELOPMENT_PURPOSE = 'NSLocalNetworkUsageDescription';
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
];

const work = mkdtempSync(join(tmpdir(), 'visit-tracker-native-'));
process.on('exit', () => rmSync(work, { recursive: true, force: true }));

const read = (path) => readFileSync(join(work, path), 'utf8');
const expo = (...args) => run('npx', ['expo', ...args], OFFLINE);

function checkBundles() {
  const output = ['--output-dir', join(work, 'bundles')];
  expo('export', '-p', 'ios', '-p', 'android', '--no-bytecode', ...output);
  const { fileMetadata } = JSON.parse(read('bundles/metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundle = read(join('bundles', fileMetadata[platform].bundle));
    assert.ok(
      !/tesseract|leaflet/i.test(bundle),
      `${platform} bundles a browser’s library.`
    );
    assert.equal(
      bundle.includes('VisitActivity'),
      platform === 'ios',
      'The Live Activity belongs in the iOS bundle alone.'
    );
  }
}

/** On a copy, because prebuild writes into the project and edits its package.json. */
function prebuild() {
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(ROOT, input), join(work, input), { recursive: true });
  }
  symlinkSync(
    join(ROOT, 'node_modules'),
    join(work, 'node_modules'),
    'junction'
  );
  expo('prebuild', work, '--no-install');
}

function checkIos() {
  const plist = read('ios/CollegeVisitTracker/Info.plist');
  const purposes = [
    ...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g),
  ].filter(([, key]) => key !== DEVELOPMENT_PURPOSE);
  // An exact list, so that a microphone or any other new request fails here.
  assert.deepEqual(purposes.map(([, key]) => key).sort(), IOS_PURPOSES);
  for (const [, key, words] of purposes) {
    assert.doesNotMatch(words, /^$|PRODUCT_NAME/, `${key} has stock wording.`);
  }
  assert.match(plist, /NSSupportsLiveActivities<\/key>\s*<true/);
  assert.match(
    plist,
    /UIBackgroundModes<\/key>\s*<array>(?:\s*<string>\w+<\/string>)*\s*<string>location</
  );
  assert.match(read('ios/ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity/);
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const entryFor = (name) =>
    manifest.match(new RegExp(`<uses-permission[^>]*\\.${name}"[^>]*>`))?.[0] ??
    '';
  const REMOVED = /tools:node="remove"/;
  for (const name of ANDROID_PERMISSIONS) {
    assert.ok(
      entryFor(name) && !REMOVED.test(entryFor(name)),
      `Android lacks ${name}.`
    );
  }
  // A library's own manifest can add it, so it must be removed by name.
  assert.match(
    entryFor('RECORD_AUDIO'),
    REMOVED,
    'Android may ask for the microphone.'
  );
  assert.match(
    entryFor('SYSTEM_ALERT_WINDOW'),
    REMOVED,
    'Android may draw over other apps.'
  );
  assert.match(manifest, /android:allowBackup="false"/);
}

announce('Bundling for iOS and Android');
checkBundles();
announce('Generating the native projects');
prebuild();
checkIos();
checkAndroid();
console.log(
  'Both platforms bundle, and ask only for the permissions expected.'
);
