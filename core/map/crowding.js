import { westward } from './frame.js';

/*
 * Keeps marks from hiding each other, by giving them an `offset` of `{x, y}`
 * points from their place. `scale` is degrees of longitude to a point.
 */

const PIN = { width: 30, height: 42 };
const CLUSTER_RADIUS = 17;
const MOST_ABREAST = 4;

/** How far right of and below `from` a nearby place is drawn. */
const gapOnScreen = (from, to, scale) => ({
  x: (westward(to.lon) - westward(from.lon)) / scale,
  y: (from.lat - to.lat) / Math.cos((from.lat * Math.PI) / 180) / scale,
});

function standAbreast(row, scale) {
  const isSqueezed = row.length > MOST_ABREAST;
  const step = PIN.width * Math.min(1, (MOST_ABREAST - 1) / (row.length - 1));
  const span = gapOnScreen(row[0], row.at(-1), scale).x;
  const start = (span - step * (row.length - 1)) / 2;
  return row.map((pin, place) => ({
    ...pin,
    isCrowded: row.length > 1,
    offset: {
      x: Math.round(start + place * step - gapOnScreen(row[0], pin, scale).x),
      y: 0,
    },
    // Squeezed pins are too close to aim at, so each opens them all.
    colleges: isSqueezed
      ? [pin, ...row.filter((other) => other !== pin)].flatMap(
          (each) => each.colleges
        )
      : pin.colleges,
  }));
}

/** A student's own pins, with those that would overlap standing in a row. */
export function spreadPins(pins, scale) {
  const rows = [];
  const westToEast = [...pins].sort(
    (a, b) => westward(a.lon) - westward(b.lon)
  );
  let nearRows = [];
  for (const pin of westToEast) {
    const gapFrom = ([first]) => gapOnScreen(first, pin, scale);
    nearRows = nearRows.filter((row) => gapFrom(row).x < PIN.width);
    let row = nearRows.find(
      (near) => Math.abs(gapFrom(near).y) < PIN.height / 2
    );
    if (!row) {
      row = [];
      rows.push(row);
      nearRows.push(row);
    }
    row.push(pin);
  }
  return rows.flatMap((row) => standAbreast(row, scale));
}

const FARTHEST_STEP = 36;
const DIRECTIONS = [
  [0, 1],
  [0, -1],
  [-1, 0],
  [1, 0],
];
const STEPS = [12, 24, FARTHEST_STEP].flatMap((length) =>
  DIRECTIONS.map(([x, y]) => ({ x: x * length, y: y * length }))
);

const covers = ({ x, y }, step) =>
  Math.abs(x + step.x) < PIN.width &&
  y + step.y > -PIN.height - CLUSTER_RADIUS &&
  y + step.y < CLUSTER_RADIUS;

/** A cluster, moved by the least step out from under any of `spreadPins`. */
export function clearOfPins(mark, pins, scale) {
  if (mark.kind !== 'cluster') return mark;
  const reach = (PIN.height + CLUSTER_RADIUS + FARTHEST_STEP) * scale;
  const gaps = pins
    .filter(({ lat }) => Math.abs(lat - mark.lat) < reach)
    .map((pin) => {
      const { x, y } = gapOnScreen(pin, mark, scale);
      return { x: x - pin.offset.x, y };
    });
  const isClear = (step) => !gaps.some((gap) => covers(gap, step));
  if (isClear({ x: 0, y: 0 })) return mark;
  return { ...mark, offset: STEPS.find(isClear) };
}
