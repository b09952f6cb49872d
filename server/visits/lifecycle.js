import {
  byStart,
  hasBegun,
  judgeMove,
  newVisit,
} from '../../core/visits/states.js';
import { editTime, isFarAhead, now, splitEdit } from '../clock.js';
import { invalid, notPossible } from '../errors.js';
import { answerProposal, requireAccepted } from '../family/proposals.js';
import { chargeForVisit } from '../limits/charges.js';
import { requireUnusedId } from '../records/clientIds.js';
import { findRows } from '../records/read.js';

/** Two offline devices can each start a visit: the earlier ends where the later began. */
export async function keepOneLive(account) {
  const visits = await findRows(account.db, {
    ownerId: account.owner.id,
    type: 'visit',
  });
  const live = visits
    .filter(({ record }) => record.state === 'live')
    .sort((a, b) => byStart(a.record, b.record));
  for (const [index, later] of live.slice(1).entries()) {
    const endedAt = later.record.startedAt;
    await account.overrule(live[index], { state: 'completed', endedAt });
  }
}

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

async function moveVisit(account, row, { state, wasPlanned, ...times }, at) {
  const visit = row.record;
  const verdict = judgeMove(visit, state, { wasPlanned });
  if (verdict === 'refuse') {
    throw notPossible(`A ${visit.state} visit can’t become ${state}.`);
  }
  if (verdict === 'done') return row;
  if (state === 'live') requireAccepted(visit);

  const moved = { state };
  if (state === 'live') moved.startedAt = times.startedAt ?? at;
  if (state === 'completed') moved.endedAt = latest(at, visit.startedAt);
  await account.overrule(row, moved);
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
  const { state, plannedDate, notes, startedAt, endedAt } = changes;
  let row = await answerProposal(account, original, changes.proposalState);
  if (state) row = await moveVisit(account, row, changes, edit.at);

  const fields = { plannedDate, notes };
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
