/**
 * The providers that the settings turn on. `clientIds` are by platform: the app
 * shows a button where it finds its own, and a token must be meant for one.
 */
export function configuredProviders(config) {
  const providers = {
    apple: {
      name: 'Apple',
      issuers: ['https://appleid.apple.com'],
      authorizationUrl: 'https://appleid.apple.com/auth/authorize',
      keysUrl: config.APPLE_KEYS_URL,
      clientIds: {
        ios: config.APPLE_IOS_CLIENT_ID,
        web: config.APPLE_WEB_CLIENT_ID,
      },
    },
    google: {
      name: 'Google',
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      keysUrl: config.GOOGLE_KEYS_URL,
      clientIds: {
        ios: config.GOOGLE_IOS_CLIENT_ID,
        android: config.GOOGLE_ANDROID_CLIENT_ID,
        web: config.GOOGLE_WEB_CLIENT_ID,
      },
    },
  };
  return Object.entries(providers)
    .map(([id, provider]) => ({ id, ...provider }))
    .filter(({ clientIds }) => Object.values(clientIds).some(Boolean));
}
