import { z } from 'zod';
import { textFieldsOf } from '../records.js';
import { PLACE_NAMES } from '../visits/campusPlaces.js';
import {
  ENTRY_KINDS,
  entryTextProblem,
  MAX_NOTE_LENGTH,
  NOTE_TAGS,
} from '../visits/entries.js';
import { VISIT_STATES } from '../visits/states.js';
import {
  calendarDate,
  clockTime,
  collegeId,
  edit,
  instant,
  marksSeen,
  mediaKey,
  oneOf,
  text,
  textEdit,
  uuid,
} from './fields.js';
import { category } from './ranking.js';

const visitDetails = {
  plannedDate: calendarDate.nullish(),
  plannedTime: clockTime.nullish(),
  notes: text('Notes', { max: MAX_NOTE_LENGTH }).nullish(),
  startedAt: instant.nullish(),
  endedAt: instant.nullish(),
};

export const visitCreation = edit({
  id: uuid,
  collegeId,
  // A parent names the student to whom they propose the visit.
  studentId: uuid.nullish(),
  state: oneOf('A new visit’s state', ['planned', 'live', 'completed']),
  ...visitDetails,
});

export const visitEdit = textEdit(
  {
    state: oneOf('A visit’s state', VISIT_STATES).optional(),
    proposalState: oneOf('An answer', [
      'accepted',
      'declined',
      'pending',
    ]).optional(),
    wasPlanned: z.boolean().optional(),
    // With the state 'planned', the start that is being undone.
    undoneStartedAt: instant.optional(),
    ...visitDetails,
  },
  textFieldsOf('visit')
);

const entryContent = {
  text: text('A note', { max: MAX_NOTE_LENGTH }).nullish(),
  tag: oneOf('A tag', NOTE_TAGS).nullish(),
  category: category.nullish(),
  dealBreaker: z
    .boolean({ error: '“dealBreaker” must be true or false.' })
    .optional(),
  private: z.boolean({ error: '“private” must be true or false.' }).optional(),
  place: oneOf('A place', PLACE_NAMES).nullish(),
};

export const entryCreation = z
  .object({
    id: uuid,
    kind: oneOf('An entry’s kind', ENTRY_KINDS),
    ...entryContent,
    answerTo: uuid.nullish(),
    asked: text('A question', { max: MAX_NOTE_LENGTH }).nullish(),
    mediaKey: mediaKey.nullish(),
    createdAt: instant.optional(),
  })
  .superRefine((entry, context) => {
    const problem = entryTextProblem(entry.kind, entry.text);
    if (problem) context.addIssue({ message: problem, path: ['text'] });
    if ((entry.kind === 'photo') !== Boolean(entry.mediaKey)) {
      context.addIssue({
        message: 'A photo needs a mediaKey, and only a photo has one.',
        path: ['mediaKey'],
      });
    }
  });

export const entryEdit = textEdit(
  { ...entryContent, seen: marksSeen },
  textFieldsOf('entry')
);
