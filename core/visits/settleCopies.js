// Which state stands when the server's visit meets a device's whole copy of it.
import { hasBegun, isAdopted } from './states.js';

const stateAndTimes = ({ state, startedAt, endedAt, undone = null }) => ({
  state,
  startedAt,
  endedAt,
  undone,
});

const undoes = (visit, other) =>
  hasBegun(other) &&
  visit.undone?.startedAt === other.startedAt &&
  visit.startedAt !== other.startedAt;

function settleBegun(merged, copies) {
  const begun = copies.filter(hasBegun);
  if (begun.length === 1) return stateAndTimes(begun[0]);
  const ended = begun.find(({ state }) => state === 'completed');
  return {
    state: ended ? 'completed' : 'live',
    endedAt: ended ? (merged.endedAt ?? ended.endedAt) : null,
  };
}

/** Canceling and rescheduling go by time. A withdrawal stands, unless the student accepted. */
function stateOfPlan(merged, stored, copy) {
  const adopted = [stored, copy].filter(isAdopted);
  if (adopted.length === 1) return adopted[0].state;
  // A cancellation stored by release 0.1.0 has no time but its record's.
  const isStale = !(copy.updatedAt >= stored.updatedAt);
  const isFinal = adopted.length === 0;
  if (stored.state === 'cancelled' && (isFinal || isStale)) return 'cancelled';
  return isFinal ? copy.state : merged.state;
}

function settleState(merged, stored, copy) {
  for (const [visit, other] of [
    [stored, copy],
    [copy, stored],
  ]) {
    if (!undoes(visit, other)) continue;
    const endedAt = visit.undone.endedAt ?? other.endedAt;
    return { ...stateAndTimes(visit), undone: { ...visit.undone, endedAt } };
  }
  if (hasBegun(stored) || hasBegun(copy)) {
    return settleBegun(merged, [stored, copy]);
  }
  const undone = merged.undone ?? stored.undone ?? copy.undone;
  return { state: stateOfPlan(merged, stored, copy), undone };
}

/** Corrects `merged`, in which the later edit of each field has won. */
export function settleCopies(merged, stored, copy) {
  const answers = [stored, copy].map(({ proposalState }) => proposalState);
  const { undone, ...settled } = {
    ...merged,
    ...settleState(merged, stored, copy),
  };
  return {
    ...settled,
    ...((undone || 'undone' in merged) && { undone: undone ?? null }),
    proposalState: ['accepted', 'declined', stored.proposalState].find(
      (answer) => answers.includes(answer)
    ),
  };
}
