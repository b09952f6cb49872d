import table from './table.cjs';

const degreesIn = (text) => parseInt(text, 36) / table.STEPS_PER_DEGREE - 180;

/** `{zip, lat, lon}` for a ZIP or ZIP+4 as people type it, or `{error}` in words. */
export function readZip(typed) {
  const digits = String(typed ?? '')
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015-]/g, '');
  if (!/^\d{5}(\d{4})?$/.test(digits))
    return { error: 'A ZIP code has five digits, such as 43210.' };

  const zip = digits.slice(0, 5);
  const area = table.areas[zip.slice(0, 3)] ?? '';
  const at = area.indexOf(` ${zip.slice(3)}`);
  if (at < 0) {
    return {
      error: `We can’t place ${zip}. PO box and military ZIP codes aren’t on the map, so try that of a street address nearby.`,
    };
  }
  return {
    zip,
    lat: degreesIn(area.slice(at + 3, at + 7)),
    lon: degreesIn(area.slice(at + 7, at + 11)),
  };
}
