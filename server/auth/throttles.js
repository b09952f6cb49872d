import { clearThrottles, throttle } from '../throttle.js';

const windowMs = 15 * 60 * 1000;
const WRONG_GUESSES_AT_ACCOUNT = 10;
const WRONG_GUESSES_FROM_ADDRESS = 50;
const SIGN_UPS_FROM_ADDRESS = 100;

// Each is counted apart, so that wrong passwords never block the recovery code,
// and a stranger's never block someone who is signed in.
const SECRETS = ['password', 'recoveryCode', 'confirmation'];
const keyOf = (secret, email) => `${secret} of ${email}`;

const isWrongGuess = ({ statusCode }) => [401, 403].includes(statusCode);

const lastByAddress = new Map();

/** A guess counts until it proves right, so a class signing in at once takes turns. */
function inTurn(ip, work) {
  const result = (lastByAddress.get(ip) ?? Promise.resolve()).then(work);
  const turn = result
    .catch(() => {})
    .then(() => lastByAddress.get(ip) === turn && lastByAddress.delete(ip));
  lastByAddress.set(ip, turn);
  return result;
}

/** Runs a guess at one of an account's SECRETS. Only wrong guesses count. */
export const throttledGuess = ({ server, ip }, { secret, email }, guess) =>
  inTurn(ip, async () => {
    const limits = {
      [`guess from ${ip}`]: WRONG_GUESSES_FROM_ADDRESS,
      [keyOf(secret, email)]: WRONG_GUESSES_AT_ACCOUNT,
    };
    let takeBacks = [];
    try {
      for (const [key, limit] of Object.entries(limits)) {
        takeBacks.push(await throttle(server, { key, limit, windowMs }));
      }
      return await guess();
    } catch (error) {
      if (isWrongGuess(error)) takeBacks = [];
      throw error;
    } finally {
      for (const takeBack of takeBacks) await takeBack();
    }
  });

/** Guesses at secrets that have been replaced must not lock out the new ones. */
export const forgetGuesses = (db, { email }) =>
  clearThrottles(
    db,
    SECRETS.map((secret) => keyOf(secret, email))
  );

export const throttleSignUp = ({ server, ip }) =>
  throttle(server, {
    key: `sign-up from ${ip}`,
    limit: SIGN_UPS_FROM_ADDRESS,
    windowMs,
  });
