const { fontSize } = window.getComputedStyle(document.documentElement);

/** Styles are in pixels, so the browser's font size setting is applied by hand. */
export const THEME_TEXT_SCALE = parseFloat(fontSize) / 16;
