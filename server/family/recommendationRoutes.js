import { z } from 'zod';
import { listEntryOnSaving, newRecommendation } from '../../core/family.js';
import {
  recommendationCreation,
  recommendationEdit,
} from '../../core/schemas/family.js';
import { uuid } from '../../core/schemas/fields.js';
import { findVisibleRow, requireRole } from '../access.js';
import { editTime, now } from '../clock.js';
import { requireUnusedId } from '../records/clientIds.js';
import { existing } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';
import { writeForStudent } from './writeForStudent.js';

const TYPE = 'recommendation';

async function answer(account, row, { state, updatedAt }) {
  const at = editTime(updatedAt);
  const answered = await account.edit(row, { state }, at);
  if (answered.state === 'saved' && row.record.state !== 'saved') {
    const { collegeId } = answered;
    const current = await account.find('listEntry', collegeId);
    const listEntry = listEntryOnSaving(answered, current?.record);
    await account.replace('listEntry', collegeId, listEntry, { at });
  }
  return answered;
}

export default async function recommendationRoutes(app) {
  app.post(
    '/recommendations',
    {
      schema: {
        summary: 'Recommend a college to a linked student',
        body: recommendationCreation,
      },
    },
    async ({ user, body }, reply) => {
      await app.catalogue.requireCollege(body.collegeId);
      reply.code(201);
      return writeForStudent(app, user, body.studentId, async (account) => {
        await requireUnusedId(account, user, TYPE, body.id);
        const at = now();
        const record = newRecommendation(body, { parent: user, at });
        return account.create(TYPE, record, { authorId: user.id, at });
      });
    }
  );

  app.patch(
    '/recommendations/:id',
    {
      schema: {
        summary: 'Dismiss a recommendation, or save its college to the list',
        params: z.object({ id: uuid }),
        body: recommendationEdit,
      },
    },
    ({ user, params, body }) => {
      requireRole(user, 'student');
      return writeAccount(app, user.id, async (account) => {
        const row = await findVisibleRow(account.db, user, TYPE, params.id);
        return answer(account, existing(row), body);
      });
    }
  );
}
