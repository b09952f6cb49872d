export const SPACE = { tight: 4, gap: 8, wide: 12, gutter: 16, section: 24 };
export const RADIUS = { dense: 8, card: 12, sheet: 20, pill: 999 };

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

/** Keeps a page readable on a laptop. */
export const READABLE_WIDTH = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
};
