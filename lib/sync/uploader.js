import { ApiError } from '@/lib/api/ApiError';
import {
  bodyToSend,
  nextToSend,
  PHOTO_ATTEMPTS_BEFORE_PASSING,
  outcomeOfRefusal,
} from './outboxRules';

/** Sends the outbox in order. `drain` throws while anything is left to retry. */
export function createUploader({
  api,
  replica,
  photos,
  beforeEach,
  onSent,
  onHeld,
  mayContinue,
}) {
  async function uploadPhoto(item) {
    const mediaKey = await photos.upload(item.subject);
    // Remembered, so that a restart does not upload the photo twice.
    await replica.update(item.id, { mediaKey });
    return mediaKey;
  }

  function call(item, mediaKey) {
    const { request, photoField } = item;
    const data = bodyToSend(item, replica.items());
    if (photoField) data[photoField] = mediaKey;
    return api.send({ method: request.method, url: request.path, data });
  }

  async function send(item) {
    if (!item.photoField) return call(item);
    try {
      return await call(item, item.mediaKey ?? (await uploadPhoto(item)));
    } catch (error) {
      if (error.code !== 'media_missing') throw error;
      return call(item, await uploadPhoto(item));
    }
  }

  async function settle(item) {
    const restarts = replica.restarts();
    let outcome = { status: 'sent' };
    try {
      await send(item);
    } catch (error) {
      outcome =
        error instanceof ApiError &&
        outcomeOfRefusal(error, item, replica.items());
      if (error.code === 'storage_full') {
        await replica.update(item.id, { reason: error.message });
      }
      if (!outcome) throw error;
      if (outcome.status === 'held') onHeld?.(error.body);
    }
    // It must follow the records that are being handed back, so it goes again.
    if (replica.restarts() !== restarts) return;
    await replica.update(item.id, outcome);
    onSent(item);
  }

  // Photos that have failed too often, passed over until the next `drain`.
  const resting = new Set();

  return async function drain() {
    resting.clear();
    while (mayContinue()) {
      await beforeEach();
      const item = nextToSend(replica.items(), ({ id }) => resting.has(id));
      // An item still being saved starts another drain once it has been.
      if (!item || !replica.isSaved(item)) break;
      try {
        await settle(item);
      } catch (error) {
        if (!item.photoField || error.status === 401) throw error;
        const attempts = item.attempts + 1;
        await replica.update(item.id, { attempts });
        if (attempts < PHOTO_ATTEMPTS_BEFORE_PASSING) throw error;
        resting.add(item.id);
      }
    }
    if (resting.size > 0) throw new ApiError(0);
  };
}
