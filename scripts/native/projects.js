import assert from 'node:assert/strict';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../steps.js';
import { expo, read, work } from './work.js';

const PREBUILD_INPUTS = ['app.config.js', 'assets', 'package.json', 'plugins'];

const IOS_PURPOSES = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this one, and takes it out of release builds.
const DEVELOPMENT_PURPOSE = 'NSLocalNetworkUsageDescription';
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
];
// A library's own manifest can add these, so each must be removed by name.
const ANDROID_REMOVALS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'TransportBackendDiscovery',
  'mlkit.vision.DEPENDENCIES',
];

const PLIST = 'ios/CollegeVisitTracker/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ML_KIT_POD = 'ios/RNMLKitTextRecognition';
const backgroundMode = (mode) =>
  new RegExp(
    `UIBackgroundModes</key>\\s*<array>(?:\\s*<string>\\w+</string>)*\\s*<string>${mode}<`
  );

// What each generated file must say.
const SETTINGS = {
  [PLIST]: [
    /UIApplicationSceneManifest<[^]*EXExpoAppSceneDelegate/,
    /NSSupportsLiveActivities<\/key>\s*<true/,
    backgroundMode('location'),
    backgroundMode('processing'),
    /BGTaskSchedulerPermittedIdentifiers<[^]*backgroundtask\.processing/,
  ],
  'ios/CollegeVisitTracker/AppDelegate.swift': [
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  ],
  'ios/ExpoWidgetsTarget/index.swift': [/WidgetLiveActivity/],
  'ios/Podfile': [
    /pod 'RNMLKitTextRecognition', :path => '\.\/[^]*use_native_modules!/,
  ],
  'ios/Podfile.properties.json': [/barcode-scanner-enabled": "false"/],
  [`${ML_KIT_POD}/ios/TextRecognition.m`]: [/RCT_EXPORT_MODULE/],
  [MANIFEST]: [/android:allowBackup="false"/],
  'android/gradle.properties': [
    /barcode-scanner-enabled=false/,
    /hermesEnabled=true/,
  ],
};

const readGenerated = (path) => read(join('project', path));

/** On a copy, because prebuild writes into the project and edits its package.json. */
async function prebuild() {
  const copy = join(work, 'project');
  mkdirSync(copy);
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(ROOT, input), join(copy, input), { recursive: true });
  }
  symlinkSync(
    join(ROOT, 'node_modules'),
    join(copy, 'node_modules'),
    'junction'
  );
  await expo('cli', ['prebuild', copy, '--no-install']);
}

function checkPurposes() {
  const purposes = [
    ...readGenerated(PLIST).matchAll(
      /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g
    ),
  ].filter(([, key]) => key !== DEVELOPMENT_PURPOSE);
  // An exact list, so that a microphone or any other new request fails here.
  assert.deepEqual(purposes.map(([, key]) => key).sort(), IOS_PURPOSES);
  for (const [, key, words] of purposes) {
    assert.doesNotMatch(words, /^$|PRODUCT_NAME/, `${key} has stock wording.`);
  }
}

function checkMlKitVersion() {
  const podspec = readGenerated(`${ML_KIT_POD}/RNMLKitTextRecognition.podspec`);
  const versions = [...podspec.matchAll(/GoogleMLKit.*'(.+)'/g)];
  assert.deepEqual(
    [...new Set(versions.map(([, version]) => version))],
    ['9.0.0'],
    'ML Kit 8 doesn’t link with Xcode 26.'
  );
}

function checkManifest() {
  const entries = readGenerated(MANIFEST).split('<');
  const isRemoved = (name) =>
    entries
      .find((entry) => entry.includes(`.${name}"`))
      ?.includes('tools:node="remove"');
  for (const name of ANDROID_PERMISSIONS) {
    assert.equal(isRemoved(name), false, `Android lacks ${name}.`);
  }
  for (const name of ANDROID_REMOVALS) {
    assert.equal(isRemoved(name), true, `Android may get ${name}.`);
  }
}

export async function checkProjects() {
  await prebuild();
  for (const [path, patterns] of Object.entries(SETTINGS)) {
    for (const pattern of patterns) {
      assert.match(readGenerated(path), pattern, `${path} lacks ${pattern}.`);
    }
  }
  checkPurposes();
  checkMlKitVersion();
  checkManifest();
  return 'Both projects have their settings, and ask only for the permissions expected.';
}
