/** A phone's own system moves a keyboard's focus. */
export function watchGroupKeys() {}
