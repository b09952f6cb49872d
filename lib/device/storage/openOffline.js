/** A phone app opens with no network as it is. */
export function prepareToOpenOffline() {}
