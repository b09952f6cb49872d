/** A phone's own system moves a keyboard's focus. */
export const watchGroupKeys = () => () => {};
