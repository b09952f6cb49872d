import { formatMoney } from '../format.js';

// A range filter's bounds as people type and read them. Rates are typed as
// percentages and held as fractions.

const TYPED_NUMBER = /^\$?(-?(?:\d+\.?\d*|\.\d+))(k)?%?$/i;

const typedScale = ({ unit }) => (unit === 'rate' ? 100 : 1);

export function boundAsTyped(filter, bound) {
  if (bound === undefined) return '';
  return String(Number((bound * typedScale(filter)).toFixed(2)));
}

function describeBound(filter, bound) {
  const typed = boundAsTyped(filter, bound);
  if (filter.unit === 'rate') return `${typed}%`;
  if (filter.unit !== 'dollars') return typed;
  return formatMoney(bound);
}

/** "up to $20,000", "80% or more" or "1200–1400". */
export function describeRange(filter, { min, max }) {
  if (min === undefined) return `up to ${describeBound(filter, max)}`;
  if (max === undefined) return `${describeBound(filter, min)} or more`;
  return `${describeBound(filter, min)}–${describeBound(filter, max)}`;
}

/** Reads "$20,000", "20k" or "45%" into `{bound}`, or says why not in `{problem}`. */
export function readBound(filter, text) {
  const typed = text.replace(/[\s,]/g, '');
  if (typed === '') return { bound: undefined };
  const [, digits, thousands] = typed.match(TYPED_NUMBER) ?? [];
  if (digits === undefined) return { problem: 'Enter a number.' };
  const bound = (Number(digits) * (thousands ? 1000 : 1)) / typedScale(filter);
  const { lowest, highest } = filter;
  if (bound < lowest || bound > highest) {
    return {
      problem: `Enter ${describeBound(filter, lowest)} to ${describeBound(filter, highest)}.`,
    };
  }
  return { bound };
}
