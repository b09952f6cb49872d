import { majorById } from '../majors/majors.js';
import { teamInWords } from '../profile/aboutMe.js';
import { countOf } from '../words.js';
import { FILTERS, TUITION_RATES } from './filters.js';
import { describeRange } from './ranges.js';

export const rangeOf = (filter, filters) => ({
  min: filters[filter.minKey],
  max: filters[filter.maxKey],
});

export const rangeChange = (filter, { min, max }) => ({
  [filter.minKey]: min,
  [filter.maxKey]: max,
});

export function tuitionLabel({ tuitionRate }) {
  const rate =
    TUITION_RATES.find(({ id }) => id === tuitionRate) ?? TUITION_RATES[0];
  return `${rate.label} tuition`;
}

function choicesMade(filter, filters) {
  const chosen = filters[filter.id] ?? [];
  return filter.options
    .filter(({ id }) => chosen.includes(id))
    .map(({ id, label }) => ({
      key: `${filter.id}:${id}`,
      label,
      removal: { [filter.id]: chosen.filter((other) => other !== id) },
    }));
}

function rangeMade(filter, filters) {
  const range = rangeOf(filter, filters);
  if (range.min === undefined && range.max === undefined) return [];
  const name = filter.id === 'tuition' ? tuitionLabel(filters) : filter.label;
  return [
    {
      key: filter.id,
      label: `${name} ${describeRange(filter, range)}`,
      removal: rangeChange(filter, {}),
    },
  ];
}

function flagMade({ id, label }, filters) {
  return filters[id] ? [{ key: id, label, removal: { [id]: undefined } }] : [];
}

const ANSWER_LABELS = {
  major: ({ major }, { meta }) => majorById(major, meta)?.label ?? major,
  sport: teamInWords,
  miles: ({ miles }, { aboutMe }) =>
    aboutMe?.zip && `Within ${countOf(miles, 'mile')} of ${aboutMe.zip}`,
};

/** The change to `filters` that turns a filter off. */
export function removalOf({ id, keys = [id], minKey, maxKey }) {
  const all = minKey ? [minKey, maxKey] : keys;
  return Object.fromEntries(all.map((key) => [key, undefined]));
}

function questionMade(filter, filters, context) {
  const { id } = filter;
  const label =
    filters[id] !== undefined && ANSWER_LABELS[id](filters, context);
  return label ? [{ key: id, label, removal: removalOf(filter) }] : [];
}

const MADE = {
  choice: choicesMade,
  range: rangeMade,
  flag: flagMade,
  question: questionMade,
};

/** Each thing chosen, in words, with the change to `filters` that removes it. `context` is `{meta, aboutMe}`. */
export const chosenFilters = (filters, context = {}) =>
  FILTERS.flatMap((filter) =>
    MADE[filter.kind](filter, filters, context).map((chosen) => ({
      ...chosen,
      filterId: filter.id,
    }))
  );
