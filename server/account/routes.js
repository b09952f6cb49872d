import { accountEdit } from '../../core/schemas/accounts.js';
import { describeUser } from '../auth/users.js';

export default async function accountRoutes(app) {
  app.get('/me', { schema: { summary: 'The caller' } }, async ({ user }) =>
    describeUser(user)
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change the caller’s name', body: accountEdit } },
    async ({ user, body }) => {
      await app.db
        .updateTable('users')
        .set(body)
        .where('id', '=', user.id)
        .execute();
      return describeUser({ ...user, ...body });
    }
  );
}
