// A refusal thrown here rolls back the write that it is part of.
import {
  afterDeleting,
  afterUndoneStart,
  chargeOfContact,
  chargeOfVisit,
  describeLimit,
  hasPremium,
  isAtInventedCollege,
  judgeUse,
  withUse,
} from '../../core/limits.js';
import { indexRecords } from '../../core/records.js';
import { isImported } from '../catalogue/service.js';
import { Refusal } from '../errors.js';
import { writeAccount } from '../records/writeAccount.js';
import { readLedger, readTodaysLedger, storeLedger } from './ledger.js';

function needsCounting(ledger, use, user) {
  const verdict = judgeUse(ledger, use, hasPremium(user, Date.now()));
  if (verdict !== 'refuse') return verdict === 'count';
  const message = `${describeLimit(use.limit)} Premium removes the limit.`;
  throw new Refusal(402, 'limit', message, { limit: use.limit });
}

async function charge(account, use) {
  if (!use) return;
  const ledger = await readLedger(account.db, account.owner.id);
  if (needsCounting(ledger, use, account.owner)) {
    await storeLedger(account, withUse(ledger, use));
  }
}

async function refund(account, giveBack) {
  const ledger = await readLedger(account.db, account.owner.id);
  const after = giveBack(ledger);
  if (after !== ledger) await storeLedger(account, after);
}

/** Call these with the record as written. Each counts it once at most. */
export async function chargeForVisit(account, visit) {
  const hasRealColleges =
    isAtInventedCollege(visit) && (await isImported(account.db));
  await charge(account, chargeOfVisit(visit, { hasRealColleges }));
  if (visit.undone) {
    await refund(account, (ledger) => afterUndoneStart(ledger, visit));
  }
}

export const chargeForContact = (account, contact) =>
  charge(account, chargeOfContact(contact));

export async function refundIfEmpty(account, visitRow, partRows) {
  if (!visitRow.record) return;
  await refund(account, (ledger) =>
    afterDeleting(ledger, visitRow.record, indexRecords(partRows))
  );
}

/**
 * Counts a use against the caller's day, and resolves to their ledger. A use
 * that was made offline on an earlier `day` takes nothing from today.
 */
export async function chargeToday(request, use, day) {
  const isDue = (ledger, user) =>
    !(day && day < ledger.day) && needsCounting(ledger, use, user);

  // Most views need no write, and so need no lock.
  const seen = await readTodaysLedger(request.server.db, request);
  if (!isDue(seen, request.user)) return seen;

  return writeAccount(request.server, request.user.id, async (account) => {
    const ledger = await readTodaysLedger(account.db, request);
    if (!isDue(ledger, account.owner)) return ledger;
    const charged = withUse(ledger, use);
    await storeLedger(account, charged);
    return charged;
  });
}

export const chargeForProfile = (request, collegeId, day) =>
  chargeToday(request, { limit: 'profileView', id: collegeId }, day);
