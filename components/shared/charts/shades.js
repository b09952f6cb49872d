/** Fills for up to four parts. They differ in lightness, so they need no color vision. */
export const shadeOf = (index, colors) =>
  [
    { fill: colors.primary },
    { fill: colors.primary, fillOpacity: 0.5 },
    { fill: colors.onSurface },
    { fill: colors.outlineVariant },
  ][index];
