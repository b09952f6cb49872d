import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { digest } from '../../server/auth/secrets.js';

const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'apple-web' },
  google: { iss: 'https://accounts.google.com', aud: 'google-web' },
};

export async function newSigningKey(kid = randomUUID()) {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return { kid, privateKey, jwk: { ...(await exportJWK(publicKey)), kid } };
}

/**
 * Stands in for Apple and Google on loopback. It publishes `keys`, signs identity
 * tokens, and at /authorize sends a browser straight back as `visitor`.
 */
export async function startKeyServer() {
  const provider = {
    keys: [await newSigningKey()],
    isDown: false,
    visitor: {},
  };

  const sign = (id, claims, { kid, privateKey } = provider.keys.at(-1)) =>
    new SignJWT({
      ...CLAIMS[id],
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey);

  async function authorize(query) {
    const { client_id: aud, redirect_uri: back, nonce, state } = query;
    const { error, ...claims } = provider.visitor;
    const token = await sign(aud.split('-')[0], { aud, nonce, ...claims });
    const reply = error ? { error, state } : { id_token: token, state };
    return `${back}#${new URLSearchParams(reply)}`;
  }

  const http = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    if (pathname === '/authorize') {
      const location = await authorize(Object.fromEntries(searchParams));
      response.writeHead(302, { location }).end();
    } else {
      const keys = provider.keys.map(({ jwk }) => jwk);
      response
        .writeHead(provider.isDown ? 503 : 200)
        .end(JSON.stringify({ keys }));
    }
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;

  return Object.assign(provider, {
    url,
    settings: {
      APPLE_KEYS_URL: `${url}/keys`,
      APPLE_WEB_CLIENT_ID: 'apple-web',
      GOOGLE_KEYS_URL: `${url}/keys`,
      GOOGLE_WEB_CLIENT_ID: 'google-web',
      GOOGLE_IOS_CLIENT_ID: 'google-ios',
    },
    /** A body for POST /auth/oauth. */
    async signIn(id, claims, key) {
      const nonce = randomUUID();
      const all = { sub: randomUUID(), nonce: digest(nonce), ...claims };
      const identityToken = await sign(id, all, key);
      return { provider: id, identityToken, nonce, role: 'student' };
    },
    stop() {
      http.close();
      http.closeAllConnections();
    },
  });
}
