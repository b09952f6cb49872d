// An email account's password and recovery code: making, checking and replacing them.
import { canonicalCode } from '../../core/schemas/fields.js';
import { notPossible, Refusal, unauthorized } from '../errors.js';
import { writeAccount } from '../records/writeAccount.js';
import {
  digest,
  hashPassword,
  newRecoveryCode,
  passwordMatches,
} from './secrets.js';
import { endOtherSessions, startSession } from './sessions.js';
import { forgetGuesses } from './throttles.js';
import { findUserByEmail, insertUser } from './users.js';

const recoveryDigest = (code) => digest(canonicalCode(code));

function newRecovery() {
  const recoveryCode = newRecoveryCode();
  return { recoveryCode, recoveryHash: recoveryDigest(recoveryCode) };
}

async function replaceSecrets(db, user, hashes) {
  await db.updateTable('users').set(hashes).where('id', '=', user.id).execute();
  await forgetGuesses(db, user);
}

export function requirePassword(user) {
  if (user.passwordHash) return;
  throw notPossible(
    'This account signs in with Apple or Google, so it has no password or recovery code.',
    'no_password'
  );
}

/** Runs `work(db)` under the user's lock, unless the password is wrong or has just changed. */
async function withPassword(services, { user, password, refusal }, work) {
  if (!(await passwordMatches(user?.passwordHash, password))) throw refusal;
  return writeAccount(services, user.id, ({ db, owner }) => {
    if (owner.passwordHash !== user.passwordHash) throw refusal;
    return work(db);
  });
}

// Not a 401, which tells the app that its token is dead.
const notTheirPassword = () =>
  new Refusal(403, 'wrong_password', 'That isn’t your current password.');

export async function register({ db }, { password, ...profile }) {
  const { recoveryCode, recoveryHash } = newRecovery();
  const passwordHash = await hashPassword(password);
  const user = await insertUser(db, { ...profile, passwordHash, recoveryHash });
  if (!user) {
    throw notPossible(
      'This email already has an account. Sign in instead.',
      'email_taken'
    );
  }
  await forgetGuesses(db, user);
  return { ...(await startSession(db, user)), recoveryCode };
}

export async function logIn(services, { email, password }) {
  const user = await findUserByEmail(services.db, email);
  const refusal = unauthorized('That email and password don’t match.');
  return withPassword(services, { user, password, refusal }, (db) =>
    startSession(db, user)
  );
}

export async function recover(services, { email, password, ...typed }) {
  const { recoveryCode, recoveryHash } = newRecovery();
  const passwordHash = await hashPassword(password);
  const user = await findUserByEmail(services.db, email);
  const mismatch = unauthorized(
    'That email and recovery code don’t match. A code works once: if you have just used it, sign in with your new password.'
  );
  if (!user) throw mismatch;

  return writeAccount(services, user.id, async ({ db, owner }) => {
    if (owner.recoveryHash !== recoveryDigest(typed.recoveryCode))
      throw mismatch;
    await replaceSecrets(db, owner, { passwordHash, recoveryHash });
    await endOtherSessions(db, owner);
    return { ...(await startSession(db, owner)), recoveryCode };
  });
}

export async function changePassword(services, user, body) {
  const passwordHash = await hashPassword(body.newPassword);
  const proof = { user, password: body.password, refusal: notTheirPassword() };
  return withPassword(services, proof, async (db) => {
    await replaceSecrets(db, user, { passwordHash });
    return { signedOut: await endOtherSessions(db, user) };
  });
}

/** The code before it stops working. */
export async function issueRecoveryCode(db, user) {
  const { recoveryCode, recoveryHash } = newRecovery();
  await replaceSecrets(db, user, { recoveryHash });
  return { recoveryCode };
}

export const renewRecoveryCode = (services, user, { password }) =>
  withPassword(
    services,
    { user, password, refusal: notTheirPassword() },
    (db) => issueRecoveryCode(db, user)
  );
