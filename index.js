// The system can wake the app with no screen, so its tasks are defined here.
import './lib/nearby/background';
import './stores/backgroundUploads';
// Before the router, which would keep a sign-in token in the address bar.
import './lib/device/signIn/providerReply';
import 'expo-router/entry';
