import {
  byStart,
  hasBegun,
  judgeMove,
  newVisit,
} from '../../core/visits/states.js';
import { editTime } from '../clock.js';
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

async function settle(account, visit) {
  await chargeForVisit(account, visit);
  if (visit.state !== 'live') return visit;
  await keepOneLive(account);
  return (await account.find('visit', visit.id)).record;
}

export async function createVisit(account, user, fields) {
  await requireUnusedId(account, user, 'visit', fields.id);
  const at = editTime(fields.updatedAt);
  const visit = newVisit(fields, { studentId: account.owner.id, at });
  requireEndAfterStart(visit);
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

export async function editVisit(account, original, changes) {
  const at = editTime(changes.updatedAt);
  const answered = await answerProposal(
    account,
    original,
    changes.proposalState
  );
  const row = changes.state
    ? await moveVisit(account, answered, changes, at)
    : answered;

  const { plannedDate, notes, startedAt, endedAt } = changes;
  const fields = { plannedDate, notes };
  // Where two devices both start one plan, the earlier start stands.
  const isLaterStart =
    changes.state === 'live' && startedAt >= row.record.startedAt;
  if (startedAt && hasBegun(row.record) && !isLaterStart) {
    fields.startedAt = startedAt;
  }
  if (endedAt && row.record.state === 'completed') fields.endedAt = endedAt;

  const visit = await account.edit(row, fields, { at });
  requireEndAfterStart(visit);
  return settle(account, visit);
}
