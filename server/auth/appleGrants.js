// Apple asks an app to revoke its grant when an account is deleted (TN3194).
// That takes a refresh token, which is had only for a sign-in's one-time code.
import { decodeJwt, SignJWT } from 'jose';

const TIMEOUT_MS = 5000;

const clientSecret = (config, clientId) =>
  new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
    .setIssuer(config.APPLE_TEAM_ID)
    .setSubject(clientId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(config.APPLE_PRIVATE_KEY);

/** Resolves to Apple's reply, or having logged why, to null. */
async function askApple({ config, log }, endpoint, clientId, fields) {
  try {
    const response = await fetch(`${config.APPLE_AUTH_URL}/${endpoint}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await clientSecret(config, clientId),
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    const body = text ? JSON.parse(text) : {};
    if (response.ok) return body;
    throw new Error(body.error ?? `status ${response.status}`);
  } catch ({ message }) {
    log.warn({ endpoint, reason: message }, 'a call to Apple failed');
    return null;
  }
}

/** Trades a sign-in's code for the token that can revoke it. Apple's failure stops no sign-in. */
export async function keepAppleGrant(app, claims, signIn) {
  const { authorizationCode: code, redirectUri } = signIn;
  if (!code || !app.config.APPLE_PRIVATE_KEY) return;
  const tokens = await askApple(app, 'token', claims.aud, {
    grant_type: 'authorization_code',
    code,
    ...(redirectUri && { redirect_uri: redirectUri }),
  });
  if (!tokens) return;
  // Filed under whom Apple says that the code was for.
  const subject = decodeJwt(tokens.id_token).sub;
  await app.db
    .updateTable('identities')
    .set({ clientId: claims.aud, refreshToken: tokens.refresh_token })
    .where((where) => where.and({ provider: 'apple', subject }))
    .execute();
}

/** Resolves to false if Apple is left with a grant, which only the user can then remove. */
export async function revokeAppleGrant(app, userId) {
  const grant = await app.db
    .selectFrom('identities')
    .select(['clientId', 'refreshToken'])
    .where((where) => where.and({ provider: 'apple', userId }))
    .executeTakeFirst();
  if (!grant) return true;
  if (!grant.refreshToken || !app.config.APPLE_PRIVATE_KEY) return false;
  const reply = await askApple(app, 'revoke', grant.clientId, {
    token: grant.refreshToken,
    token_type_hint: 'refresh_token',
  });
  return reply !== null;
}
