import {
  credentials,
  passwordChange,
  passwordProof,
  recovery,
  registration,
} from '../../core/schemas/accounts.js';
import {
  changePassword,
  logIn,
  recover,
  register,
  renewRecoveryCode,
  requirePassword,
} from './credentials.js';
import { endOtherSessions } from './sessions.js';
import { throttledGuess, throttleSignUp } from './throttles.js';

const signInRoute = (summary, body) => ({
  config: { public: true },
  schema: { summary, body },
});

export default async function authRoutes(app) {
  const { db } = app;

  const signInWith = (secret, signIn) => (request) =>
    throttledGuess(request, { secret, email: request.body.email }, () =>
      signIn(app, request.body)
    );

  const askingPassword = (change) => (request) => {
    const { user, body } = request;
    requirePassword(user);
    const guessed = { secret: 'confirmation', email: user.email };
    return throttledGuess(request, guessed, () => change(app, user, body));
  };

  app.post(
    '/auth/register',
    signInRoute('Create an account', registration),
    async (request, reply) => {
      await throttleSignUp(request);
      reply.code(201);
      return register(app, request.body);
    }
  );

  app.post(
    '/auth/login',
    signInRoute('Sign in with email and password', credentials),
    signInWith('password', logIn)
  );

  app.post(
    '/auth/recover',
    signInRoute('Set a new password, and sign out everywhere else', recovery),
    signInWith('recoveryCode', recover)
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change the password, and sign out everywhere else',
        body: passwordChange,
      },
    },
    askingPassword(changePassword)
  );

  app.post(
    '/auth/recovery-code',
    { schema: { summary: 'Replace the recovery code', body: passwordProof } },
    askingPassword(renewRecoveryCode)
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

  app.post(
    '/auth/logout-others',
    { schema: { summary: 'Revoke every token of the caller but this one' } },
    async ({ user }) => {
      const signedOut = await endOtherSessions(db, user);
      app.events.publish(user.id);
      return { signedOut };
    }
  );
}
