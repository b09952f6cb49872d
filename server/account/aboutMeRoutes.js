import { z } from 'zod';
import { SOLE_ID, TYPES } from '../../core/recordTypes.js';
import { instant } from '../../core/schemas/fields.js';
import { editTime } from '../clock.js';
import { writeAccount } from '../records/writeAccount.js';

const aboutMeEdit = z
  .object({ ...TYPES.aboutMe.fields(), updatedAt: instant })
  .partial();

export default async function aboutMeRoutes(app) {
  app.patch(
    '/about-me',
    {
      schema: {
        summary: 'Set some fields of the caller’s About me',
        body: aboutMeEdit,
      },
    },
    ({ user, body: { updatedAt, ...fields } }) =>
      writeAccount(app, user.id, (account) =>
        account.set('aboutMe', SOLE_ID, fields, { at: editTime(updatedAt) })
      )
  );
}
