/**
 * The value at the end of a bar: 100% for shares, and else the largest that is
 * drawn. `room` leaves that many times the median, so a usual amount isn't full.
 */
export const fullScale = (figures, room = 1) =>
  figures[0].format === 'percent'
    ? 1
    : Math.max(
        1,
        ...figures.flatMap(({ value, median }) => [
          value ?? 0,
          (median?.value ?? 0) * room,
        ])
      );

/** A figure as Bar's props. */
export const barOf = ({ value, median }, scale) => ({
  share: value / scale,
  tick: median ? median.value / scale : null,
});
