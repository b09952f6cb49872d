// Every decision on who may see or change a student's records is made here.
import { PRIVATE_TYPES } from '../core/records.js';
import { prepared } from './db/prepared.js';
import { forbidden, notFound } from './errors.js';
import { findRow } from './records/read.js';

export function requireRole(user, role) {
  if (user.role !== role) throw forbidden(`Only a ${role} can do this.`);
}

const activeLinks = prepared((db, pair) =>
  db
    .selectFrom('links')
    .select('id')
    .where((where) => where.and({ ...pair, state: 'active' }))
);

/** The student, or a parent whose link to them is active. */
export async function mayFollow(db, user, studentId) {
  if (user.id === studentId) return user.role === 'student';
  if (user.role !== 'parent') return false;
  const links = await activeLinks(db, { parentId: user.id, studentId });
  return links.length > 0;
}

export async function requireFollower(db, user, studentId) {
  if (!(await mayFollow(db, user, studentId))) throw forbidden();
}

export function requireLinkMember(user, { studentId, parentId }) {
  if (user.id !== studentId && user.id !== parentId) throw forbidden();
}

export function requireOwner(user, { ownerId }) {
  if (user.id !== ownerId) throw forbidden('Only the student can change this.');
}

/** Of a student whom `user` may follow, whether records of this type show. */
export const maySeeType = (user, { ownerId, type }) =>
  user.id === ownerId || !PRIVATE_TYPES.includes(type);

/** As maySeeType, and a parent sees no other parent's recommendation. */
export const maySeeRow = (user, row) =>
  maySeeType(user, row) &&
  (row.type !== 'recommendation' ||
    [row.ownerId, row.authorId].includes(user.id));

/** A record's row, tombstone or not, if `user` may see it. */
export const findVisibleRow = async (db, user, type, id) =>
  requireVisible(db, user, type, await findRow(db, { type, id }));

/** As findVisibleRow, for a row that has been looked up already. */
export async function requireVisible(db, user, type, row) {
  if (!row) throw notFound(type);
  await requireFollower(db, user, row.ownerId);
  if (!maySeeRow(user, row)) throw forbidden();
  return row;
}

/** Of a proposal or a recommendation. */
export function requireSuggester(user, { authorId }) {
  if (user.role !== 'parent' || authorId !== user.id) {
    throw forbidden('Only the parent who sent this can withdraw it.');
  }
}

export function requireEntryAuthor(user, entryRow) {
  if (entryRow.authorId !== user.id) {
    throw forbidden('Only its author can change this entry.');
  }
}

/** The student can delete any entry in their visit; a parent, their own. */
export function requireEntryRemover(user, entryRow) {
  if (user.id !== entryRow.ownerId) requireEntryAuthor(user, entryRow);
}

export async function requireMediaViewer(db, user, media) {
  if (media.state === 'uploaded') {
    if (media.uploaderId !== user.id) throw forbidden();
    return;
  }
  await findVisibleRow(db, user, media.recordType, media.recordId);
}
