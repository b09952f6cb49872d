/** The value at the end of a bar: 100% for shares, and else the largest that is drawn. */
export const fullScale = (figures) =>
  figures[0].format === 'percent'
    ? 1
    : Math.max(
        1,
        ...figures.flatMap(({ value, median }) => [
          value ?? 0,
          median?.value ?? 0,
        ])
      );

/** A figure as Bar's props. Only a share has a whole, and so a track. */
export const barOf = ({ value, median, format }, scale) => ({
  share: value / scale,
  tick: median ? median.value / scale : null,
  hasTrack: format === 'percent',
});
