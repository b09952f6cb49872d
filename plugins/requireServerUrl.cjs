/** Stops Metro from making a phone's release bundle that would have no server to talk to. */
module.exports = function requireServerUrl({ dev, platform }) {
  const url = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (dev || platform === 'web' || /^https:\/\/[^\s/]+\S*$/.test(url)) return;
  throw new Error(
    `A release build needs EXPO_PUBLIC_API_URL, the https address of your server. It is ${url ? `“${url}”` : 'not set'}.`
  );
};
