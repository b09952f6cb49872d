import { z } from 'zod';
import { isActiveLink } from '../../core/family.js';
import { parentWeightChange } from '../../core/ranking/parentWeights.js';
import { edit, uuid } from '../../core/schemas/fields.js';
import { weightsEdit } from '../../core/schemas/ranking.js';
import { requireLinkMember } from '../access.js';
import { setInCategories, unknownCategory } from '../categories/references.js';
import { editTime } from '../clock.js';
import { forbidden } from '../errors.js';
import { findLink } from './links.js';
import { findParentWeights } from './parentWeights.js';
import { writeForStudent } from './writeForStudent.js';

const params = z.object({ id: uuid });

export default async function parentWeightRoutes(app) {
  async function writeThroughLink({ user, params: { id } }, work) {
    const named = await findLink(app.db, id);
    requireLinkMember(user, named);
    return writeForStudent(app, user, named.studentId, async (account) => {
      // The pair may have linked again since this link ended.
      const link = await findLink(account.db, id);
      if (!isActiveLink(link)) throw forbidden('This link has ended.');
      return work(account, link);
    });
  }

  app.put(
    '/links/:id/weights',
    {
      schema: {
        summary: 'Set some of a parent’s own weights over the student’s stars',
        params,
        body: weightsEdit,
      },
    },
    async (request, reply) => {
      const { weights, updatedAt } = request.body;
      const hasUnknown = await writeThroughLink(request, (account, link) => {
        const changes = weights.map((weight) => {
          const { fields, ...change } = parentWeightChange(link, weight);
          return { ...change, record: fields };
        });
        return setInCategories(account, changes, editTime(updatedAt));
      });
      if (hasUnknown) throw unknownCategory();
      return reply.code(204).send();
    }
  );

  app.delete(
    '/links/:id/weights',
    {
      schema: {
        summary: 'Remove a parent’s own weights',
        params,
        body: edit({}).nullish(),
      },
    },
    async (request, reply) => {
      const at = editTime(request.body?.updatedAt);
      await writeThroughLink(request, async (account, link) => {
        for (const { type, id } of await findParentWeights(account, link.id)) {
          await account.set(type, id, null, { at });
        }
      });
      return reply.code(204).send();
    }
  );
}
