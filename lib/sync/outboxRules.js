import { ascending } from '@/core/order';

/**
 * An outbox item is what an operation returned (see operations/), plus:
 *   id        sorts in creation order
 *   status    'pending'; 'held' by a free limit; 'failed' for good; or 'sent',
 *             and kept only until a pull has brought back the server's version
 *   attempts  uploads of its photo that have failed
 *   reason    why it is held or failed
 *   clock     the clock's reading when it was made, for redate.js
 *   resends   times that it was queued again for a server that forgot things
 */

export const PHOTO_ATTEMPTS_BEFORE_PASSING = 3;

export const inSendingOrder = (a, b) =>
  Number(b.first ?? false) - Number(a.first ?? false) || ascending(a.id, b.id);

export const concerns = (item, subject) =>
  subject !== undefined &&
  (item.subject === subject || item.parent === subject);

/**
 * Walks the unsent items in order, saying of each whether it waits: because
 * `isStuck` says so, or because it depends on an earlier one that waits.
 */
function* withWaiting(items, isStuck) {
  const waiting = new Set();
  for (const item of items) {
    if (item.status === 'sent' || item.status === 'failed') continue;
    const waits =
      isStuck(item) || waiting.has(item.subject) || waiting.has(item.parent);
    if (waits && item.subject) waiting.add(item.subject);
    yield [item, waits];
  }
}

const isHeld = (item) => item.status === 'held';

function firstFree(items, isStuck) {
  for (const [item, waits] of withWaiting(items, isStuck)) {
    if (!waits) return item;
  }
  return undefined;
}

/** In order, except that hiding something waits only for what it depends on. */
export const nextToSend = (items, isResting) =>
  firstFree(items, (item) => isHeld(item) || !item.hides) ??
  firstFree(items, (item) => isHeld(item) || isResting(item));

/** What was hidden while it waited goes up private, so that it is never shown first. */
export function bodyToSend({ id, subject, request }, items) {
  const isHiddenSince = items.some(
    (later) => later.hides && later.subject === subject && later.id > id
  );
  return { ...request.body, ...(isHiddenSince && { private: true }) };
}

/** The items that a person sees. Only `pending` ones count in the badge. */
export function groupOutbox(items) {
  const shown = items.filter((item) => !item.silent);
  const failed = shown.filter((item) => item.status === 'failed');
  const groups = { pending: [], held: [], failed };
  for (const [item, waits] of withWaiting(shown, isHeld)) {
    groups[waits ? 'held' : 'pending'].push(item);
  }
  return groups;
}

/** Whether the item is about something that is gone, and that the device has deleted since. */
const isMoot = (error, item, items) =>
  error.status === 404 &&
  (item.request.method === 'DELETE' ||
    items.some(
      (later) =>
        later.id > item.id &&
        later.request.method === 'DELETE' &&
        concerns(item, later.subject)
    ));

/** What a refused upload becomes. Null means that it stays pending. */
export function outcomeOfRefusal(error, item, items) {
  if (error.isPassing || error.status === 401) return null;
  if (error.status === 409 || item.silent) return { status: 'sent' };
  if (isMoot(error, item, items)) return { status: 'sent', isMoot: true };
  const status = error.status === 402 ? 'held' : 'failed';
  return { status, reason: error.message };
}
