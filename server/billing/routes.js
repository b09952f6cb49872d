import { describeUser } from '../auth/users.js';
import { forbidden } from '../errors.js';
import { setPremium } from './premium.js';

export default async function billingRoutes(app) {
  app.post(
    '/billing/purchase',
    { schema: { summary: 'Turn Premium on, where BILLING is local' } },
    async ({ user }) => {
      if (app.config.BILLING !== 'local') {
        throw forbidden('Premium is granted by whoever runs this server.');
      }
      return describeUser(await setPremium(app, user.id, true));
    }
  );

  app.post(
    '/billing/restore',
    { schema: { summary: 'The caller, with any Premium that they hold' } },
    async ({ user }) => describeUser(user)
  );
}
