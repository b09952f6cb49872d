export const PALETTE = {
  light: {
    background: '#FFFFFF',
    surface: '#FFFFFF',
    surfaceVariant: '#ECEFF1',
    primaryContainer: '#DDE9FB',
    onSurface: '#14191D',
    onSurfaceVariant: '#535F68',
    onPrimaryContainer: '#0B3472',
    primary: '#1456B8',
    error: '#B3261E',
    pro: '#1B6B35',
    parent: '#8A4B00',
    secondParent: '#83309D',
    thirdParent: '#00665E',
    fourthParent: '#A3215F',
    // Text on a primary, error, pro or parent fill.
    onFill: '#FFFFFF',
    outline: '#737F88',
    // Decoration only: too faint to carry meaning.
    outlineVariant: '#D9DEE2',
  },
  dark: {
    background: '#141719',
    surface: '#202529',
    surfaceVariant: '#2E353A',
    primaryContainer: '#173760',
    onSurface: '#ECEEF0',
    onSurfaceVariant: '#B7C0C7',
    onPrimaryContainer: '#DDE9FB',
    primary: '#8FBAFF',
    error: '#FFB0A8',
    pro: '#7FD79A',
    parent: '#F5BD6B',
    secondParent: '#E0A6F5',
    thirdParent: '#5FD4C5',
    fourthParent: '#FFA8CE',
    onFill: '#141719',
    outline: '#87939C',
    outlineVariant: '#3D464C',
  },
};

/** The colors of the parents in one visit, in the order that they first wrote. */
export const PARENT_TONES = [
  'parent',
  'secondParent',
  'thirdParent',
  'fourthParent',
];

/** One for each college in a comparison. Dashes and markers tell them apart too. */
export const SERIES_COLORS = {
  light: ['#1456B8', '#B84A00', '#00756C', '#8E3AA8'],
  dark: ['#8FBAFF', '#FFA45C', '#5FD4C5', '#E0A6F5'],
};
