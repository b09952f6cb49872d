import { z } from 'zod';
import { CATEGORY_IDS, MAX_STARS, MAX_WEIGHT } from '../categories.js';
import { INTERESTS } from '../interest.js';
import { MAX_NOTE_LENGTH } from '../visits/entries.js';
import { REFLECTION_QUESTIONS } from '../visits/questions.js';
import { edit, oneOf, text, textEdit, wholeNumber } from './fields.js';

export const category = oneOf('A category', CATEGORY_IDS);
const idsOf = (items) => items.map(({ id }) => id);

/** Values by id. An unknown id is answered with the ones that there are. */
const byId = (label, ids, value) =>
  z.partialRecord(ids, value.nullable(), {
    error: `${label} must be keyed by: ${ids.options.join(', ')}.`,
  });

export const listEdit = edit({ status: oneOf('A status', idsOf(INTERESTS)) });

export const ratingsEdit = edit({
  ratings: byId('Ratings', category, wholeNumber('A rating', 1, MAX_STARS)),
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
    .max(CATEGORY_IDS.length, 'Give each category at most once.'),
});
