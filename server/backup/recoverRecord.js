import { idOf } from '../../core/records.js';
import { TYPES } from '../../core/recordTypes.js';
import { hasEditsOf, marksOfWords } from '../../core/textVersions.js';
import { standingOf } from '../categories/references.js';
import { believed, editTime } from '../clock.js';
import { forbidden, invalid, notFound } from '../errors.js';
import { isLinkStanding } from '../family/parentWeights.js';
import { chargeForContact, chargeForVisit } from '../limits/charges.js';
import { attachMedia } from '../media/attachments.js';
import { deleteRecord } from '../records/deleteRecord.js';
import { wasRewound } from '../records/history.js';
import { keepOneLive } from '../visits/oneLive.js';
import {
  resumeIfUndone,
  withoutUnsafeUndoing,
} from '../visits/undoneStarts.js';

const CHARGES = { visit: chargeForVisit, contact: chargeForContact };

/** Only a rewound account can say that another account wrote something in it. */
function withAuthor(user, type, record) {
  const { author } = TYPES[type];
  const isTrusted = !author || record[author] === user.id || wasRewound(user);
  return isTrusted ? record : { ...record, [author]: null };
}

async function recoverCreation(account, user, change, at) {
  const { type, id, mediaKey = null } = change;
  const { photo, author } = TYPES[type];
  const record = {
    ...withAuthor(user, type, change.record),
    ...(photo && { [photo]: mediaKey }),
  };
  if (photo && mediaKey) await attachMedia(account, user, mediaKey, type, id);
  const authorId = record[author] ?? user.id;
  await account.create(type, record, { authorId, at });
  // Dates its fields, so that another phone's older copy cannot overwrite them.
  await account.takeCopy(await account.find(type, id), record, at);
}

/** Whether the record holds words that a deletion did not. One by release 0.1.0 cannot say. */
const outlives = (record, { erasedEdits }) =>
  Boolean(erasedEdits) && !hasEditsOf({ editIds: erasedEdits }, record);

async function recoverDeletion(account, row, deletion, at) {
  const { type, id, erasedEdits } = deletion;
  // The tombstone stops a phone that missed the deletion from bringing it back.
  if (!row) return account.createErased(deletion, at);
  const { key } = TYPES[type];
  if (key && !erasedEdits) return account.set(type, id, null, { at });
  if (key && outlives(row.record, deletion)) return undefined;
  const seen = erasedEdits && marksOfWords(id, { editIds: erasedEdits });
  return deleteRecord(account, { ...row, erasedEdits }, seen);
}

/** Words that a deletion never met are refused, and so stay readable on their device. */
function refuseUnseenWords({ type, record }, row, tombstone) {
  if (!record || !TYPES[type].texts || !tombstone.erasedEdits) return;
  if (!row || outlives(record, row)) throw notFound(tombstone.type);
}

/** A keyed record comes back unless a later removal had met its words. Any other stays deleted. */
async function recoverKeyed(account, row, { type, id, record }, at) {
  const isTyped = row && outlives(record, row);
  if (row && !isTyped && at < believed(row.updatedAt)) return;
  const fields = { visitId: record.visitId };
  const base = isTyped ? {} : undefined;
  await account.set(type, id, fields, { at, base, blank: record });
  await account.takeCopy(await account.find(type, id), record, at);
}

async function findOwnRow(account, { type, id, record }) {
  if (TYPES[type].key) return account.find(type, id);
  const row = await account.findAnywhere(type, id);
  const isElsewhere =
    row?.record && record && row.record.visitId !== record.visitId;
  if (row && (row.ownerId !== account.owner.id || isElsewhere)) {
    throw forbidden();
  }
  return row;
}

/** A part of a deleted category goes with it, and an entry stays under no category. */
async function inHeldCategory(account, change) {
  const { type, record } = change;
  if (!record?.category) return change;
  const standing = await standingOf(account, record.category);
  if (standing === 'held') return change;
  if (type === 'entry')
    return { ...change, record: { ...record, category: null } };
  if (standing === 'unknown') throw notFound('category');
  return { ...change, record: null };
}

/** A parent's weight comes back only to a rewound account, and only while its link stands. */
async function withStandingLink(account, user, change) {
  const { record } = change;
  if (!record?.linkId) return change;
  if (!(await isLinkStanding(account, record)))
    return { ...change, record: null };
  if (!wasRewound(user)) throw forbidden();
  return change;
}

/** A copy dated by a clock that ran ahead ties with the row, so any later edit beats it. */
function timeOfCopy({ updatedAt }, row) {
  if (believed(updatedAt)) return editTime(updatedAt);
  return (row && believed(row.updatedAt)) || new Date(0).toISOString();
}

/** Merges a record, or a deletion, that a device holds and the server lacks. */
export async function recoverRecord(account, user, sent) {
  const filed = await inHeldCategory(account, sent);
  const change = await withStandingLink(account, user, filed);
  const { type, id, record } = change;
  if (record && id !== idOf(type, record)) {
    throw invalid('That id is not this record’s.');
  }
  if ((record?.studentId ?? record?.userId ?? user.id) !== user.id) {
    throw forbidden();
  }
  const row = await findOwnRow(account, change);
  if (record?.visitId) {
    const visit = await account.find('visit', record.visitId);
    if (!visit) throw notFound('visit');
    if (!visit.record) return refuseUnseenWords(change, row, visit);
  }

  const at = timeOfCopy(change, row);
  if (!record) return recoverDeletion(account, row, change, at);
  if (row?.record)
    await account.takeCopy(
      row,
      await withoutUnsafeUndoing(account, row, record),
      at
    );
  else if (TYPES[type].key) await recoverKeyed(account, row, change, at);
  else if (!row) await recoverCreation(account, user, change, at);
  else return refuseUnseenWords(change, row, row);

  const kept = (await account.find(type, id))?.record;
  if (!kept) return;
  // Only the operator's restore, which no device can claim, waives the free limits.
  const isFree = Boolean(user.restoredAt);
  if (!isFree) await CHARGES[type]?.(account, kept);
  if (kept.state === 'live') await keepOneLive(account);
  if (kept.visitId) {
    const visit = await account.find('visit', kept.visitId);
    await resumeIfUndone(account, visit, { isFree });
  }
}
