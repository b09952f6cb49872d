import { createApi } from '@/lib/api/createApi';
import { createFollowing } from '@/lib/family/following';
import { openClock } from './clock';
import { createOutbox } from './outbox';
import { createPhotoFetcher } from './photoFetcher';
import { createPhotos } from './photos';
import { pullOwnRecords } from './pullOwnRecords';
import { redateOutbox } from './redate';
import { openReplica } from './replica';
import { createRetryLoop } from './retryLoop';
import { createUploader } from './uploader';

// Long enough for the tab that wrote an item to send it, if it is still open.
const TAKE_OVER_AFTER_MS = 10_000;

/**
 * Everything that one signed-in account has on a device, kept in step with the
 * server. The device's parts are passed in, so the same code runs under Node.
 */
export async function openWorkspace({ user, token, device, listeners }) {
  const { database, files, newId, isOnline } = device;
  const keepsRecords = user.role === 'student';
  let isOpen = true;
  let hasPulled = !keepsRecords;
  let takeOver;

  const clock = await openClock(database, device.now);
  const api = createApi({
    baseUrl: device.serverUrl,
    adapter: device.adapter,
    token,
    clock,
    onUnauthorized: () => isOpen && listeners.onUnauthorized(),
  });
  const replica = await openReplica(database, {
    keepsRecords,
    onChange: (state) => isOpen && listeners.onChange(state),
    onAdopted() {
      clearTimeout(takeOver);
      takeOver = setTimeout(sync, TAKE_OVER_AFTER_MS);
    },
  });
  const photos = createPhotos({ api, files, keepsRecords });
  const mayContinue = () => isOpen && isOnline();
  const parts = { api, database, replica, photos, clock, newId, mayContinue };

  const following = createFollowing(
    parts,
    (followed) => isOpen && listeners.onFollowed?.(followed)
  );
  const photoLoop = createRetryLoop(createPhotoFetcher(parts));

  const pullLoop = createRetryLoop(async () => {
    if (!mayContinue()) return;
    // Only a pull that begins after an upload is sure to include it.
    const sent = replica.items().filter(({ status }) => status === 'sent');
    const restarts = replica.restarts();
    await (keepsRecords ? pullOwnRecords(parts) : following.pull());
    if (isOpen) clock.save();
    await outbox.retire(sent);
    if (keepsRecords) photoLoop.run();
    if (!hasPulled || replica.restarts() !== restarts) pushLoop.run();
    hasPulled = true;
  });

  const drain = createUploader({
    ...parts,
    async beforeEach() {
      await outbox.requeueForgotten();
      await redateOutbox(parts);
    },
    onSent: () => pullLoop.run(),
    onHeld: listeners.onHeld,
  });
  // The first pull goes first: it finds out whether the server was restored.
  const pushLoop = createRetryLoop(() =>
    hasPulled ? drain() : pullLoop.run()
  );

  const outbox = createOutbox({
    ...parts,
    user,
    keepsRecords,
    push: pushLoop.run,
  });

  /** Tries both directions now. Resolves when they have finished or failed. */
  async function sync() {
    const pushed = hasPulled && pushLoop.run();
    await Promise.all([pushed, pullLoop.run()]);
    if (!pushed && hasPulled) await pushLoop.run();
  }

  return {
    ...parts,
    keepsRecords,
    outbox,
    following,
    pull: pullLoop.run,
    sync,
    close() {
      isOpen = false;
      clearTimeout(takeOver);
      for (const loop of [pullLoop, pushLoop, photoLoop]) loop.stop();
    },
  };
}
