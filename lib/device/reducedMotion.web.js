// Asked directly, because Reanimated takes several frames to load in a browser.
const preference = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => preference.matches;
