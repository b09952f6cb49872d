import { z } from 'zod';
import { withDefaultWeights } from '../../core/categories.js';
import { rankColleges } from '../../core/ranking/rank.js';
import { tallyColleges } from '../../core/ranking/tally.js';
import { uuid } from '../../core/schemas/fields.js';
import { recordsSeenBy, requireFollower } from '../access.js';
import { findRowsOfTypes } from '../records/read.js';

const SCORED_FROM = ['listEntry', 'visit', 'rating', 'category', 'weight'];

export default async function rankingRoutes(app) {
  app.get(
    '/students/:id/ranking',
    {
      schema: {
        summary: 'A student’s saved and visited colleges, best fit first',
        params: z.object({ id: uuid }),
      },
    },
    async ({ user, params: { id } }) => {
      await requireFollower(app.db, user, id);
      const stored = await findRowsOfTypes(app.db, id, SCORED_FROM);
      const records = await recordsSeenBy(app.db, user, stored);
      const { byId } = await app.catalogue.current();
      const { needsWeights, rows } = rankColleges(
        tallyColleges(records, (collegeId) => byId.get(collegeId)),
        withDefaultWeights(records.weight, records.category)
      );
      return {
        needsWeights,
        items: rows.map(({ college, score }) => ({
          collegeId: college.collegeId,
          score,
        })),
      };
    }
  );
}
