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
  for (const pin of westToEast) {
    const row = rows.find(([first]) => {
      const { x, y } = gapOnScreen(first, pin, scale);
      return x < PIN.width && Math.abs(y) < PIN.height / 2;
    });
    if (row) row.push(pin);
    else rows.push([pin]);
  }
  return rows.flatMap((row) => standAbreast(row, scale));
}

/** A cluster, moved just above or below any of `spreadPins` that would cover it. */
export function clearOfPins(mark, pins, scale) {
  if (mark.kind !== 'cluster') return mark;
  const [above, below] = [-PIN.height - CLUSTER_RADIUS, CLUSTER_RADIUS];
  const reach = -above * scale;
  for (const pin of pins) {
    if (Math.abs(pin.lat - mark.lat) > reach) continue;
    const { x, y } = gapOnScreen(pin, mark, scale);
    if (Math.abs(x - pin.offset.x) < PIN.width && y > above && y < below) {
      const nearer = y < -PIN.height / 2 ? above : below;
      return { ...mark, offset: { x: 0, y: Math.round(nearer - y) } };
    }
  }
  return mark;
}
