import { z } from 'zod';
import { readChanges } from './read.js';

const PAGE_SIZE = 1000;

const cursor = z
  .string()
  .regex(/^([\w-]{1,40}\.\d{1,9})?$/, 'That cursor did not come from /sync.');

export default async function syncRoutes(app) {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Changes to the caller’s records since the cursor',
        querystring: z.object({ cursor: cursor.optional() }),
      },
    },
    async ({ user, query }) => {
      const [epoch, seq] = (query.cursor || `${user.syncEpoch}.0`).split('.');
      // A restore starts a new epoch: the device must compare everything.
      const reset = epoch !== user.syncEpoch;
      const after = reset ? 0 : Number(seq);
      const changes = await readChanges(
        app.db,
        { ownerId: user.id },
        { after, limit: PAGE_SIZE }
      );
      return {
        changes,
        cursor: `${user.syncEpoch}.${changes.at(-1)?.seq ?? after}`,
        more: changes.length === PAGE_SIZE,
        reset,
      };
    }
  );
}
