// Every visit is started, planned, logged and ended here, and nowhere else.
import { changedFields } from '@/core/records';
import { dayOf } from '@/core/timeZones';
import { entriesOf } from '@/core/visits/digest';
import { isOverlong, unaskedEnd } from '@/core/visits/lateEnd';
import { canUndoStart } from '@/core/visits/moves';
import {
  findLiveVisit,
  findPlanAround,
  hasBegun,
  isAdopted,
} from '@/core/visits/states';
import { zoneIn } from '@/core/visits/times';
import { newId } from '@/lib/device/newId';
import * as operations from '@/lib/sync/operations/visits';
import { useAccount } from '@/stores/account/account';
import { useCatalogue } from '@/stores/catalogue';
import { requestAllowance } from '@/stores/premium/allowance';
import { selectIsPremium } from '@/stores/premium/billing';
import { currentTime, useRecords, write } from '@/stores/records';
import { askToConfirm, showToast } from '@/stores/ui/messages';
import { saveLeftovers } from './composer';
import { draftsOfVisit } from './drafts';

const records = () => useRecords.getState().records;
const visits = () => Object.values(records().visit);

const nameOf = (collegeId) =>
  useCatalogue.getState().byId[collegeId]?.name ?? 'this college';

const zoneOf = (collegeId) =>
  zoneIn(useCatalogue.getState().byId, { collegeId });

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

// A tour that slips a day, or an arrival the evening before, is still that plan.
const START_LEEWAY_DAYS = 1;

function planAround(collegeId, instant, leeway) {
  const day = dayOf(instant, zoneOf(collegeId));
  return findPlanAround(visits(), collegeId, day, leeway);
}

/**
 * Resolves to the id of the live visit at this college, or null if none began.
 * It takes over the plan `planId`, or else one for about today.
 */
export async function startVisit(collegeId, planId) {
  const live = findLiveVisit(visits());
  if (live?.collegeId === collegeId) return live.id;
  if (!requestAllowance('visitLog')) return null;
  if (live && !(await offerToSwitch(live, collegeId))) return null;

  const id =
    planId ?? planAround(collegeId, currentTime(), START_LEEWAY_DAYS)?.id;
  if (!id) return create({ collegeId, state: 'live' });
  return (await write(operations.startPlannedVisit, { id })) ? id : null;
}

/** Makes an empty visit the plan that it was. */
export async function undoStart({ id }) {
  const isUndone =
    requestAllowance('visitPlan', { id }) &&
    (await write(operations.undoStart, { id }));
  if (isUndone) showToast('The start is undone. This visit is planned again.');
  return isUndone;
}

/** Takes `{plannedDate, plannedTime, notes}`. Resolves to the plan's id, or null. */
export async function planVisit(collegeId, plan) {
  if (!requestAllowance('visitPlan')) return null;
  return create({ ...plan, collegeId, state: 'planned' });
}

/** Edits a plan, and brings it back if it was canceled. */
export async function savePlan(plan, fields) {
  // A plan from release 0.1.0 has no such field.
  const saved = { plannedTime: null, ...plan };
  if (plan.state !== 'cancelled') return editVisit(saved, fields);
  const { id } = plan;
  return (
    requestAllowance('visitPlan', { id }) &&
    write(operations.rescheduleVisit, { id, ...changedFields(saved, fields) })
  );
}

/** Takes over the plan `planId`, or else one for that day. Resolves to the visit's id, or null. */
export async function logPastVisit(collegeId, { startedAt, endedAt }, planId) {
  if (!requestAllowance('visitLog')) return null;
  const times = { startedAt, endedAt };
  const id = planId ?? planAround(collegeId, startedAt, 0)?.id;
  if (!id) return create({ collegeId, state: 'completed', ...times });
  return (await write(operations.logPlannedVisit, { id, ...times }))
    ? id
    : null;
}

export async function editVisit(visit, fields) {
  const changed = changedFields(visit, fields);
  return !changed || write(operations.editVisit, { id: visit.id, ...changed });
}

const unlessPremium = (sentence) =>
  selectIsPremium(useAccount.getState()) ? '' : ` ${sentence}`;

export async function cancelPlan({ id, collegeId }) {
  const agreed = await askToConfirm({
    title: 'Cancel this visit?',
    message: `Your plan for ${nameOf(collegeId)} moves to Canceled, with its notes, and can be rescheduled.${unlessPremium('It still counts as your one free planned visit.')}`,
    confirmLabel: 'Cancel visit',
    cancelLabel: 'Keep the plan',
    destructive: true,
  });
  return agreed && write(operations.cancelVisit, { id });
}

function deletionAdvice(visit) {
  if (canUndoStart(records(), visit))
    return ' Its plan goes too. To keep that, undo the start instead.';
  const isPlan = !hasBegun(visit) && isAdopted(visit);
  return isPlan
    ? unlessPremium(
        'It still counts as your one free planned visit, so consider changing its date instead.'
      )
    : '';
}

/** Calls `beforeDeleting` once the user agrees, so that its screen can leave first. */
export async function deleteVisit(visit, beforeDeleting) {
  const { id, collegeId } = visit;
  const agreed = await askToConfirm({
    title: 'Delete this visit?',
    message: `This visit to ${nameOf(collegeId)} goes for good, with any notes, photos and ratings in it.${deletionAdvice(visit)}`,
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
