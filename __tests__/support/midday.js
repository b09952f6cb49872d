const hoursAhead = 12 - new Date().getUTCHours();

/** A time zone where it is about noon, so that no daily limit renews during a test. */
// The sign in these names is the opposite of the offset's.
export const MIDDAY_ZONE = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
