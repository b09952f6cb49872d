import { recoveredChange } from '../../core/schemas/recovered.js';
import { requireRole } from '../access.js';
import { notPossible } from '../errors.js';
import { wasRewound } from '../records/history.js';
import { writeAccount } from '../records/writeAccount.js';
import { recoverRecord } from './recoverRecord.js';

export default async function recoveryRoutes(app) {
  app.post(
    '/sync/recovered',
    {
      schema: {
        summary: 'After a restore, hand back a record that the server lacks',
        body: recoveredChange,
      },
    },
    async ({ user, body }) => {
      requireRole(user, 'student');
      if (!wasRewound(user) && !body.fromAnotherAccount)
        throw notPossible('This server has not been restored from a backup.');
      await writeAccount(app, user.id, (account) =>
        recoverRecord(account, user, body)
      );
      return { ok: true };
    }
  );
}
