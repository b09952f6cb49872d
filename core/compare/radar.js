import { MAX_STARS } from '../categories.js';

/** Fewer axes enclose no shape. */
export const FEWEST_AXES = 3;

/** A point on an axis, from the center. Axes run clockwise from the top. */
function pointOnAxis(axis, axisCount, distance) {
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

const LARGEST_RADIUS = 140;
const SMALLEST_NAMED_RADIUS = 72;
const LABEL_GAP = 8;
const ICON_BOX = { width: 28, height: 28 };
// A name has two lines of this many letters.
const NAME_BOX = { width: 70, height: 34, letters: 11 };
const FITS_NAME_BOX = new RegExp(
  `^.{1,${NAME_BOX.letters}}( .{1,${NAME_BOX.letters}})?$`
);

function arrange(axisCount, width, box) {
  const radius = Math.min(LARGEST_RADIUS, width / 2 - box.width - LABEL_GAP);
  const height = 2 * (radius + box.height + LABEL_GAP);
  const boxes = Array.from({ length: axisCount }, (_, axis) => {
    const { x, y } = pointOnAxis(axis, axisCount, 1);
    // A label slides wholly to one side as soon as its axis leans that way.
    const lean = Math.max(-1, Math.min(1, 2.2 * x));
    const reach = radius + LABEL_GAP;
    return {
      ...box,
      left: (width - box.width) / 2 + x * reach + (lean * box.width) / 2,
      top: (height - box.height) / 2 + y * (reach + box.height / 2),
    };
  });
  return { radius, height, boxes };
}

const overlap = (a, b) =>
  Math.abs(a.left - b.left) < a.width && Math.abs(a.top - b.top) < a.height;

/**
 * `{hasNames, radius, height, boxes}` for a chart of this width, with a box for
 * each axis's label. Axes are named if every name fits whole, and else have icons.
 */
export function layOutRadar(labels, width, textScale) {
  const named = arrange(labels.length, width, {
    width: NAME_BOX.width * textScale,
    height: NAME_BOX.height * textScale,
  });
  const hasNames =
    named.radius >= SMALLEST_NAMED_RADIUS &&
    labels.every((label) => FITS_NAME_BOX.test(label)) &&
    !named.boxes.some((box, axis) => overlap(box, named.boxes.at(axis - 1)));
  return {
    hasNames,
    ...(hasNames ? named : arrange(labels.length, width, ICON_BOX)),
  };
}
