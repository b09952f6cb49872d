import { z } from 'zod';
import { byCreation } from '../../core/order.js';
import { uuid } from '../../core/schemas/fields.js';
import { recordsSeenBy, requireFollower } from '../access.js';
import { feedQuery, readFeed } from '../records/feed.js';
import { findRowsOfTypes } from '../records/read.js';
import { shownWeights, WEIGHT_TYPES } from '../weights/shownWeights.js';

const params = z.object({ id: uuid });

const OVERVIEW_TYPES = [
  'listEntry',
  'visit',
  'recommendation',
  ...WEIGHT_TYPES,
];

async function readOverview(db, user, student) {
  const rows = await findRowsOfTypes(db, student.id, OVERVIEW_TYPES);
  const records = await recordsSeenBy(db, user, rows);
  return {
    id: student.id,
    displayName: student.displayName,
    list: Object.values(records.listEntry),
    visits: Object.values(records.visit).sort(byCreation),
    weights: shownWeights(records),
    recommendations: Object.values(records.recommendation).sort(byCreation),
  };
}

export default async function studentRoutes(app) {
  const { db } = app;

  async function readStudent({ user, params: { id } }, read) {
    await requireFollower(db, user, id);
    const student = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    const result = student && (await read(student));
    // Again, so that nothing written after a revocation is ever returned.
    await requireFollower(db, user, id);
    return result;
  }

  app.get(
    '/students/:id',
    { schema: { summary: 'A student’s list, visits and weights', params } },
    (request) =>
      readStudent(request, (student) => readOverview(db, request.user, student))
  );

  app.get(
    '/students/:id/changes',
    {
      schema: {
        summary: 'Changes since the cursor to what the caller may see',
        params,
        querystring: feedQuery,
      },
    },
    (request) =>
      readStudent(request, (student) =>
        readFeed(app, request.user, student, request.query.cursor)
      )
  );
}
