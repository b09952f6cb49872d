import { z } from 'zod';
import {
  indexRecords,
  ratingChanges,
  visitPartId,
} from '../../core/records.js';
import { uuid } from '../../core/schemas/fields.js';
import { ratingsEdit, reflectionsEdit } from '../../core/schemas/ranking.js';
import { requireOwner } from '../access.js';
import { setInCategories, unknownCategory } from '../categories/references.js';
import { editTime, splitEdit } from '../clock.js';
import { findRows } from '../records/read.js';
import { requireBegun } from './undoneStarts.js';
import { writeVisit } from './writeVisit.js';

const params = z.object({ id: uuid });

const answerChanges = (visitId, { answers, base = {} }) =>
  Object.entries(answers).map(([questionId, answer]) => ({
    id: visitPartId(visitId, questionId),
    record: { visitId, questionId, answer },
    base: questionId in base ? { answer: base[questionId] } : undefined,
  }));

export default async function reflectRoutes(app) {
  const writeParts = ({ user, params: { id } }, work) =>
    writeVisit(app, user, id, async (account, row) => {
      requireOwner(user, row);
      await requireBegun(account, user, row, 'This visit has not taken place.');
      return work(account, id);
    });

  async function rate(request) {
    const { ratings, updatedAt } = request.body;
    const at = editTime(updatedAt);
    const hasUnknown = await writeParts(request, async (account, visitId) => {
      const marks = await findRows(account.db, { visitId, type: 'unseen' });
      const changes = ratingChanges(
        visitId,
        ratings,
        indexRecords(marks).unseen
      );
      return setInCategories(account, changes, at);
    });
    if (hasUnknown) throw unknownCategory();
    return { ok: true };
  }

  async function answer(request) {
    const { at, editId } = splitEdit(request.body).edit;
    await writeParts(request, async (account, visitId) => {
      for (const { id, record, base } of answerChanges(visitId, request.body)) {
        await account.set('reflection', id, record, { at, base, editId });
      }
    });
    return { ok: true };
  }

  app.put(
    '/visits/:id/ratings',
    {
      schema: {
        summary: 'Rate a visit; null clears, as “Didn’t see”',
        params,
        body: ratingsEdit,
      },
    },
    rate
  );

  app.put(
    '/visits/:id/reflections',
    {
      schema: {
        summary: 'Answer reflection questions',
        params,
        body: reflectionsEdit,
      },
    },
    answer
  );
}
