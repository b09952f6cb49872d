const BLUE = '#1456B8';
const APP_ID = 'org.collegevisittracker.app';

const CAMERA_USE = 'Take photos on campus visits and scan counselors’ cards.';
const LOCATION_USE =
  'Offer to start a visit when you reach a college that you saved.';

const MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

export default {
  name: 'College Visit Tracker',
  slug: 'college-visit-tracker',
  version: '0.2.0',
  scheme: 'collegevisits',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
  },
  android: {
    package: APP_ID,
    // Google's sign-in returns to the app by this scheme.
    scheme: APP_ID,
    // The system's preferences hold the fences, and so where a student plans to go.
    allowBackup: false,
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
  },
  web: { output: 'single', favicon: './assets/mark.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // An app built with the iOS 27 SDK doesn't launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-apple-authentication',
    'expo-background-task',
    'expo-sqlite',
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BLUE },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Add photos from your library to a campus visit.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Show where you are on the map, and notice when you reach a college.',
        locationAlwaysAndWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: LOCATION_USE,
        // Never asked for, but App Store Connect refuses expo-location without it.
        motionUsagePermission:
          'Part of the location features that notice when you reach a college. The app doesn’t read or keep your motion.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: BLUE }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    './plugins/withMlKit.cjs',
    '@react-native-vector-icons/material-icons',
    '@react-native-vector-icons/material-design-icons',
  ],
  extra: { hasMapsKey: Boolean(MAPS_KEY) },
  experiments: {
    reactCompiler: true,
    // Set for the web export only, which the server hosts under /app.
    baseUrl: process.env.WEB_BASE_URL,
  },
};
