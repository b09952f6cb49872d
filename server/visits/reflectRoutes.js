import { z } from 'zod';
import { ratingChanges, visitPartId } from '../../core/records.js';
import { uuid } from '../../core/schemas/fields.js';
import { ratingsEdit, reflectionsEdit } from '../../core/schemas/ranking.js';
import { hasBegun } from '../../core/visits/states.js';
import { requireOwner } from '../access.js';
import { splitEdit } from '../clock.js';
import { notPossible } from '../errors.js';
import { existing } from '../records/read.js';
import { writeVisit } from './writeVisit.js';

const params = z.object({ id: uuid });

const answerChanges = (visitId, { answers, base = {} }) =>
  Object.entries(answers).map(([questionId, answer]) => ({
    type: 'reflection',
    id: visitPartId(visitId, questionId),
    record: { visitId, questionId, answer },
    base: questionId in base ? { answer: base[questionId] } : undefined,
  }));

export default async function reflectRoutes(app) {
  async function store({ user, params: { id: visitId }, body }, changes) {
    const { at, editId } = splitEdit(body).edit;
    await writeVisit(app, user, visitId, async (account, row) => {
      requireOwner(user, row);
      if (!hasBegun(existing(row).record)) {
        throw notPossible('This visit has not taken place.');
      }
      for (const { type, id, record, base } of changes) {
        await account.set(type, id, record, { at, base, editId });
      }
    });
    return { ok: true };
  }

  app.put(
    '/visits/:id/ratings',
    {
      schema: {
        summary: 'Rate a visit; null clears',
        params,
        body: ratingsEdit,
      },
    },
    (request) =>
      store(request, ratingChanges(request.params.id, request.body.ratings))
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
    (request) => store(request, answerChanges(request.params.id, request.body))
  );
}
