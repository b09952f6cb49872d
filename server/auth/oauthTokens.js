import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { Refusal, unauthorized } from '../errors.js';
import { digest } from './secrets.js';

export const CLOCK_TOLERANCE_SECONDS = 30;

/** Returns a function from an identity token and its nonce to the token's claims. */
export function createVerifier({ name, issuers, keysUrl, clientIds }) {
  // Fetched when first needed, and again when a token names a key that is new.
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const rejected = () =>
    unauthorized(`${name} did not confirm this sign-in. Try again.`);

  const findKey = (header, token) =>
    keys(header, token).catch((error) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      const message = `Can’t reach ${name} to check this sign-in. Try again in a moment.`;
      throw new Refusal(503, 'provider_unreachable', message);
    });

  return async function verify(identityToken, nonce) {
    const { payload } = await jwtVerify(identityToken, findKey, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: Object.values(clientIds).filter(Boolean),
      requiredClaims: ['sub', 'exp', 'nonce'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error) => {
      throw error instanceof errors.JOSEError ? rejected() : error;
    });
    // The token holds only the nonce's hash, so a stolen token is not enough.
    if (payload.nonce !== digest(nonce) || !payload.sub) throw rejected();
    return payload;
  };
}
