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
  /** After every known edit, so that order survives a clock being put back. */
  function nextTime() {
    const earliest = Date.parse(replica.lastEdit()) + 1 || 0;
    return new Date(Math.max(clock.now(), earliest)).toISOString();
  }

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
      const at = nextTime();
      const item = {
        ...operation(args, { user, at, records: replica.records() }),
        id: `${at}/${newId()}`,
        at,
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

    /** Drops items whose effect the server's own records now show. */
    async retire(sentBeforePull) {
      // One that a restore has put back in the queue is no longer the same item.
      const current = new Set(replica.items());
      const sent = sentBeforePull.filter((item) => current.has(item));
      // Files go first, or a screen could be handed one that is about to go.
      if (!keepsRecords) await removePhotosOf(sent);
      await replica.remove(sent);
    },
  };
}
