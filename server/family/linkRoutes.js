import { z } from 'zod';
import { INVITE_HOURS } from '../../core/family.js';
import { linkEdit, linkRequest } from '../../core/schemas/family.js';
import { uuid } from '../../core/schemas/fields.js';
import { requireRole } from '../access.js';
import { HOUR_MS } from '../clock.js';
import { throttle } from '../throttle.js';
import { createInvite, listInvites } from './invites.js';
import { moveLink, requestLink } from './links.js';
import { listLinksWithLiveVisits } from './liveVisits.js';

const NEW_CODES = { limit: 20, windowMs: HOUR_MS };
const GUESSES_BY_ACCOUNT = { limit: 10, windowMs: HOUR_MS / 4 };
// Accounts are free to make, so a limit on each would not be enough.
const GUESSES_BY_ADDRESS = { limit: 60, windowMs: HOUR_MS };

export default async function linkRoutes(app) {
  app.post(
    '/invites',
    { schema: { summary: `Make a code, good for ${INVITE_HOURS} hours` } },
    async ({ user }, reply) => {
      requireRole(user, 'student');
      await throttle(app, { key: `invite:${user.id}`, ...NEW_CODES });
      reply.code(201);
      return createInvite(app.db, user.id);
    }
  );

  app.get(
    '/invites',
    { schema: { summary: 'The caller’s codes that still work' } },
    async ({ user }) => {
      requireRole(user, 'student');
      return { items: await listInvites(app.db, user.id) };
    }
  );

  app.post(
    '/links',
    { schema: { summary: 'Ask to follow a student', body: linkRequest } },
    async ({ user, ip, body }, reply) => {
      requireRole(user, 'parent');
      const guesses = [
        await throttle(app, { key: `code:${user.id}`, ...GUESSES_BY_ACCOUNT }),
        await throttle(app, { key: `code:${ip}`, ...GUESSES_BY_ADDRESS }),
      ];
      const link = await requestLink(app, user, body.code);
      for (const takeBack of guesses) await takeBack();
      reply.code(201);
      return link;
    }
  );

  app.get(
    '/links',
    { schema: { summary: 'The caller’s pending and active links' } },
    async ({ user }) => ({ items: await listLinksWithLiveVisits(app.db, user) })
  );

  app.patch(
    '/links/:id',
    {
      schema: {
        summary: 'Approve, decline or end a link',
        params: z.object({ id: uuid }),
        body: linkEdit,
      },
    },
    ({ user, params, body }) => moveLink(app, user, params.id, body.state)
  );
}
