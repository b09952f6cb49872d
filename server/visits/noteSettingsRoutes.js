import { SOLE_ID, TYPES } from '../../core/recordTypes.js';
import { edit } from '../../core/schemas/fields.js';
import { requireRole } from '../access.js';
import { editTime } from '../clock.js';
import { writeAccount } from '../records/writeAccount.js';

export default async function noteSettingsRoutes(app) {
  app.patch(
    '/note-settings',
    {
      schema: {
        summary: 'Choose whether the app starts each entry as “Only me”',
        body: edit(TYPES.noteSettings.fields()),
      },
    },
    ({ user, body: { updatedAt, ...fields } }) => {
      requireRole(user, 'student');
      const at = editTime(updatedAt);
      return writeAccount(app, user.id, (account) =>
        account.set('noteSettings', SOLE_ID, fields, { at })
      );
    }
  );
}
