import { z } from 'zod';
import { INCOME_BRACKETS } from '../catalogue/college.js';
import { isMajorId } from '../majors/majors.js';
import { MOST_DOLLARS } from '../money.js';
import { MOST_MAJORS, MOST_MILES, TEST_SCALES } from '../profile/aboutMe.js';
import { SIZE_BANDS } from '../sizeBands.js';
import { SPORTS, TEAMS } from '../sports.js';
import { STATE_NAMES } from '../usStates.js';
import { oneOf, wholeNumber } from './fields.js';

const idsOf = (things) => things.map(({ id }) => id);

const score = ({ lowest, highest }) =>
  wholeNumber('A score', lowest, highest).nullable();

/** An empty list is stored as null, like every other field not told. */
function listOf(item, most, noun) {
  const error = `Give up to ${most} different ${noun}, or null for none.`;
  return z
    .array(item, error)
    .min(1, error)
    .max(most, error)
    .refine((ids) => new Set(ids).size === ids.length, error)
    .nullish();
}

/** The fields of the stored record. */
export const aboutMeFields = () => ({
  homeState: z
    .enum(Object.keys(STATE_NAMES), 'The home state is a code such as OH.')
    .nullable(),
  incomeBracket: z.enum(INCOME_BRACKETS).nullable(),
  sat: score(TEST_SCALES.sat),
  act: score(TEST_SCALES.act),
  zip: z
    .string()
    .regex(/^\d{5}$/, 'A ZIP code has five digits.')
    .nullish(),
  majors: listOf(
    z
      .string()
      .refine(
        isMajorId,
        'A major is a name such as nursing, or a CIP code such as 51.3801.'
      ),
    MOST_MAJORS,
    'majors'
  ),
  sport: z
    .enum(idsOf(SPORTS), 'The sport is a name such as cross-country.')
    .nullish(),
  team: oneOf('The team', TEAMS).nullish(),
  maxMiles: wholeNumber('The distance', 1, MOST_MILES).nullish(),
  budget: wholeNumber('The budget', 0, MOST_DOLLARS).nullish(),
  sizes: listOf(oneOf('A size', idsOf(SIZE_BANDS)), SIZE_BANDS.length, 'sizes'),
});
