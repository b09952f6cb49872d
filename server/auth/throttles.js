import { throttle } from '../throttle.js';

const windowMs = 15 * 60 * 1000;
const WRONG_GUESSES_AT_ACCOUNT = 10;
const WRONG_GUESSES_FROM_ADDRESS = 50;
const SIGN_UPS_FROM_ADDRESS = 100;

/** Runs a guess at the secret of `body.email`. Only wrong guesses count. */
export async function throttledGuess(request, guess) {
  const { server, ip, body, routeOptions } = request;
  const count = (key, limit) => throttle(server, { key, limit, windowMs });
  const takeBacks = [
    await count(`guess from ${ip}`, WRONG_GUESSES_FROM_ADDRESS),
    // By route, so that wrong passwords never block the recovery code.
    await count(`${routeOptions.url} ${body.email}`, WRONG_GUESSES_AT_ACCOUNT),
  ];
  const session = await guess();
  for (const takeBack of takeBacks) await takeBack();
  return session;
}

export const throttleSignUp = ({ server, ip }) =>
  throttle(server, {
    key: `sign-up from ${ip}`,
    limit: SIGN_UPS_FROM_ADDRESS,
    windowMs,
  });
