import {
  credentials,
  recovery,
  registration,
} from '../../core/schemas/accounts.js';
import { canonicalCode } from '../../core/schemas/fields.js';
import { notPossible, unauthorized } from '../errors.js';
import { writeAccount } from '../records/writeAccount.js';
import {
  digest,
  hashPassword,
  newRecoveryCode,
  passwordMatches,
} from './secrets.js';
import { startSession } from './sessions.js';
import { findUserByEmail, insertUser } from './users.js';

const recoveryDigest = (code) => digest(canonicalCode(code));

async function newSecrets(password) {
  const recoveryCode = newRecoveryCode();
  const hashes = {
    passwordHash: await hashPassword(password),
    recoveryHash: recoveryDigest(recoveryCode),
  };
  return { recoveryCode, hashes };
}

export default async function authRoutes(app) {
  const { db } = app;
  const signInRoute = (summary, body) => ({
    config: { public: true },
    schema: { summary, body },
  });

  app.post(
    '/auth/register',
    signInRoute('Create an account', registration),
    async ({ body: { password, ...profile } }, reply) => {
      const { recoveryCode, hashes } = await newSecrets(password);
      const user = await insertUser(db, { ...profile, ...hashes });
      if (!user) {
        throw notPossible(
          'This email already has an account. Sign in instead.',
          'email_taken'
        );
      }
      reply.code(201);
      return { ...(await startSession(db, user)), recoveryCode };
    }
  );

  app.post(
    '/auth/login',
    signInRoute('Sign in with email and password', credentials),
    async ({ body }) => {
      const user = await findUserByEmail(db, body.email);
      if (!(await passwordMatches(user?.passwordHash, body.password))) {
        throw unauthorized('That email and password don’t match.');
      }
      return startSession(db, user);
    }
  );

  app.post(
    '/auth/recover',
    signInRoute('Set a new password, and sign out everywhere else', recovery),
    async ({ body }) => {
      const { recoveryCode, hashes } = await newSecrets(body.password);
      const user = await findUserByEmail(db, body.email);
      const mismatch = unauthorized(
        'That email and recovery code don’t match.'
      );
      if (!user) throw mismatch;

      return writeAccount(app, user.id, async ({ db: locked, owner }) => {
        if (owner.recoveryHash !== recoveryDigest(body.recoveryCode)) {
          throw mismatch;
        }
        await locked
          .updateTable('users')
          .set(hashes)
          .where('id', '=', user.id)
          .execute();
        await locked
          .deleteFrom('sessions')
          .where('userId', '=', user.id)
          .execute();
        return { ...(await startSession(locked, owner)), recoveryCode };
      });
    }
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'Revoke this token' } },
    async ({ user }, reply) => {
      await db
        .deleteFrom('sessions')
        .where('tokenHash', '=', user.tokenHash)
        .execute();
      app.events.publish(user.id);
      return reply.code(204).send();
    }
  );
}
