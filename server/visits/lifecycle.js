import { judgeAdvance } from '../../core/visits/moves.js';
import { hasBegun, isAdopted, newVisit } from '../../core/visits/states.js';
import { editTime, isFarAhead, now, splitEdit } from '../clock.js';
import { invalid, notPossible } from '../errors.js';
import { answerProposal, requireAccepted } from '../family/proposals.js';
import { chargeForVisit } from '../limits/charges.js';
import { requireUnusedId } from '../records/clientIds.js';
import { keepOneLive } from './oneLive.js';
import { resumeIfUndone, undoStart } from './undoneStarts.js';

function requireEndAfterStart({ startedAt, endedAt }) {
  if (endedAt && endedAt < startedAt) {
    throw invalid('A visit can’t end before it starts.');
  }
}

/** Times from a clock far ahead move to the present, and the visit keeps its length. */
function timesInPresent({ startedAt, endedAt }) {
  if (!isFarAhead(startedAt)) return isFarAhead(endedAt) && { endedAt: now() };
  const length = Math.max(
    0,
    Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)
  );
  const start = new Date(Math.max(0, Date.now() - length)).toISOString();
  return { startedAt: start, endedAt: endedAt && now() };
}

async function settle(account, written) {
  const times = timesInPresent(written);
  const visit = times
    ? await account.overrule(await account.find('visit', written.id), times)
    : written;
  requireEndAfterStart(visit);
  await chargeForVisit(account, visit);
  if (visit.state !== 'live') return visit;
  await keepOneLive(account);
  return (await account.find('visit', visit.id)).record;
}

export async function createVisit(account, user, fields) {
  await requireUnusedId(account, user, 'visit', fields.id);
  const at = editTime(fields.updatedAt);
  const visit = newVisit(fields, { studentId: account.owner.id, at });
  return settle(
    account,
    await account.create('visit', visit, { authorId: user.id, at })
  );
}

const refusal = (visit, state) =>
  notPossible(`A ${visit.state} visit can’t become ${state}.`);

/** Starts or ends a visit. A plan is ended outright when its visit is logged afterwards. */
async function advance(account, row, changes, at) {
  const { state, startedAt, endedAt } = changes;
  const visit = row.record;
  const verdict = judgeAdvance(visit, changes);
  if (verdict === 'refuse') throw refusal(visit, state);
  if (verdict === 'done') return;
  requireAccepted(visit);

  const moved = { state, startedAt: visit.startedAt ?? startedAt ?? at };
  if (state === 'completed') {
    moved.endedAt = latest(endedAt ?? at, moved.startedAt);
  }
  await account.overrule(row, moved);
}

/** Cancels or reschedules a plan. Between devices, the later of the two wins. */
async function setPlanState(account, row, state, at) {
  const visit = row.record;
  // A withdrawn proposal comes back only by being accepted.
  const isWithdrawn = visit.state === 'cancelled' && !isAdopted(visit);
  if (hasBegun(visit) || (isWithdrawn && state === 'planned')) {
    throw refusal(visit, state);
  }
  await account.edit(row, { state }, { at });
}

async function moveVisit(account, row, changes, at) {
  const { state, wasPlanned, undoneStartedAt } = changes;
  if (state === 'planned' && undoneStartedAt) {
    await undoStart(account, row, undoneStartedAt);
  } else if (!hasBegun(changes)) {
    await setPlanState(account, row, state, at);
  } else {
    const isEnding = state === 'completed' && !wasPlanned;
    const current = isEnding ? await resumeIfUndone(account, row) : row;
    await advance(account, current, changes, at);
  }
  return account.find('visit', row.id);
}

const latest = (a, b) => (a > b ? a : b);

const LAST_MS = 9e12;

/**
 * Where two devices both end a visit, the one that did so first knew best: the
 * other can only have guessed. So an ending is dated in reverse, and before any
 * real time, which lets an edit of the time overrule them both.
 */
async function takeEnding(account, row, endedAt, at) {
  const reversed = `0000${LAST_MS - Date.parse(at)}`;
  await account.edit(row, { endedAt }, { at: reversed });
  return account.find('visit', row.id);
}

export async function editVisit(account, original, changes) {
  const { edit } = splitEdit(changes);
  const { state, plannedDate, plannedTime, notes, startedAt, endedAt } =
    changes;
  let row = await answerProposal(account, original, changes.proposalState);
  if (state) row = await moveVisit(account, row, changes, edit.at);

  const fields = { plannedDate, plannedTime, notes };
  // Where two devices both start one plan, the earlier start stands.
  const isLaterStart = state === 'live' && startedAt >= row.record.startedAt;
  if (startedAt && hasBegun(row.record) && !isLaterStart) {
    fields.startedAt = startedAt;
  }
  if (state === 'completed') {
    const end = endedAt ?? row.record.endedAt;
    // A queued ending was in order on its device, so only clocks can disagree.
    const earliest = changes.updatedAt ? row.record.startedAt : end;
    row = await takeEnding(account, row, latest(end, earliest), edit.at);
  } else if (endedAt && row.record.state === 'completed') {
    fields.endedAt = endedAt;
  }
  return settle(account, await account.edit(row, fields, edit));
}
