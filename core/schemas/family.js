import { z } from 'zod';
import { INVITE_CODE_LENGTH } from '../family.js';
import { MAX_NOTE_LENGTH } from '../visits/entries.js';
import { canonicalCode, collegeId, edit, oneOf, text, uuid } from './fields.js';

const CODE_ERROR = `A code has ${INVITE_CODE_LENGTH} letters and numbers. Check it and try again.`;

export const linkRequest = z.object({
  code: z
    .string({ error: CODE_ERROR })
    .overwrite(canonicalCode)
    .length(INVITE_CODE_LENGTH, CODE_ERROR),
});

export const linkEdit = z.object({
  state: oneOf('A link’s state', ['active', 'revoked']),
});

export const recommendationNote = z.object({
  note: text('A note', { max: MAX_NOTE_LENGTH }).nullish(),
});

export const recommendationCreation = recommendationNote.extend({
  id: uuid,
  studentId: uuid,
  collegeId,
});

export const recommendationEdit = edit({
  state: oneOf('A recommendation’s state', ['saved', 'dismissed', 'new']),
  collegeId: collegeId.optional(),
});
