import { withDefaultWeights } from '../../core/categories.js';
import { weightsEdit } from '../../core/schemas/ranking.js';
import { requireRole } from '../access.js';
import { editTime } from '../clock.js';
import { readRecords } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';

export default async function weightRoutes(app) {
  app.put(
    '/weights',
    { schema: { summary: 'Set some categories’ weights', body: weightsEdit } },
    async ({ user, body }) => {
      requireRole(user, 'student');
      const at = editTime(body.updatedAt);
      const defaults = withDefaultWeights();
      return writeAccount(app, user.id, async (account) => {
        for (const weight of body.weights) {
          const blank = defaults.find((it) => it.category === weight.category);
          await account.set('weight', weight.category, weight, { at, blank });
        }
        const records = await readRecords(account.db, user.id, ['weight']);
        return { weights: withDefaultWeights(records.weight) };
      });
    }
  );
}
