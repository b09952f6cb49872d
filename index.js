// A geofence can wake the app with no screen, so its task is defined here.
import './lib/nearby/background';
import 'expo-router/entry';
