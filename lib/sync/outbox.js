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
  /** Never before a waiting item's, so that order survives a clock going back. */
  function nextTime() {
    const times = replica.items().map(({ at }) => Date.parse(at) + 1);
    return new Date(Math.max(clock.now(), ...times)).toISOString();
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
    async retire(sent) {
      await replica.remove(sent);
      if (!keepsRecords) await removePhotosOf(sent);
    },
  };
}
