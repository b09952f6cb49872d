import { defaultWeight } from '../../core/categories.js';
import { weightsEdit } from '../../core/schemas/ranking.js';
import { requireRole } from '../access.js';
import { setInCategories, unknownCategory } from '../categories/references.js';
import { editTime } from '../clock.js';
import { readRecords } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';
import { shownWeights, WEIGHT_TYPES } from './shownWeights.js';

export default async function weightRoutes(app) {
  app.put(
    '/weights',
    { schema: { summary: 'Set some categories’ weights', body: weightsEdit } },
    async ({ user, body }) => {
      requireRole(user, 'student');
      const at = editTime(body.updatedAt);
      const changes = body.weights.map((record) => ({
        type: 'weight',
        id: record.category,
        record,
        blank: defaultWeight(record.category),
      }));
      const hasUnknown = await writeAccount(app, user.id, (account) =>
        setInCategories(account, changes, at)
      );
      if (hasUnknown) throw unknownCategory();
      const records = await readRecords(app.db, user.id, WEIGHT_TYPES);
      return { weights: shownWeights(records) };
    }
  );
}
