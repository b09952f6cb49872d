import { displayName, providerSignIn } from '../../core/schemas/accounts.js';
import { now } from '../clock.js';
import { invalid, Refusal, unauthorized } from '../errors.js';
import { keepAppleGrant } from './appleGrants.js';
import { configuredProviders } from './oauthProviders.js';
import { CLOCK_TOLERANCE_SECONDS, createVerifier } from './oauthTokens.js';
import { startSession } from './sessions.js';
import { insertUser } from './users.js';

const NAME_BY_ROLE = { student: 'Student', parent: 'Parent' };

/** A token signs in once. Its nonce is remembered for as long as it is valid. */
async function spendNonce(db, { nonce, exp }) {
  await db.deleteFrom('spentNonces').where('expiresAt', '<', now()).execute();
  const expiresAt = new Date((exp + CLOCK_TOLERANCE_SECONDS) * 1000);
  const spent = await db
    .insertInto('spentNonces')
    .values({ nonceHash: nonce, expiresAt: expiresAt.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nonceHash')
    .executeTakeFirst();
  if (!spent) throw unauthorized('That sign-in was already used. Try again.');
}

const findUser = (db, identity) =>
  db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where((where) => where.and(identity))
    .executeTakeFirst();

/** The account holds no email, so it can never be confused with one that does. */
async function createUser(db, identity, { role, name }) {
  if (!role) {
    const message = 'Say if you are a student or a parent.';
    throw new Refusal(422, 'role_needed', message, { name });
  }
  const user = await insertUser(db, {
    role,
    displayName: displayName.safeParse(name).data ?? NAME_BY_ROLE[role],
  });
  await db
    .insertInto('identities')
    .values({ ...identity, userId: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  // Two devices can sign up at once. Both get the account that came first.
  const owner = await findUser(db, identity);
  if (owner.id !== user.id) {
    await db.deleteFrom('users').where('id', '=', user.id).execute();
  }
  return owner;
}

export default async function oauthRoutes(app) {
  const verifiers = new Map(
    configuredProviders(app.config).map((provider) => [
      provider.id,
      createVerifier(provider),
    ])
  );

  app.post(
    '/auth/oauth',
    {
      config: { public: true },
      schema: {
        summary: 'Sign in or sign up with Apple or Google',
        body: providerSignIn,
      },
    },
    async ({ body }) => {
      const { provider, identityToken, nonce, role } = body;
      const verify = verifiers.get(provider);
      if (!verify) throw invalid('This server does not offer that sign-in.');
      const claims = await verify(identityToken, nonce);
      const identity = { provider, subject: String(claims.sub) };
      const name = body.displayName ?? claims.name;

      const session = await app.db.transaction().execute(async (db) => {
        await spendNonce(db, claims);
        const user =
          (await findUser(db, identity)) ??
          (await createUser(db, identity, { role, name }));
        return startSession(db, user);
      });
      if (provider === 'apple') await keepAppleGrant(app, claims, body);
      return session;
    }
  );
}
