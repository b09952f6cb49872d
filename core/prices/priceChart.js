// Where things go on the chart of Fit Score against price, in a plot's own points.

const PRICE_STEPS = [1, 2, 5, 10, 20, 30, 40, 50, 100, 250, 500].map(
  (k) => k * 1000
);
const SCORE_STEPS = [5, 10, 20, 50, 100];
const TURNS = 12;

/** Round values that take in all of these, in at most `mostSteps` steps. */
function ticksOver(values, steps, mostSteps) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const countAt = (step) => Math.ceil(most / step) - Math.floor(least / step);
  const step = steps.find((it) => countAt(it) <= mostSteps) ?? steps.at(-1);
  // Equal values get the step below them, so that no score axis passes 100.
  const count = Math.max(1, countAt(step));
  const last = Math.ceil(most / step) || 1;
  return Array.from(
    { length: count + 1 },
    (_, at) => (last - count + at) * step
  );
}

const along = (ticks, from, to) => (value) =>
  from + ((to - from) * (value - ticks[0])) / (ticks.at(-1) - ticks[0]);

/** The nearest spot to a point that `suits`, and where its marker covers no other. */
function freeSpot(point, taken, { width, height, radius }, suits = () => true) {
  const isFree = ({ x, y }) =>
    suits(x) &&
    Math.abs(x - width / 2) <= width / 2 - radius &&
    Math.abs(y - height / 2) <= height / 2 - radius &&
    taken.every(
      (other) =>
        Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) >= 2 * radius
    );
  if (isFree(point)) return point;
  for (let reach = radius / 2; reach < width / 2; reach += radius / 2) {
    for (let turn = 0; turn < TURNS; turn += 1) {
      const angle = (2 * Math.PI * turn) / TURNS;
      const spot = {
        x: point.x + reach * Math.sin(angle),
        y: point.y + reach * Math.cos(angle),
      };
      if (isFree(spot)) return spot;
    }
  }
  return null;
}

/**
 * `{priceTicks, scoreTicks, budgetX, markers}` for a `plot` of `{width, height,
 * radius, mostSteps}`. A marker is drawn at its `spot`, which is its `point`
 * unless an earlier one is there.
 */
export function layOutPrices(choices, budget, plot) {
  const { width, height, radius, mostSteps } = plot;
  const amounts = choices.map(({ amount }) => amount).concat(budget ?? []);
  const prices = ticksOver(amounts, PRICE_STEPS, mostSteps);
  const scores = ticksOver(
    choices.map(({ score }) => score),
    SCORE_STEPS,
    5
  );
  const margin = radius + 2;
  const xOf = along(prices, margin, width - margin);
  const yOf = along(scores, height - margin, margin);

  const budgetX = budget === null ? null : xOf(budget);
  const isOverBudget = (x) => budgetX !== null && x > budgetX;

  const markers = [];
  for (const choice of choices) {
    const point = { x: xOf(choice.amount), y: yOf(choice.score) };
    const taken = markers.map(({ spot }) => spot);
    const keepsItsSide = (x) => isOverBudget(x) === isOverBudget(point.x);
    const spot =
      freeSpot(point, taken, plot, keepsItsSide) ??
      freeSpot(point, taken, plot) ??
      point;
    markers.push({ choice, point, spot });
  }
  return {
    priceTicks: prices.map((value) => ({
      x: xOf(value),
      label: `${value < 0 ? '−' : ''}$${Math.abs(value) / 1000}${value ? 'k' : ''}`,
    })),
    scoreTicks: scores.map((value) => ({
      y: yOf(value),
      label: String(value),
    })),
    budgetX,
    markers,
  };
}
