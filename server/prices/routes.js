import { z } from 'zod';
import { collegeId, edit } from '../../core/schemas/fields.js';
import { priceEdit } from '../../core/schemas/prices.js';
import { requireRole } from '../access.js';
import { editTime } from '../clock.js';
import { writeAccount } from '../records/writeAccount.js';

const params = z.object({ collegeId });

export default async function priceRoutes(app) {
  async function store({ user, params: { collegeId: id } }, price, updatedAt) {
    requireRole(user, 'student');
    await app.catalogue.requireCollege(id);
    return writeAccount(app, user.id, (account) =>
      account.set('price', id, price && { collegeId: id, ...price }, {
        at: editTime(updatedAt),
      })
    );
  }

  // Always whole, or two devices' edits could merge into a price that nobody was given.
  app.put(
    '/prices/:collegeId',
    {
      schema: {
        summary: 'Set a college’s real price, from its calculator or an offer',
        params,
        body: priceEdit,
      },
    },
    async (request) => {
      const { updatedAt, ...price } = request.body;
      return (await store(request, price, updatedAt)) ?? {};
    }
  );

  app.delete(
    '/prices/:collegeId',
    {
      schema: {
        summary: 'Remove a typed price',
        params,
        body: edit({}).nullish(),
      },
    },
    async (request, reply) => {
      await store(request, null, request.body?.updatedAt);
      return reply.code(204).send();
    }
  );
}
