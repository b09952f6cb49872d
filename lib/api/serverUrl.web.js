const { origin, hostname } = window.location;

// The server hosts the web build, except under Metro in development.
export const SERVER_URL = __DEV__
  ? process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:3000`
  : origin;
