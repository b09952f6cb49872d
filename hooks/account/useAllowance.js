import { judgeUse, usesLeft } from '@/core/limits';
import { useAccount } from '@/stores/account/account';
import { selectTodaysLedger } from '@/stores/premium/allowance';
import { selectIsPremium } from '@/stores/premium/billing';
import { useRecords } from '@/stores/records';

export const useIsPremium = () => useAccount(selectIsPremium);

/** How many free uses of a limit are left: Infinity with Premium. */
export function useUsesLeft(limit) {
  const left = useRecords((state) =>
    usesLeft(selectTodaysLedger(state), limit)
  );
  return useIsPremium() ? Infinity : left;
}

/** What requestAllowance would answer, without counting anything. */
export function useIsAllowed(limit, id) {
  const isPremium = useIsPremium();
  return useRecords(
    (state) =>
      judgeUse(selectTodaysLedger(state), { limit, id }, isPremium) !== 'refuse'
  );
}
