import { z } from 'zod';
import { INCOME_BRACKETS } from '../catalogue/college.js';
import { stateMeant, TEST_SCALES } from '../profile/aboutMe.js';

function typedScore(name, { lowest, highest }) {
  const error = `An ${name} score is a whole number from ${lowest} to ${highest}.`;
  return z
    .string()
    .transform((typed) => typed.replace(/[\s,]/g, ''))
    .refine((digits) => /^\d*$/.test(digits), error)
    .transform((digits) => (digits === '' ? null : Number(digits)))
    .pipe(
      z.number({ error }).min(lowest, error).max(highest, error).nullable()
    );
}

const typedState = z
  .string()
  .transform((typed) => (typed.trim() ? stateMeant(typed) : null))
  .refine((id) => id !== undefined, 'Type a US state, such as Ohio or OH.');

/** The form, whose state and scores are text as typed. */
export const aboutMeForm = z.object({
  homeState: typedState,
  incomeBracket: z.enum(INCOME_BRACKETS).nullable(),
  sat: typedScore('SAT', TEST_SCALES.sat),
  act: typedScore('ACT', TEST_SCALES.act),
});
