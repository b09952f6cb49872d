import { z } from 'zod';
import {
  isNewRecommendation,
  listEntryOnSaving,
  newRecommendation,
} from '../../core/family.js';
import {
  recommendationCreation,
  recommendationEdit,
} from '../../core/schemas/family.js';
import { uuid } from '../../core/schemas/fields.js';
import { findVisibleRow, requireRole, requireSuggester } from '../access.js';
import { editTime, now } from '../clock.js';
import { requireUnusedId } from '../records/clientIds.js';
import { existing } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';
import { alreadyAnswered, requireNoRepeat } from './suggestions.js';
import { writeForStudent } from './writeForStudent.js';

const TYPE = 'recommendation';
const idParams = z.object({ id: uuid });

async function saveCollege(account, collegeId, at) {
  const current = await account.find('listEntry', collegeId);
  const saved = { studentId: account.owner.id, collegeId };
  const listEntry = listEntryOnSaving(saved, current?.record);
  await account.set('listEntry', collegeId, listEntry, { at });
}

async function answer(account, row, { state, updatedAt }) {
  const at = editTime(updatedAt);
  const answered = await account.edit(row, { state }, { at });
  if (answered.state === 'saved' && row.record.state !== 'saved') {
    await saveCollege(account, answered.collegeId, at);
  }
  return answered;
}

/** The student answered before hearing of it. The college is still theirs to save. */
async function answerWithdrawn(account, { state, collegeId, updatedAt }) {
  if (state !== 'saved') return;
  await saveCollege(account, collegeId, editTime(updatedAt));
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
        await requireNoRepeat(account, user, TYPE, record);
        return account.create(TYPE, record, { authorId: user.id, at });
      });
    }
  );

  app.patch(
    '/recommendations/:id',
    {
      schema: {
        summary: 'Save a recommendation’s college, dismiss it, or undo that',
        params: idParams,
        body: recommendationEdit,
      },
    },
    async ({ user, params, body }, reply) => {
      requireRole(user, 'student');
      if (body.collegeId) await app.catalogue.requireCollege(body.collegeId);
      const answered = await writeAccount(app, user.id, async (account) => {
        const row = await findVisibleRow(account.db, user, TYPE, params.id);
        return !row.record && body.collegeId
          ? answerWithdrawn(account, body)
          : answer(account, existing(row), body);
      });
      return answered ?? reply.code(204).send();
    }
  );

  app.delete(
    '/recommendations/:id',
    {
      schema: {
        summary: 'Withdraw a recommendation that has no answer',
        params: idParams,
      },
    },
    async ({ user, params: { id } }, reply) => {
      const sent = await findVisibleRow(app.db, user, TYPE, id);
      requireSuggester(user, sent);
      await writeForStudent(app, user, sent.ownerId, async (account) => {
        const row = await account.find(TYPE, id);
        if (row.record && !isNewRecommendation(row.record))
          throw alreadyAnswered();
        await account.erase(row);
      });
      return reply.code(204).send();
    }
  );
}
