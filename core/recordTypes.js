/*
 * Everything that a student stores is a record of one of these types. Access,
 * merging, recovery, export and deletion all read this table.
 *
 *   fields     its shape. A function, so that launch need not build schemas.
 *   key        the fields that make up its id, where the account can hold just
 *              one such record. Without a key, the id is a UUID from the client.
 *   blank      the values that a keyed record starts from
 *   partOf     the type that it belongs to, and goes with. List that one first.
 *   photo      the field that holds its photo's media key
 *   author     the field that names who wrote it, where a parent can
 *   texts      typed fields, which keep both sides of a conflict
 *   settles    the record to keep from two copies, `(merged, stored, copy)`,
 *              where it is not just `merged`, in which each later edit won
 *   audience   given a record, which linked parents read it: EVERY_PARENT, one
 *              parent's id, or null. Without it, none does.
 *   hiddenBy   the flag that hides it. Setting that wins however late it arrives,
 *              and only a later edit clears it, never another copy.
 *   whileShared  true if parents read it only while the SHARE_SWITCH is on
 */
import { z } from 'zod';
import { MAX_STARS, MAX_WEIGHT } from './categories.js';
import { NOTHING_ABOUT_ME } from './profile/aboutMe.js';
import { aboutMeFields } from './schemas/aboutMe.js';
import { displayName, role } from './schemas/accounts.js';
import {
  calendarDate,
  clockTime,
  collegeId,
  instant,
  mediaKey,
  text,
  uuid,
  wholeNumber,
} from './schemas/fields.js';
import { priceFields } from './schemas/prices.js';
import {
  category,
  categoryLabel,
  listEdit,
  questionId,
} from './schemas/ranking.js';
import { PLACE_NAMES } from './visits/campusPlaces.js';
import { ENTRY_KINDS, MAX_NOTE_LENGTH, NOTE_TAGS } from './visits/entries.js';
import { settleCopies } from './visits/settleCopies.js';
import { isAdopted, VISIT_STATES } from './visits/states.js';

export const EVERY_PARENT = '*';

/** The id of a record whose key is empty: an account has one at most. */
export const SOLE_ID = 'me';

export const SHARE_SWITCH = { type: 'aboutMe', id: SOLE_ID, field: 'isShared' };

const everyParent = () => EVERY_PARENT;
const words = () => text('Text', { max: MAX_NOTE_LENGTH }).nullish();

export const TYPES = {
  listEntry: {
    fields: () => ({ userId: uuid, collegeId, status: listEdit.shape.status }),
    key: ['collegeId'],
    audience: everyParent,
  },
  // Ahead of the weights, entries and ratings that name it.
  category: {
    fields: () => ({ id: uuid, label: categoryLabel, createdAt: instant }),
    audience: everyParent,
  },
  weight: {
    fields: () => ({
      category,
      enabled: z.boolean(),
      weight: wholeNumber('A weight', 0, MAX_WEIGHT),
    }),
    key: ['category'],
    audience: everyParent,
  },
  visit: {
    fields: () => ({
      id: uuid,
      studentId: uuid,
      collegeId,
      state: z.enum(VISIT_STATES),
      plannedDate: calendarDate.nullable(),
      plannedTime: clockTime.nullish(),
      notes: words(),
      startedAt: instant.nullable(),
      endedAt: instant.nullable(),
      undone: z
        .object({ startedAt: instant, endedAt: instant.nullable() })
        .nullish(),
      proposedBy: uuid.nullable(),
      proposedByName: displayName.nullish(),
      proposal: z
        .object({
          plannedDate: calendarDate.nullable(),
          plannedTime: clockTime.nullish(),
          notes: words(),
        })
        .nullish(),
      proposalState: z.enum(['none', 'pending', 'accepted', 'declined']),
      createdAt: instant,
    }),
    author: 'proposedBy',
    texts: ['notes'],
    settles: settleCopies,
    audience: (visit) => (isAdopted(visit) ? EVERY_PARENT : visit.proposedBy),
  },
  entry: {
    fields: () => ({
      id: uuid,
      visitId: uuid,
      authorId: uuid.nullable(),
      authorName: displayName,
      authorRole: role,
      kind: z.enum(ENTRY_KINDS),
      text: words(),
      tag: z.enum(NOTE_TAGS).nullable(),
      category: category.nullable(),
      dealBreaker: z.boolean().optional(),
      mediaKey: mediaKey.nullish(),
      private: z.boolean().optional(),
      place: z.enum(PLACE_NAMES).nullish(),
      answerTo: uuid.optional(),
      asked: words(),
      createdAt: instant,
    }),
    partOf: 'visit',
    photo: 'mediaKey',
    author: 'authorId',
    texts: ['text'],
    audience: (entry) => (entry.private ? null : EVERY_PARENT),
    hiddenBy: 'private',
  },
  noteSettings: {
    fields: () => ({ startsPrivate: z.boolean() }),
    key: [],
    blank: { startsPrivate: false },
  },
  question: {
    fields: () => ({
      id: uuid,
      collegeId: collegeId.nullable(),
      text: words(),
      origin: words(),
      createdAt: instant,
    }),
    texts: ['text'],
  },
  rating: {
    fields: () => ({
      visitId: uuid,
      category,
      stars: wholeNumber('A rating', 1, MAX_STARS),
    }),
    key: ['visitId', 'category'],
    partOf: 'visit',
    audience: everyParent,
  },
  // "Didn't see". Stars in the same category of the same visit outrank it.
  unseen: {
    fields: () => ({ visitId: uuid, category }),
    key: ['visitId', 'category'],
    partOf: 'visit',
    audience: everyParent,
  },
  reflection: {
    fields: () => ({ visitId: uuid, questionId, answer: words() }),
    key: ['visitId', 'questionId'],
    partOf: 'visit',
    texts: ['answer'],
  },
  contact: {
    fields: () => ({
      id: uuid,
      userId: uuid,
      collegeId,
      name: words(),
      title: words(),
      email: words(),
      phone: words(),
      cardMediaKey: mediaKey.nullish(),
      hasCard: z.boolean(),
      createdAt: instant,
    }),
    photo: 'cardMediaKey',
    texts: ['name', 'title', 'email', 'phone'],
  },
  recommendation: {
    fields: () => ({
      id: uuid,
      parentId: uuid.nullable(),
      parentName: displayName.nullish(),
      studentId: uuid,
      collegeId,
      note: words(),
      state: z.enum(['new', 'saved', 'dismissed']),
      createdAt: instant,
    }),
    author: 'parentId',
    audience: ({ parentId }) => parentId,
  },
  aboutMe: {
    fields: () => ({ ...aboutMeFields(), isShared: z.boolean() }),
    key: [],
    blank: { ...NOTHING_ABOUT_ME, isShared: false },
    audience: everyParent,
    whileShared: true,
  },
  price: {
    fields: () => ({ collegeId, ...priceFields() }),
    key: ['collegeId'],
    audience: everyParent,
    whileShared: true,
  },
  parentWeight: {
    fields: () => ({
      ...TYPES.weight.fields(),
      linkId: uuid,
      studentId: uuid,
      parentId: uuid,
      parentName: displayName,
    }),
    key: ['linkId', 'category'],
    author: 'parentId',
    audience: ({ parentId }) => parentId,
  },
};
