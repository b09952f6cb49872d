// A geofence can wake the app with no screen, so its task is defined here.
import './lib/nearby/background';
// Before the router, which would keep a sign-in token in the address bar.
import './lib/device/signIn/providerReply';
import 'expo-router/entry';
