import { PHOTO_FIELD_BY_TYPE, visitPartId } from '../../core/records.js';
import { furthestState } from '../../core/visits/states.js';
import { editTime } from '../clock.js';
import { forbidden, invalid, notFound } from '../errors.js';
import { attachMedia, releaseMedia } from '../media/attachments.js';
import { findRow } from '../records/read.js';
import { deleteVisit, keepOneLive } from '../visits/lifecycle.js';

// Records that are replaced whole, and the id that each must be filed under.
const ID_OF_SMALL_RECORD = {
  listEntry: ({ collegeId }) => collegeId,
  weight: ({ category }) => category,
  rating: ({ visitId, category }) => visitPartId(visitId, category),
  reflection: ({ visitId, questionId }) => visitPartId(visitId, questionId),
};

async function recoverDeletion(account, row, { type, id }, at) {
  // The tombstone stops a phone that missed the deletion from bringing it back.
  if (!row) return account.replace(type, id, null, { at });
  if (type === 'visit') return deleteVisit(account, row);
  await releaseMedia(account, [row.record?.[PHOTO_FIELD_BY_TYPE[type]]]);
  return account.erase(row);
}

async function recoverCreation(
  account,
  user,
  { type, id, record, mediaKey },
  at
) {
  const photoField = PHOTO_FIELD_BY_TYPE[type];
  const whole = photoField
    ? { ...record, [photoField]: mediaKey ?? null }
    : record;
  if (photoField && mediaKey)
    await attachMedia(account, user, mediaKey, type, id);
  const authorId =
    record.authorId ?? record.parentId ?? record.proposedBy ?? user.id;
  await account.create(type, whole, { authorId, at });
  // Dates its fields, so that another phone's older copy cannot overwrite them.
  await account.edit(await account.find(type, id), record, at);
}

async function recoverEdit(account, row, record, at) {
  if (row.type !== 'visit') return account.edit(row, record, at);
  // A visit never moves back, however old this phone's copy is.
  const { state, startedAt, endedAt, proposalState, ...details } = record;
  const known = row.record;
  await account.overrule(row, {
    state: furthestState(known.state, state),
    startedAt: known.startedAt ?? startedAt,
    endedAt: known.endedAt ?? endedAt,
    proposalState:
      known.proposalState === 'pending' ? proposalState : known.proposalState,
  });
  const times = {
    startedAt: startedAt ?? undefined,
    endedAt: endedAt ?? undefined,
  };
  return account.edit(
    await account.find('visit', row.id),
    { ...details, ...times },
    at
  );
}

/** Merges a record that a phone still has, and that the restored server lacks. */
export async function recoverRecord(account, user, change) {
  const { type, id, record } = change;
  const at = editTime(change.updatedAt);
  const idOf = ID_OF_SMALL_RECORD[type];
  if (record && id !== (idOf ? idOf(record) : record.id)) {
    throw invalid('That id is not this record’s.');
  }
  if ((record?.studentId ?? record?.userId ?? user.id) !== user.id)
    throw forbidden();
  if (record?.visitId) {
    const visit = await account.find('visit', record.visitId);
    if (!visit) throw notFound('visit');
    if (!visit.record) return;
  }
  if (idOf) {
    await account.replace(type, id, record, { at, visitId: record?.visitId });
    return;
  }

  const row = await findRow(account.db, { type, id });
  if (row && row.ownerId !== user.id) throw forbidden();
  if (row && record && row.record && row.record.visitId !== record.visitId)
    throw forbidden();
  if (!record) await recoverDeletion(account, row, change, at);
  else if (!row) await recoverCreation(account, user, change, at);
  else if (row.record) await recoverEdit(account, row, record, at);
  if (record?.state === 'live') await keepOneLive(account);
}
