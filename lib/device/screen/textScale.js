/** How much the theme must enlarge text. A phone does that by itself. */
export const THEME_TEXT_SCALE = 1;
