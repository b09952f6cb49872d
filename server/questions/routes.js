import { z } from 'zod';
import { deletion, uuid } from '../../core/schemas/fields.js';
import {
  questionCreation,
  questionEdit,
} from '../../core/schemas/questions.js';
import { newQuestion } from '../../core/visits/asking.js';
import { requireRole } from '../access.js';
import { now, splitEdit } from '../clock.js';
import { requireUnusedId } from '../records/clientIds.js';
import { deleteRecord } from '../records/deleteRecord.js';
import { existing } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';
import { writeOwnRecord } from '../records/writeOwnRecord.js';

const params = z.object({ id: uuid });

export default async function questionRoutes(app) {
  app.post(
    '/questions',
    {
      schema: {
        summary: 'Keep a question to ask, at one college or on every visit',
        body: questionCreation,
      },
    },
    async ({ user, body }, reply) => {
      requireRole(user, 'student');
      if (body.collegeId) await app.catalogue.requireCollege(body.collegeId);
      reply.code(201);
      return writeAccount(app, user.id, async (account) => {
        await requireUnusedId(account, user, 'question', body.id);
        const made = { authorId: user.id, at: now() };
        return account.create('question', newQuestion(body, made), made);
      });
    }
  );

  app.patch(
    '/questions/:id',
    { schema: { summary: 'Reword a question', params, body: questionEdit } },
    (request) =>
      writeOwnRecord(app, 'question', request, (account, row) => {
        const { fields, edit } = splitEdit(request.body);
        return account.edit(existing(row), fields, edit);
      })
  );

  app.delete(
    '/questions/:id',
    {
      schema: {
        summary: 'Delete a question. Its answers stay, as notes',
        params,
        body: deletion,
      },
    },
    async (request, reply) => {
      await writeOwnRecord(app, 'question', request, (account, row) =>
        deleteRecord(account, row, request.body?.seen)
      );
      return reply.code(204).send();
    }
  );
}
