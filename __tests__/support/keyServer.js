import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';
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
    /** The subjects whose grants have been revoked at Apple. */
    revoked: [],
  };
  const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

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

  /** Apple's /token and /revoke. A code is its subject, and so is its refresh token. */
  async function answerAsApple(endpoint, form) {
    await jwtVerify(form.get('client_secret'), teamKey.publicKey, {
      issuer: 'TEAM',
      subject: form.get('client_id'),
      audience: CLAIMS.apple.iss,
      requiredClaims: ['iat', 'exp'],
    });
    if (provider.isDown) throw new Error('Down');
    if (endpoint === '/auth/revoke') {
      provider.revoked.push(form.get('token'));
      return '';
    }
    const sub = form.get('code');
    const identityToken = await sign('apple', { sub });
    return JSON.stringify({ id_token: identityToken, refresh_token: sub });
  }

  const http = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    if (pathname === '/authorize') {
      const location = await authorize(Object.fromEntries(searchParams));
      response.writeHead(302, { location }).end();
    } else if (request.method === 'POST') {
      const form = new URLSearchParams(await text(request));
      await answerAsApple(pathname, form).then(
        (body) => response.end(body),
        () => response.writeHead(400).end('{"error":"invalid_client"}')
      );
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
      APPLE_AUTH_URL: `${url}/auth`,
      APPLE_WEB_CLIENT_ID: 'apple-web',
      GOOGLE_KEYS_URL: `${url}/keys`,
      GOOGLE_WEB_CLIENT_ID: 'google-web',
      GOOGLE_IOS_CLIENT_ID: 'google-ios',
    },
    appleKey: {
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: teamKey.privateKey.export({
        type: 'pkcs8',
        format: 'pem',
      }),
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
