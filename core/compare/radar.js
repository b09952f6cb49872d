import { MAX_STARS } from '../categories.js';

/** Fewer axes enclose no shape. */
export const FEWEST_AXES = 3;

/** A point on an axis, from the center. Axes run clockwise from the top. */
export function pointOnAxis(axis, axisCount, distance) {
  const angle = (2 * Math.PI * axis) / axisCount;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/**
 * One college on a chart of this `radius`: a point for each rating, and an SVG
 * path that joins neighbors. An unrated category is a gap, never a zero.
 */
export function traceStars(stars, radius) {
  const points = stars.map((value, axis) =>
    value === null
      ? null
      : {
          axis,
          ...pointOnAxis(axis, stars.length, (radius * value) / MAX_STARS),
        }
  );
  const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const path = points
    .map((from, axis) => {
      const to = points[(axis + 1) % points.length];
      return from && to ? `M${at(from)}L${at(to)}` : '';
    })
    .join('');
  return { points: points.filter(Boolean), path };
}
