import { formatNumber } from '../format.js';

export const ENTRY_KINDS = ['photo', 'note', 'impression'];
export const NOTE_TAGS = ['pro', 'con', 'neutral'];

export const MAX_NOTE_LENGTH = 2000;
const MAX_CAPTION_LENGTH = 200;
export const MAX_PHOTO_EDGE = 2048;
export const THUMBNAIL_EDGE = 640;

/** A whole entry record, from the fields given when it is created. */
export function newEntry(fields, { visitId, author, at }) {
  return {
    id: fields.id,
    visitId,
    authorId: author.id,
    authorName: author.displayName,
    authorRole: author.role,
    kind: fields.kind,
    text: fields.text || null,
    tag: fields.tag ?? (fields.kind === 'note' ? 'neutral' : null),
    category: fields.category ?? null,
    mediaKey: fields.mediaKey ?? null,
    ...(fields.dealBreaker && { dealBreaker: true }),
    ...(fields.private && { private: true }),
    ...(fields.place && { place: fields.place }),
    ...(fields.answerTo && { answerTo: fields.answerTo }),
    ...(fields.asked && { asked: fields.asked }),
    createdAt: fields.createdAt ?? at,
  };
}

/** Why this text cannot stand in an entry of this kind, or null if it can. */
export function entryTextProblem(kind, text) {
  const length = [...(text ?? '').trim()].length;
  const [name, limit] =
    kind === 'photo'
      ? ['A caption', MAX_CAPTION_LENGTH]
      : ['A note', MAX_NOTE_LENGTH];
  if (length > limit) {
    return `${name} can be up to ${formatNumber(limit)} characters. This is ${length - limit} over.`;
  }
  return kind !== 'photo' && length === 0 ? 'Write something first.' : null;
}
