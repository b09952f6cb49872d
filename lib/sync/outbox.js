import { isAnyForgotten, queuedAgain } from './forgotten';
import { concerns } from './outboxRules';

/** What a person does to the outbox: write to it, retry and discard. */
export function createOutbox({
  user,
  replica,
  photos,
  clock,
  newId,
  keepsRecords,
  push,
}) {
  let mustResend = false;

  /** After every known edit, so that order survives a clock being put back. */
  const timeAfter = (times) =>
    new Date(
      times.reduce(
        (latest, time) => Math.max(latest, Date.parse(time) + 1),
        Math.max(clock.now(), clock.reading().heardAt + 1)
      )
    ).toISOString();

  /** Deleting a record calls off its refused items and unsent photos. */
  const madePointlessBy = ({ request, subject }) =>
    replica
      .items()
      .filter(
        (item) =>
          request.method === 'DELETE' &&
          concerns(item, subject) &&
          item.status !== 'sent' &&
          (item.status !== 'pending' || item.photoField)
      );

  async function removePhotosOf(items) {
    for (const item of items) {
      if (item.photoField) await photos.remove(item.subject);
    }
  }

  async function reopen(items) {
    for (const { id } of items) {
      await replica.update(id, {
        status: 'pending',
        attempts: 0,
        reason: null,
      });
    }
    push();
  }

  return {
    /**
     * Applies an operation on screen at once, and resolves when it is on disk.
     * `args.photo`, from compressPhoto, is kept under `args.id` first.
     */
    async write(operation, args) {
      if (args?.photo) await photos.keep(args.id, args.photo);
      const queued = replica.items();
      const at = timeAfter(queued.map((item) => item.at));
      // An item that has been redated keeps its id, and so its place.
      const place = timeAfter(queued.map(({ id }) => id.split('/')[0]));
      const unique = newId();
      const editId = unique.slice(-12);
      const item = {
        ...operation(args, { user, at, editId, records: replica.records() }),
        id: `${place}/${unique}`,
        at,
        clock: clock.reading(),
        status: 'pending',
        attempts: 0,
      };
      const replacing = madePointlessBy(item);
      await replica.add([item], { replacing });
      push();
      await removePhotosOf(replacing);
    },

    retry: reopen,

    releaseHeld: () =>
      reopen(replica.items().filter(({ status }) => status === 'held')),

    async discard(item) {
      await replica.remove([item]);
      await removePhotosOf([item]);
    },

    /** Called between uploads, so that what is sent again keeps its order. */
    async requeueForgotten() {
      if (!mustResend) return;
      mustResend = false;
      const items = queuedAgain(replica.items());
      await replica.add(items, { replacing: items });
    },

    /** Drops items whose effect the server's own records now show. */
    async retire(sentBeforePull) {
      // One that a restore has put back in the queue is no longer the same item.
      const current = new Set(replica.items());
      const sent = sentBeforePull.filter((item) => current.has(item));
      mustResend ||= keepsRecords && isAnyForgotten(sent, replica.confirmedOf);
      if (mustResend) {
        push();
        return;
      }
      // Files go first, or a screen could be handed one that is about to go.
      if (!keepsRecords) await removePhotosOf(sent);
      await replica.remove(sent);
    },
  };
}
