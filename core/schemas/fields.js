import { z } from 'zod';
import { formatNumber } from '../format.js';
import { MAX_NOTE_LENGTH } from '../visits/entries.js';

const withoutNul = (value) => value.replaceAll('\0', '');

/** Typed text: trimmed, and measured in characters as a person counts them. */
export function text(label, { min = 0, max }) {
  return z
    .string({ error: `${label} must be text.` })
    .overwrite((value) => withoutNul(value).trim())
    .refine((value) => value.length >= min, `${label} can’t be empty.`)
    .refine(
      (value) => [...value].length <= max,
      `${label} can be up to ${formatNumber(max)} characters.`
    )
    .meta({ minLength: min, maxLength: max });
}

export const oneOf = (label, values) =>
  z.enum(values, { error: `${label} must be one of: ${values.join(', ')}.` });

export function wholeNumber(label, min, max) {
  const error = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int({ error }).min(min, error).max(max, error);
}

export const uuid = z.guid({ error: 'An id must be a UUID.' }).toLowerCase();

const COLLEGE_ID_ERROR = 'That is not a college’s id.';
export const collegeId = z
  .string({ error: COLLEGE_ID_ERROR })
  .regex(/^[a-z0-9-]{1,24}$/, COLLEGE_ID_ERROR);

/** Held in UTC with milliseconds, so that times sort as text. */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'A time must be ISO 8601, such as 2027-03-14T15:00:00Z.',
  })
  .overwrite((value) => new Date(value).toISOString());

export const calendarDate = z.iso.date({
  error: 'A date must be a real day, written like 2027-03-14.',
});

export const clockTime = z.iso.time({
  precision: -1,
  error: 'A time must be on the 24-hour clock, written like 14:30.',
});

const EMAIL_ERROR = 'Enter an email address like name@example.com.';
export const email = z
  .string({ error: EMAIL_ERROR })
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_ERROR, abort: true })
  .check(z.email({ error: EMAIL_ERROR }));

/** A code as it was issued, whatever case and spacing it was typed in. */
export const canonicalCode = (typed) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const mediaKey = z.guid({ error: 'That is not a media key.' });

/** The body of an edit, which may say when it was made. */
export const edit = (shape) =>
  z.object({ ...shape, updatedAt: instant.optional() });

export const editId = z
  .string()
  .regex(/^[\w-]{1,36}$/, 'An edit’s id is up to 36 letters and numbers.');

/**
 * The body of an edit to typed fields. `base` gives the text that each started
 * from, and `editId` lets the edit be sent twice.
 */
export const textEdit = (shape, typedFields) =>
  edit({
    ...shape,
    base: z
      .partialRecord(
        z.enum(typedFields),
        text('A base', { max: MAX_NOTE_LENGTH }).nullable()
      )
      .optional(),
    editId: editId.optional(),
  });

/** The ids of the records and text edits that a device showed. */
export const marksSeen = z.array(z.string().max(80)).optional();

/** The body of a deletion. */
export const deletion = z.object({ seen: marksSeen }).nullish();

/** The first problem with each field, for a form to show beside it. */
export function problemsByField(error) {
  const problems = {};
  for (const { path, message } of error.issues) problems[path[0]] ??= message;
  return problems;
}
