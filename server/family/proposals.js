import { asProposal, isOpenProposal } from '../../core/family.js';
import { newVisit } from '../../core/visits/states.js';
import { editTime } from '../clock.js';
import { forbidden, notPossible } from '../errors.js';
import { requireUnusedId } from '../records/clientIds.js';
import { writeForStudent } from './writeForStudent.js';

export function proposeVisit(app, parent, { studentId, ...fields }) {
  if (fields.state !== 'planned' || !studentId) {
    throw forbidden('A parent can only propose a visit to a linked student.');
  }
  return writeForStudent(app, parent, studentId, async (account) => {
    await requireUnusedId(account, parent, 'visit', fields.id);
    const at = editTime(fields.updatedAt);
    const visit = asProposal(newVisit(fields, { studentId, at }), parent);
    return account.create('visit', visit, { authorId: parent.id, at });
  });
}

/** Accepts or declines, and returns the visit's row. A repeat changes nothing. */
export async function answerProposal(account, row, proposalState) {
  if (!proposalState || proposalState === row.record.proposalState) return row;
  if (!isOpenProposal(row.record)) {
    throw notPossible('This visit is not waiting for an answer.');
  }
  await account.overrule(row, { proposalState });
  return account.find('visit', row.id);
}

export function requireAccepted({ proposalState }) {
  if (proposalState === 'pending' || proposalState === 'declined') {
    throw notPossible('A proposed visit can start only once it is accepted.');
  }
}
