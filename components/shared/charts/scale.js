/** A place along a chart, as SVG and styles take it. Never outside the chart. */
export const percentOf = (share) =>
  `${(Math.min(1, Math.max(0, share || 0)) * 100).toFixed(2)}%`;
