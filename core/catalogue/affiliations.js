// The values of a summary's `division` and `faith`.

const options = (labels) =>
  Object.entries(labels).map(([id, label]) => ({ id, label }));

export const DIVISIONS = options({
  d1: 'NCAA Division I',
  d2: 'NCAA Division II',
  d3: 'NCAA Division III',
  naia: 'NAIA',
  njcaa: 'NJCAA',
  other: 'Another association',
});

export const FAITHS = options({
  none: 'No religious affiliation',
  catholic: 'Catholic',
  protestant: 'Protestant or other Christian',
  jewish: 'Jewish',
  lds: 'Latter-day Saint',
  other: 'Another faith',
});

const DIVISION_PATTERNS = [
  ['d3', /^NCAA Division III/],
  ['d2', /^NCAA Division II/],
  ['d1', /^NCAA Division I/],
  ['naia', /^NAIA/],
  ['njcaa', /^NJCAA/],
];

const FAITH_PATTERNS = [
  ['catholic', /Catholic/],
  ['jewish', /Jewish/],
  ['lds', /Latter Day/],
  ['other', /Muslim|Unitarian|^Other$/],
];

const firstMatch = (patterns, name) =>
  patterns.find(([, pattern]) => pattern.test(name))?.[0];

/** From the name in `athletics.division`. */
export const divisionOf = (name) =>
  name ? (firstMatch(DIVISION_PATTERNS, name) ?? 'other') : null;

/** From the name in `campus.religion`. Every other name in the files is a church's. */
export const faithOf = (name) =>
  name ? (firstMatch(FAITH_PATTERNS, name) ?? 'protestant') : 'none';
