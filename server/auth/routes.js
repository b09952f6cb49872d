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
import { throttledGuess, throttleSignUp } from './throttles.js';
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

async function register(db, { password, ...profile }) {
  const { recoveryCode, hashes } = await newSecrets(password);
  const user = await insertUser(db, { ...profile, ...hashes });
  if (!user) {
    throw notPossible(
      'This email already has an account. Sign in instead.',
      'email_taken'
    );
  }
  return { ...(await startSession(db, user)), recoveryCode };
}

async function logIn(db, { email, password }) {
  const user = await findUserByEmail(db, email);
  if (!(await passwordMatches(user?.passwordHash, password))) {
    throw unauthorized('That email and password don’t match.');
  }
  return startSession(db, user);
}

async function recover(app, { email, password, recoveryCode: typed }) {
  const { recoveryCode, hashes } = await newSecrets(password);
  const user = await findUserByEmail(app.db, email);
  const mismatch = unauthorized('That email and recovery code don’t match.');
  if (!user) throw mismatch;

  return writeAccount(app, user.id, async ({ db, owner }) => {
    if (owner.recoveryHash !== recoveryDigest(typed)) throw mismatch;
    await db
      .updateTable('users')
      .set(hashes)
      .where('id', '=', user.id)
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
    return { ...(await startSession(db, owner)), recoveryCode };
  });
}

const signInRoute = (summary, body) => ({
  config: { public: true },
  schema: { summary, body },
});

export default async function authRoutes(app) {
  const { db } = app;

  app.post(
    '/auth/register',
    signInRoute('Create an account', registration),
    async (request, reply) => {
      await throttleSignUp(request);
      reply.code(201);
      return register(db, request.body);
    }
  );

  app.post(
    '/auth/login',
    signInRoute('Sign in with email and password', credentials),
    (request) => throttledGuess(request, () => logIn(db, request.body))
  );

  app.post(
    '/auth/recover',
    signInRoute('Set a new password, and sign out everywhere else', recovery),
    (request) => throttledGuess(request, () => recover(app, request.body))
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
