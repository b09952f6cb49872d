import { PALETTE, PARENT_TONES } from '@/constants/Palette';

const GROUNDS = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];
const ACCENTS = ['primary', 'error', 'pro', ...PARENT_TONES];
const INKS = [
  'onSurface',
  'onSurfaceVariant',
  'onPrimaryContainer',
  ...ACCENTS,
];

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTE))('%s', (scheme, colors) => {
  function lowestContrast(inks, grounds) {
    const ratios = inks.flatMap((ink) =>
      grounds.map((ground) => {
        const pair = [ink, ground].map(
          (role) => luminance(colors[role]) + 0.05
        );
        return Math.max(...pair) / Math.min(...pair);
      })
    );
    return Math.min(...ratios);
  }

  test('text has a contrast of 4.5 on every ground and fill', () => {
    expect(lowestContrast(INKS, GROUNDS)).toBeGreaterThanOrEqual(4.5);
    expect(lowestContrast(['onFill'], ACCENTS)).toBeGreaterThanOrEqual(4.5);
  });

  test('outlines have a contrast of 3', () => {
    expect(lowestContrast(['outline'], GROUNDS)).toBeGreaterThanOrEqual(3);
  });
});
