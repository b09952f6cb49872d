// Every visit is started, planned, logged and ended here, and nowhere else.
import { changedFields } from '@/core/records';
import { entriesOf } from '@/core/visits/digest';
import { isOverlong, unaskedEnd } from '@/core/visits/lateEnd';
import { findLiveVisit, findPlannedVisit } from '@/core/visits/states';
import { newId } from '@/lib/device/newId';
import * as operations from '@/lib/sync/operations/visits';
import { useCatalogue } from '@/stores/catalogue';
import { requestAllowance } from '@/stores/premium/allowance';
import { currentTime, useRecords, write } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';
import { saveLeftovers } from './composer';
import { draftsOfVisit } from './drafts';

const records = () => useRecords.getState().records;
const visits = () => Object.values(records().visit);

const nameOf = (collegeId) =>
  useCatalogue.getState().byId[collegeId]?.name ?? 'this college';

/** Resolves to the new visit's id, or null. */
async function create(fields) {
  const id = newId();
  return (await write(operations.createVisit, { id, ...fields })) ? id : null;
}

/** A visit left running for hours ends soon after its last entry, unless told when. */
export async function endVisit(visit, endedAt) {
  await saveLeftovers(visit.id);
  const now = currentTime();
  const fallback = isOverlong(visit, now)
    ? unaskedEnd(visit, entriesOf(records(), visit.id), now)
    : undefined;
  return write(operations.endVisit, {
    id: visit.id,
    endedAt: endedAt ?? fallback,
  });
}

async function offerToSwitch(live, collegeId) {
  const [running, next] = [nameOf(live.collegeId), nameOf(collegeId)];
  const agreed = await askToConfirm({
    title: 'A visit is still running',
    message: `Starting at ${next} ends your visit to ${running}. Everything from it is kept, and you can rate it later under Past.`,
    confirmLabel: 'End it and start',
  });
  return agreed && endVisit(live);
}

/**
 * Resolves to the id of the live visit at this college, or null if none began.
 * It takes over the plan `planId`, or else the college's earliest.
 */
export async function startVisit(collegeId, planId) {
  const live = findLiveVisit(visits());
  if (live?.collegeId === collegeId) return live.id;
  if (!requestAllowance('visitLog')) return null;
  if (live && !(await offerToSwitch(live, collegeId))) return null;

  const id = planId ?? findPlannedVisit(visits(), collegeId)?.id;
  if (!id) return create({ collegeId, state: 'live' });
  return (await write(operations.startPlannedVisit, { id })) ? id : null;
}

/** Resolves to the plan's id, or null. */
export async function planVisit(collegeId, { plannedDate, notes }) {
  if (!requestAllowance('visitPlan')) return null;
  return create({ collegeId, state: 'planned', plannedDate, notes });
}

/** Resolves to the visit's id, or null. */
export async function logPastVisit(collegeId, { startedAt, endedAt }) {
  if (!requestAllowance('visitLog')) return null;
  return create({ collegeId, state: 'completed', startedAt, endedAt });
}

export async function editVisit(visit, fields) {
  const changed = changedFields(visit, fields);
  return !changed || write(operations.editVisit, { id: visit.id, ...changed });
}

export async function cancelPlan({ id, collegeId }) {
  const agreed = await askToConfirm({
    title: 'Cancel this visit?',
    message: `Your plan for ${nameOf(collegeId)} moves to Canceled, with its notes.`,
    confirmLabel: 'Cancel visit',
    cancelLabel: 'Keep the plan',
    destructive: true,
  });
  return agreed && write(operations.cancelVisit, { id });
}

/** Calls `beforeDeleting` once the user agrees, so that its screen can leave first. */
export async function deleteVisit({ id, collegeId }, beforeDeleting) {
  const agreed = await askToConfirm({
    title: 'Delete this visit?',
    message: `This visit to ${nameOf(collegeId)} goes for good, with any notes, photos and ratings in it.`,
    confirmLabel: 'Delete visit',
    destructive: true,
  });
  if (!agreed) return false;
  beforeDeleting?.();
  const discardDrafts = draftsOfVisit(id);
  const isDeleted = await write(operations.deleteVisit, { id });
  if (isDeleted) discardDrafts();
  return isDeleted;
}
