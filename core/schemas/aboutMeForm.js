// About me as its form holds it: every value is text or one id, so a draft can keep it.
import { z } from 'zod';
import { INCOME_BRACKETS } from '../catalogue/college.js';
import { formatMoney, formatNumber } from '../format.js';
import { majorNamed } from '../majors/findMajors.js';
import { readAmount } from '../money.js';
import {
  MOST_MAJORS,
  MOST_MILES,
  stateMeant,
  TEST_SCALES,
} from '../profile/aboutMe.js';
import { sportNamed, TEAMS } from '../sports.js';
import { STATE_NAMES } from '../usStates.js';
import { readZip } from '../zips/zips.js';

/** The ids chosen from a list, then whatever is still being typed to find one. */
export const picksAsText = (ids, search = '') => `${ids.join(' ')}\n${search}`;

export function readPicks(text) {
  const [ids, ...search] = text.split('\n');
  return { ids: ids.split(' ').filter(Boolean), search: search.join(' ') };
}

/** `read(text)` gives `{value}` or `{error}`. */
const typed = (read) =>
  z.string().transform((text, context) => {
    const { value = null, error } = text.trim() ? read(text) : {};
    if (error) context.addIssue(error);
    return value;
  });

const typedWholeNumber = ({ lowest, highest }, error, unit = '') =>
  typed((text) => {
    const digits = text.toLowerCase().replace(/[\s,]/g, '').replace(unit, '');
    const value = /^\d+$/.test(digits) ? Number(digits) : NaN;
    return value >= lowest && value <= highest ? { value } : { error };
  });

const typedScore = (name, scale) =>
  typedWholeNumber(
    scale,
    `An ${name} score is a whole number from ${scale.lowest} to ${scale.highest}.`
  );

/** A name typed in full counts as chosen, though its suggestion was never tapped. */
const picks = (noun, named, keep) =>
  typed((text) => {
    const { ids, search } = readPicks(text);
    if (!search.trim()) return keep(ids);
    const found = named(search);
    return found
      ? keep([...new Set([...ids, found.id])])
      : { error: `Choose a ${noun} from the list, or clear this.` };
  });

export const aboutMeForm = z.object({
  homeState: typed((text) => {
    const value = stateMeant(text);
    return value
      ? { value }
      : { error: 'Type a US state, such as Ohio or OH.' };
  }),
  incomeBracket: z.enum(INCOME_BRACKETS).nullable(),
  sat: typedScore('SAT', TEST_SCALES.sat),
  act: typedScore('ACT', TEST_SCALES.act),
  zip: typed((text) => {
    const { zip, error } = readZip(text);
    return { value: zip, error };
  }),
  majors: picks('major', majorNamed, (ids) =>
    ids.length > MOST_MAJORS
      ? { error: `Choose up to ${MOST_MAJORS} majors.` }
      : { value: ids }
  ),
  sport: picks('sport', sportNamed, (ids) => ({ value: ids.at(-1) })),
  team: z.enum(TEAMS).nullable(),
  maxMiles: typedWholeNumber(
    { lowest: 1, highest: MOST_MILES },
    `Type whole miles from 1 to ${formatNumber(MOST_MILES)}.`,
    /mi(les?|\.)?$/
  ),
  budget: typed((text) => {
    const { amount, error } = readAmount(text);
    return { value: amount, error };
  }),
  sizes: typed((text) => ({ value: readPicks(text).ids })),
});

/** What the form starts from, for a whole About me. */
export const aboutMeAsTyped = (told) => ({
  homeState: STATE_NAMES[told.homeState] ?? '',
  incomeBracket: told.incomeBracket,
  sat: String(told.sat ?? ''),
  act: String(told.act ?? ''),
  zip: told.zip ?? '',
  majors: picksAsText(told.majors ?? []),
  sport: picksAsText(told.sport ? [told.sport] : []),
  team: told.team,
  maxMiles: String(told.maxMiles ?? ''),
  budget: told.budget === null ? '' : formatMoney(told.budget),
  sizes: picksAsText(told.sizes ?? []),
});
