import { requireOptionalNativeModule } from 'expo';
import { createURL } from 'expo-linking';
import { ON_DEVICE } from '@/constants/StoredKeys';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { inTurns } from '@/lib/inTurns';

const STORED = { collection: ON_DEVICE.lockScreen, key: 'activity' };
// iOS ends an activity after eight hours. It is renewed a little sooner if it can be.
const RENEW_AFTER_MS = 7.5 * 60 * 60 * 1000;

const inTurn = inTurns();

function propsOf({ visitId, collegeName, startedAt }) {
  const link = (compose) =>
    createURL(`visit/${visitId}`, { queryParams: { compose } });
  return {
    collegeName: collegeName ?? 'Campus visit',
    startedAt,
    photoUrl: link('photo'),
    noteUrl: link('note'),
  };
}

async function reconcile(visit) {
  // Required late, because it throws as it loads where the module is missing.
  const { visitActivity } = require('./visitActivity');
  const database = await deviceDatabase();
  const stored = await database.read(STORED.collection, STORED.key);

  const isCurrent =
    visit &&
    stored?.visitId === visit.visitId &&
    Date.now() - stored.shownAt < RENEW_AFTER_MS;
  const running = visitActivity.getInstances();
  const kept =
    isCurrent && running.find((activity) => activity.getId() === stored.id);
  for (const activity of running) {
    if (activity !== kept) await activity.end('immediate');
  }

  if (kept) {
    // At launch the name may not have been read yet.
    if (visit.collegeName) await kept.update(propsOf(visit));
  } else if (visit) {
    const { visitId } = visit;
    const started = visitActivity.start(
      propsOf(visit),
      createURL(`visit/${visitId}`)
    );
    const value = { id: started.getId(), visitId, shownAt: Date.now() };
    await database.commit([{ ...STORED, value }]);
  }
}

/**
 * Leaves exactly one activity for `{visitId, collegeName?, startedAt}`, or none
 * for null. Where iOS refuses, or in Expo Go, the visit goes on without one.
 */
export async function showOnLockScreen(visit) {
  if (!requireOptionalNativeModule('ExpoWidgets')) return;
  await inTurn(() => reconcile(visit)).catch(console.warn);
}
