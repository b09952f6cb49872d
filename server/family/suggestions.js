import {
  proposalAsSent,
  recommendationAsSent,
  repeats,
} from '../../core/suggestions.js';
import { notPossible } from '../errors.js';
import { findRows } from '../records/read.js';

const AS_SENT = { visit: proposalAsSent, recommendation: recommendationAsSent };

/** Refuses a suggestion that this parent has sent word for word, and is unanswered. */
export async function requireNoRepeat(account, parent, type, record) {
  const asSent = AS_SENT[type];
  const earlier = await findRows(account.db, {
    ownerId: account.owner.id,
    authorId: parent.id,
    type,
  });
  if (earlier.some((row) => repeats(asSent(record), asSent(row.record)))) {
    throw notPossible(
      'You already sent this, and it has yet to be answered.',
      'already_suggested'
    );
  }
}

export const alreadyAnswered = () =>
  notPossible('This has been answered, so it can’t be withdrawn.');
