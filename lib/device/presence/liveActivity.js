/** Only iOS has Live Activities: see liveActivity.ios.js. */
export async function showOnLockScreen() {}
