import { z } from 'zod';
import { MAX_OWN_CATEGORIES } from '../../core/categories.js';
import { uuid } from '../../core/schemas/fields.js';
import { categoryEdit } from '../../core/schemas/ranking.js';
import { requireRole } from '../access.js';
import { editTime } from '../clock.js';
import { forbidden, notFound, notPossible } from '../errors.js';
import { deleteRecord } from '../records/deleteRecord.js';
import { existing, findRows } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';

const params = z.object({ id: uuid });

async function addCategory(account, { id, label }, at) {
  const { db, owner } = account;
  const held = await findRows(db, { ownerId: owner.id, type: 'category' });
  if (held.length >= MAX_OWN_CATEGORIES) {
    throw notPossible(
      `You can have up to ${MAX_OWN_CATEGORIES} categories of your own. Delete one to make room for this.`,
      'too_many_categories'
    );
  }
  const category = { id, label, createdAt: at };
  return account.create('category', category, { authorId: owner.id, at });
}

export default async function categoryRoutes(app) {
  function writeCategory({ user, params: { id } }, work) {
    requireRole(user, 'student');
    return writeAccount(app, user.id, async (account) => {
      const row = await account.findAnywhere('category', id);
      if (row && row.ownerId !== user.id) throw forbidden();
      return work(account, row);
    });
  }

  app.put(
    '/categories/:id',
    {
      schema: {
        summary: 'Add or rename a category of the student’s own',
        params,
        body: categoryEdit,
      },
    },
    (request) =>
      writeCategory(request, (account, row) => {
        const { label, updatedAt } = request.body;
        const at = editTime(updatedAt);
        return row
          ? account.edit(existing(row), { label }, { at })
          : addCategory(account, { id: request.params.id, label }, at);
      })
  );

  app.delete(
    '/categories/:id',
    {
      schema: {
        summary: 'Delete an own category, its weight and its stars; notes stay',
        params,
      },
    },
    async (request, reply) => {
      await writeCategory(request, (account, row) => {
        if (!row) throw notFound('category');
        return deleteRecord(account, row);
      });
      return reply.code(204).send();
    }
  );
}
