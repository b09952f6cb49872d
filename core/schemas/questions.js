import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../visits/entries.js';
import { collegeId, text, textEdit, uuid } from './fields.js';

// As long as a Reflect answer, any line of which can become a question.
const questionWords = text('A question', {
  min: 1,
  max: MAX_NOTE_LENGTH,
});

export const questionForm = z.looseObject({ text: questionWords });

export const questionCreation = z.object({
  id: uuid,
  collegeId: collegeId.nullish(),
  text: questionWords,
  origin: questionWords.optional(),
});

export const questionEdit = textEdit({ text: questionWords }, ['text']);
