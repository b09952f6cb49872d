import { z } from 'zod';
import { collegeId, edit } from '../../core/schemas/fields.js';
import { listEdit } from '../../core/schemas/ranking.js';
import { requireRole } from '../access.js';
import { editTime } from '../clock.js';
import { writeAccount } from '../records/writeAccount.js';

const params = z.object({ collegeId });

export default async function listRoutes(app) {
  async function file({ user, params: { collegeId: id }, body }, status) {
    requireRole(user, 'student');
    await app.catalogue.requireCollege(id);
    const listEntry = status && { userId: user.id, collegeId: id, status };
    return writeAccount(app, user.id, (account) =>
      account.set('listEntry', id, listEntry, {
        at: editTime(body?.updatedAt),
      })
    );
  }

  app.put(
    '/list/:collegeId',
    { schema: { summary: 'Save a college', params, body: listEdit } },
    async (request) => (await file(request, request.body.status)) ?? {}
  );

  app.delete(
    '/list/:collegeId',
    {
      schema: { summary: 'Remove a college', params, body: edit({}).nullish() },
    },
    async (request, reply) => {
      await file(request, null);
      return reply.code(204).send();
    }
  );
}
