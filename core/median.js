function median(values) {
  const sorted = values.sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const value = (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
  return values.every(Number.isInteger) && value > 1
    ? Math.round(value)
    : Math.round(value * 1e4) / 1e4;
}

// A median of fewer says nothing about what is usual.
const FEWEST_REPORTING = 5;

/** `{median, count}` of the values that are reported, or null where too few are. */
export function medianOf(values, fewest = FEWEST_REPORTING) {
  const reported = values.filter((value) => value !== null);
  return reported.length < fewest
    ? null
    : { median: median(reported), count: reported.length };
}
