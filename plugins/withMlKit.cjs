// Makes Google's ML Kit, which reads business cards, link with Xcode 26 and keep quiet on Android.
const { cpSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withPodfile,
} = require('expo/config-plugins');

const PACKAGE = '@react-native-ml-kit/text-recognition';
const POD = 'RNMLKitTextRecognition';
const ML_KIT = '9.0.0';

/** The package pins 8.0.0. A copy in ios/ can differ from it, and outlasts an install. */
function copyPod(target) {
  const source = dirname(require.resolve(`${PACKAGE}/package.json`));
  for (const part of ['ios', 'package.json']) {
    cpSync(join(source, part), join(target, part), {
      recursive: true,
      filter: (path) => !/\.xc(odeproj|workspace)$/.test(path),
    });
  }
  const podspec = readFileSync(join(source, `${POD}.podspec`), 'utf8');
  writeFileSync(
    join(target, `${POD}.podspec`),
    podspec.replace(/('GoogleMLKit\/\w+', )'[\d.]+'/g, `$1'${ML_KIT}'`)
  );
}

// Autolinking passes over a pod that the Podfile has already named.
const withNewerPods = (config) =>
  withPodfile(config, (podfile) => {
    copyPod(join(podfile.modRequest.platformProjectRoot, POD));
    podfile.modResults.contents = CodeGenerator.mergeContents({
      src: podfile.modResults.contents,
      newSrc: `  pod '${POD}', :path => './${POD}'`,
      anchor: /use_expo_modules!/,
      offset: 0,
      tag: 'ml-kit',
      comment: '#',
    }).contents;
    return podfile;
  });

const REMOVED_FROM_MANIFEST = {
  // ML Kit has no switch for its usage metrics. This is how they find their uploader.
  service:
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  // By this expo-camera has Google Play download a barcode scanner.
  'meta-data': 'com.google.mlkit.vision.DEPENDENCIES',
};

const withoutReports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const app = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    for (const [tag, name] of Object.entries(REMOVED_FROM_MANIFEST)) {
      app[tag] = [
        ...(app[tag] ?? []).filter(({ $ }) => $['android:name'] !== name),
        { $: { 'android:name': name, 'tools:node': 'remove' } },
      ];
    }
    return mod;
  });

module.exports = (config) => withoutReports(withNewerPods(config));
