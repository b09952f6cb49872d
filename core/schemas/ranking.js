import { z } from 'zod';
import {
  CATEGORY_IDS,
  MAX_LABEL_LENGTH,
  MAX_OWN_CATEGORIES,
  MAX_STARS,
  MAX_WEIGHT,
} from '../categories.js';
import { INTERESTS } from '../interest.js';
import { MAX_NOTE_LENGTH } from '../visits/entries.js';
import { REFLECTION_QUESTIONS } from '../visits/questions.js';
import { edit, oneOf, text, textEdit, uuid, wholeNumber } from './fields.js';

const CATEGORY_CHOICES = `${CATEGORY_IDS.join(', ')}, or the id of an own category`;
// A device can still name own categories that another has deleted.
const MOST_NAMED = CATEGORY_IDS.length + 2 * MAX_OWN_CATEGORIES;
const EACH_ONCE = 'Give each category at most once.';

export const category = z.union([z.enum(CATEGORY_IDS), uuid], {
  error: `A category must be one of: ${CATEGORY_CHOICES}.`,
});

export const categoryLabel = text('A category’s name', {
  min: 1,
  max: MAX_LABEL_LENGTH,
}).overwrite((label) => label.replace(/\s+/g, ' '));

export const categoryEdit = edit({ label: categoryLabel });

const idsOf = (items) => items.map(({ id }) => id);

/** Values by id. An unknown id is answered with the ones that there are. */
const byId = (label, ids, value) =>
  z.partialRecord(ids, value.nullable(), {
    error: `${label} must be keyed by: ${ids.options.join(', ')}.`,
  });

export const listEdit = edit({ status: oneOf('A status', idsOf(INTERESTS)) });

export const ratingsEdit = edit({
  ratings: z
    .record(category, wholeNumber('A rating', 1, MAX_STARS).nullable(), {
      error: `Ratings must be keyed by: ${CATEGORY_CHOICES}.`,
    })
    .refine((ratings) => Object.keys(ratings).length <= MOST_NAMED, EACH_ONCE),
});

export const questionId = oneOf('A question', idsOf(REFLECTION_QUESTIONS));
export const answer = text('An answer', { max: MAX_NOTE_LENGTH });

export const reflectionsEdit = textEdit(
  { answers: byId('Answers', questionId, answer) },
  questionId.options
);

/** Either half of a weight can be left out, and then stays as it is. */
export const weightsEdit = edit({
  weights: z
    .array(
      z.object({
        category,
        enabled: z
          .boolean({ error: '“enabled” must be true or false.' })
          .optional(),
        weight: wholeNumber('A weight', 0, MAX_WEIGHT).optional(),
      })
    )
    .max(MOST_NAMED, EACH_ONCE),
});
