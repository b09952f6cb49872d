import { KEPT } from '@/constants/StoredKeys';
import {
  EMPTY_LEDGER,
  judgeUse,
  ledgerOn,
  LIMITS,
  withUse,
} from '@/core/limits';
import { dayOf } from '@/core/timeZones';
import { newId } from '@/lib/device/newId';
import { reportUse } from '@/lib/sync/operations/allowance';
import { useAccount } from '@/stores/account/account';
import { currentTime, keep, useRecords, write } from '@/stores/records';
import { selectIsPremium } from './billing';
import { offerUpgrade } from './upgrade';

export const selectLedger = ({ kept }) => kept[KEPT.ledger] ?? EMPTY_LEDGER;

export const selectTodaysLedger = (state) =>
  ledgerOn(selectLedger(state), dayOf(currentTime()));

/**
 * Whether the user may go ahead, answered at once and offline too. If not, the
 * upgrade sheet opens. A profile view or comparison is counted here; visits and
 * scans are counted when their record is written, so asking first costs nothing.
 * Give the `id` of a record that may have been counted already.
 */
export function requestAllowance(limit, { collegeId, id } = {}) {
  const ledger = selectTodaysLedger(useRecords.getState());
  const use = {
    limit,
    id: limit === 'profileView' ? collegeId : (id ?? newId()),
  };
  const verdict = judgeUse(ledger, use, selectIsPremium(useAccount.getState()));

  if (verdict === 'refuse') offerUpgrade(limit);
  if (verdict === 'count' && LIMITS[limit].isDaily) {
    keep(KEPT.ledger, withUse(ledger, use));
    write(reportUse, { ...use, day: ledger.day });
  }
  return verdict !== 'refuse';
}
