// Keeps the user's name, a parent's About me, Premium and the ledger of free use in step with the server.
import { KEPT } from '@/constants/StoredKeys';
import { followRecords } from '@/core/limits';
import { withUnsentEdits } from '@/lib/sync/operations/aboutMe';
import { nextToSend } from '@/lib/sync/outboxRules';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import { updateUser, useAccount } from '@/stores/account/account';
import { useCatalogue } from '@/stores/catalogue';
import { onReconnect } from '@/stores/connection';
import { keep, useRecords, workspace } from '@/stores/records';
import { selectLedger } from './allowance';
import { billing } from './billing';
import { closeUpgrade, useUpgrade } from './upgrade';

const isDrained = ({ items }) => !nextToSend(items, () => false);

const hasRealColleges = ({ meta }) => meta?.sample === false;

/** Adds what the device's own records use. On a parent's they are a student's. */
function keepLedger(ledger, recordsBefore) {
  const state = useRecords.getState();
  const followed =
    useAccount.getState().user?.role === 'student'
      ? followRecords(ledger, recordsBefore ?? state.records, state.records, {
          hasRealColleges: hasRealColleges(useCatalogue.getState()),
        })
      : ledger;
  if (followed !== selectLedger(state)) keep(KEPT.ledger, followed);
}

/** Resolves to whether the server's count was complete, and so replaced ours. */
async function readStatus() {
  const opened = workspace();
  if (!opened?.mayContinue()) return false;
  const before = { ...useRecords.getState(), ...useAccount.getState() };
  const wasPurchasing = billing().isPurchaseUnsent();
  const { usage, displayName, aboutMe, ...user } = await opened.api.get('/me');
  if (workspace() !== opened) return false;
  // What was bought or uploaded meanwhile may be newer than this reply.
  const isOutdated =
    useAccount.getState().user !== before.user ||
    wasPurchasing !== billing().isPurchaseUnsent() ||
    (!isDrained(before) && isDrained(useRecords.getState()));
  if (isOutdated) return readStatus();

  const isComplete =
    isDrained(before) &&
    selectLedger(before) === selectLedger(useRecords.getState());
  if (isComplete) keepLedger({ day: usage.day, counted: usage.counted });

  const [{ premium }] = await Promise.all([
    billing().adopt(user),
    updateUser({
      displayName,
      aboutMe: withUnsentEdits(aboutMe, before.items),
    }),
  ]);
  if (premium) closeUpgrade();
  return isComplete;
}

let refresh;

/** For when the server says that any of those has changed. */
export const refreshAccount = () => refresh?.run();

/** Runs until the function that it returns is called. */
export function watchPremium() {
  let isStale = true;
  refresh = createRetryLoop(async () => {
    isStale = !(await readStatus());
  });

  const stops = [
    refresh.stop,
    closeUpgrade,
    onReconnect(refresh.run),
    // Premium may have been granted, or have lapsed, since we last asked.
    useUpgrade.subscribe(({ offer }) => offer && refresh.run()),
    useCatalogue.subscribe((now, before) => {
      if (hasRealColleges(now) !== hasRealColleges(before))
        keepLedger(selectLedger(useRecords.getState()));
    }),
    useRecords.subscribe((now, before) => {
      const { visit, contact } = before.records;
      if (now.records.visit !== visit || now.records.contact !== contact) {
        keepLedger(selectLedger(now), before.records);
      }
      if (isStale && isDrained(now) && !isDrained(before)) refresh.run();
    }),
  ];
  keepLedger(selectLedger(useRecords.getState()));
  refresh.run();
  return () => stops.forEach((stop) => stop());
}
