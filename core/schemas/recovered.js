// Whole records, as a phone hands them back to a server restored from a backup.
import { z } from 'zod';
import { MAX_STARS, MAX_WEIGHT } from '../categories.js';
import { ENTRY_KINDS, MAX_NOTE_LENGTH, NOTE_TAGS } from '../visits/entries.js';
import { VISIT_STATES } from '../visits/states.js';
import { displayName, role } from './accounts.js';
import {
  calendarDate,
  collegeId,
  instant,
  mediaKey,
  text,
  uuid,
  wholeNumber,
} from './fields.js';
import { answer, category, listEdit, questionId } from './ranking.js';

const words = text('Text', { max: MAX_NOTE_LENGTH }).nullish();

const SHAPES = {
  listEntry: { userId: uuid, collegeId, status: listEdit.shape.status },
  weight: {
    category,
    enabled: z.boolean(),
    weight: wholeNumber('A weight', 0, MAX_WEIGHT),
  },
  visit: {
    id: uuid,
    studentId: uuid,
    collegeId,
    state: z.enum(VISIT_STATES),
    plannedDate: calendarDate.nullable(),
    notes: words,
    startedAt: instant.nullable(),
    endedAt: instant.nullable(),
    proposedBy: uuid.nullable(),
    proposedByName: displayName.nullish(),
    proposal: z
      .object({ plannedDate: calendarDate.nullable(), notes: words })
      .nullish(),
    proposalState: z.enum(['none', 'pending', 'accepted', 'declined']),
    createdAt: instant,
  },
  entry: {
    id: uuid,
    visitId: uuid,
    authorId: uuid.nullable(),
    authorName: displayName,
    authorRole: role,
    kind: z.enum(ENTRY_KINDS),
    text: words,
    tag: z.enum(NOTE_TAGS).nullable(),
    category: category.nullable(),
    createdAt: instant,
  },
  rating: {
    visitId: uuid,
    category,
    stars: wholeNumber('A rating', 1, MAX_STARS),
  },
  reflection: { visitId: uuid, questionId, answer },
  contact: {
    id: uuid,
    userId: uuid,
    collegeId,
    name: words,
    title: words,
    email: words,
    phone: words,
    hasCard: z.boolean(),
    createdAt: instant,
  },
  recommendation: {
    id: uuid,
    parentId: uuid,
    parentName: displayName.nullish(),
    studentId: uuid,
    collegeId,
    note: words,
    state: z.enum(['new', 'saved', 'dismissed']),
    createdAt: instant,
  },
};

/** A change as /sync gave it, and the key of its photo's new upload. */
export const recoveredChange = z.discriminatedUnion(
  'type',
  Object.entries(SHAPES).map(([type, shape]) =>
    z.object({
      type: z.literal(type),
      id: z.string().regex(/^[\w:-]{1,80}$/),
      updatedAt: instant,
      record: z.object(shape).nullable(),
      mediaKey: mediaKey.optional(),
    })
  )
);
