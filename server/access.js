// Every decision on who may see or change a student's records is made here.
import { audienceOf, indexRecords, SWITCHED_TYPES } from '../core/records.js';
import { EVERY_PARENT } from '../core/recordTypes.js';
import { prepared } from './db/prepared.js';
import { forbidden, notFound } from './errors.js';
import { findRow, readShareSwitch } from './records/read.js';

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

const isAmong = (audience, user) =>
  audience === EVERY_PARENT || audience === user.id;

/**
 * One account's rows as `user`, who follows it, may see them. A row that was once
 * shown to them and is now hidden looks deleted, so that their device drops it.
 * One that was never shown is left out, tombstone and all.
 */
export async function rowsSeenBy(db, user, rows) {
  const ownerId = rows[0]?.ownerId;
  if (user.id === ownerId) return rows;
  const isSharing =
    rows.some(({ type }) => SWITCHED_TYPES.includes(type)) &&
    (await readShareSwitch(db, ownerId));
  return rows.flatMap((row) => {
    if (isAmong(audienceOf(row, isSharing), user)) return row;
    return isAmong(row.everShownTo, user) ? { ...row, record: null } : [];
  });
}

/** The records among the rows that `user` may see, indexed as core/ reads them. */
export const recordsSeenBy = async (db, user, rows) =>
  indexRecords(await rowsSeenBy(db, user, rows));

/** A record's row, tombstone or not, if `user` may see it. */
export const findVisibleRow = async (db, user, type, id) =>
  requireVisible(db, user, type, await findRow(db, { type, id }));

/** As findVisibleRow, for a row that has been looked up already. */
export async function requireVisible(db, user, type, row) {
  if (!row) throw notFound(type);
  await requireFollower(db, user, row.ownerId);
  const [seen] = await rowsSeenBy(db, user, [row]);
  if (!seen || seen.record !== row.record) throw forbidden();
  return row;
}

/** Of a proposal or a recommendation. */
export function requireSuggester(user, { authorId }) {
  if (user.role !== 'parent' || authorId !== user.id) {
    throw forbidden('Only the parent who sent this can withdraw it.');
  }
}

/** What a parent writes is for the student, so only a student's entry can be private. */
export function requireMayHide(user, fields) {
  if (fields.private) requireRole(user, 'student');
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
