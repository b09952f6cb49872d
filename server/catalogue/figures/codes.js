// Labels for the federal codes, from the Scorecard, IPEDS and EADA dictionaries.
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const RELIGIONS = require('./religions.json');
export const CONFERENCES = require('./conferences.json');

export const TYPES = {
  1: 'public',
  2: 'private_nonprofit',
  3: 'private_forprofit',
};

export const LEVELS = {
  1: 'certificate',
  2: 'two_year',
  3: 'four_year',
  4: 'graduate',
};

/** By the first digit of a locale. */
export const SETTINGS = { 1: 'city', 2: 'suburb', 3: 'town', 4: 'rural' };

export const LOCALES = {
  11: 'Large city',
  12: 'Midsize city',
  13: 'Small city',
  21: 'Suburb of a large city',
  22: 'Suburb of a midsize city',
  23: 'Suburb of a small city',
  31: 'Town near a city',
  32: 'Town 10 to 35 miles from a city',
  33: 'Town over 35 miles from a city',
  41: 'Countryside near a city or town',
  42: 'Countryside some way from a city',
  43: 'Remote countryside',
};

export const TEST_POLICIES = { 1: 'required', 5: 'optional', 3: 'blind' };

export const FACTOR_USES = {
  1: 'required',
  5: 'considered',
  3: 'not_considered',
};

export const CALENDARS = {
  1: 'Semester',
  2: 'Quarter',
  3: 'Trimester',
  4: 'Four-one-four',
  5: 'Other academic year',
  6: 'Differs by program',
  7: 'Continuous',
};

export const DIVISIONS = {
  1: 'NCAA Division I-FBS',
  2: 'NCAA Division I-FCS',
  3: 'NCAA Division I without football',
  4: 'NCAA Division II with football',
  5: 'NCAA Division II without football',
  6: 'NCAA Division III with football',
  7: 'NCAA Division III without football',
  9: 'NAIA Division I',
  10: 'NAIA Division II',
  12: 'NJCAA Division I',
  13: 'NJCAA Division II',
  14: 'NJCAA Division III',
  15: 'NCCAA Division I',
  16: 'NCCAA Division II',
  17: 'CCCAA',
  18: 'Independent',
  19: 'NWAC',
  20: 'USCAA',
};
