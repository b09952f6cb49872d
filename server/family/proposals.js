import { asProposal, isOpenProposal } from '../../core/family.js';
import { newVisit } from '../../core/visits/states.js';
import { requireSuggester } from '../access.js';
import { editTime } from '../clock.js';
import { forbidden, notPossible } from '../errors.js';
import { requireUnusedId } from '../records/clientIds.js';
import { alreadyAnswered, requireNoRepeat } from './suggestions.js';
import { writeForStudent } from './writeForStudent.js';

export function proposeVisit(app, parent, { studentId, ...fields }) {
  if (fields.state !== 'planned' || !studentId) {
    throw forbidden('A parent can only propose a visit to a linked student.');
  }
  return writeForStudent(app, parent, studentId, async (account) => {
    await requireUnusedId(account, parent, 'visit', fields.id);
    const at = editTime(fields.updatedAt);
    const visit = asProposal(newVisit(fields, { studentId, at }), parent);
    await requireNoRepeat(account, parent, 'visit', visit);
    return account.create('visit', visit, { authorId: parent.id, at });
  });
}

/**
 * Cancels a proposal that has no answer. It is not erased, since the student
 * may have accepted it offline, and be on the visit already.
 */
export function withdrawProposal(account, parent, row) {
  requireSuggester(parent, row);
  if (row.record.proposalState !== 'pending') throw alreadyAnswered();
  if (!isOpenProposal(row.record)) return row.record;
  return account.overrule(row, { state: 'cancelled' });
}

// Going back to 'pending' undoes a decline.
const NEXT_ANSWERS = {
  pending: ['accepted', 'declined'],
  declined: ['pending'],
};

/** Returns the visit's row, with the answer. A repeat changes nothing. */
export async function answerProposal(account, row, proposalState) {
  if (!proposalState || proposalState === row.record.proposalState) return row;
  if (!NEXT_ANSWERS[row.record.proposalState]?.includes(proposalState)) {
    throw notPossible('This visit is not waiting for an answer.');
  }
  // An acceptance outranks a withdrawal that the student had not seen.
  const revived = proposalState === 'accepted' && { state: 'planned' };
  await account.overrule(row, { proposalState, ...revived });
  return account.find('visit', row.id);
}

export function requireAccepted({ proposalState }) {
  if (proposalState === 'pending' || proposalState === 'declined') {
    throw notPossible('A proposed visit can start only once it is accepted.');
  }
}
