import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// No 0, O, 1, I or L, which are misread when copied by hand.
const READABLE = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newToken = () => randomBytes(32).toString('base64url');

export const readableCode = (length) =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');

export const newRecoveryCode = () => readableCode(20).match(/.{4}/g).join('-');

/** For random secrets, which are too long to guess and so need no slow hash. */
export const digest = (secret) =>
  createHash('sha256').update(secret).digest('hex');

// Keyboards differ in how they compose accents.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoyHash;

/** Takes as long without an account as with one, so timing reveals nothing. */
export async function passwordMatches(passwordHash, password) {
  decoyHash ??= hashPassword(newToken());
  return verify(passwordHash ?? (await decoyHash), password.normalize('NFKC'));
}
