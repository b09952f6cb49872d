import { now } from '../clock.js';
import { prepared } from '../db/prepared.js';
import { unauthorized } from '../errors.js';
import { digest, newToken } from './secrets.js';
import { describeUser } from './users.js';

/** The reply to any way of signing in. */
export async function startSession(db, user) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId: user.id, createdAt: now() })
    .execute();
  return { token, user: describeUser(user) };
}

const usersBySession = prepared((db, { tokenHash }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.tokenHash')
    .where('sessions.tokenHash', '=', tokenHash)
);

export async function findUserByToken(db, token) {
  const [user] = await usersBySession(db, { tokenHash: digest(token) });
  return user;
}

/** A route needs a token unless its config says `public: true`. */
export async function authenticate(request) {
  if (request.is404 || request.routeOptions.config.public) return;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  request.user = token && (await findUserByToken(request.server.db, token));
  if (!request.user) throw unauthorized('Sign in to continue.');
}
