import { z } from 'zod';
import { email, oneOf, text, uuid } from './fields.js';

const ROLES = ['student', 'parent'];
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const role = oneOf('The role', ROLES);
export const displayName = text('Your name', { min: 1, max: 60 });

const password = z
  .string({ error: 'Enter your password.' })
  .max(
    MAX_PASSWORD_LENGTH,
    `A password can be up to ${MAX_PASSWORD_LENGTH} characters.`
  );

const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters for your password.`
);

export const registration = z.object({
  email,
  password: newPassword,
  role,
  displayName,
});

export const passwordProof = z.object({
  password: password.min(1, 'Enter your password.'),
});

export const credentials = z.object({ email, ...passwordProof.shape });

export const passwordChange = passwordProof.extend({ newPassword });

export const standingQuestion = z.object({
  accountId: uuid,
  cursor: text('The cursor', { max: 200 }).optional(),
});

export const recovery = z.object({
  email,
  recoveryCode: text('The recovery code', { min: 1, max: 100 }),
  password: newPassword,
});

export const accountEdit = z.object({ displayName });

export const providerSignIn = z.object({
  provider: oneOf('The provider', ['apple', 'google']),
  identityToken: text('The identity token', { min: 1, max: 8192 }),
  nonce: text('The nonce', { min: 1, max: 256 }),
  // Apple's, with which the server can later revoke the grant.
  authorizationCode: text('The authorization code', { max: 1024 }).nullish(),
  redirectUri: text('The redirect address', { max: 1024 }).optional(),
  // Used only when the account is new.
  role: role.optional(),
  displayName: displayName.optional(),
});
