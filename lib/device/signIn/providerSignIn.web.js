// The whole page goes to the provider and back. That needs no popup, and no
// script of theirs. The token returns in the fragment, which no server sees.
import { PROVIDER_ATTEMPT } from '@/constants/StoredKeys';
import { newId } from '@/lib/device/newId';
import { providerReply as reply } from './providerReply';
import { newNonce } from './signInNonce';

const DECLINED = ['access_denied', 'user_cancelled_authorize'];

const returnAddress = () => `${location.origin}/app/sign-in`;

const ASKED_OF = {
  // Apple answers in the fragment only if it is asked for no scope.
  apple: { response_type: 'code id_token', response_mode: 'fragment' },
  google: {
    response_type: 'id_token',
    scope: 'openid profile',
    prompt: 'select_account',
  },
};

export async function askProvider({ id, clientIds, authorizationUrl }) {
  const { nonce, hash } = await newNonce();
  const state = newId();
  sessionStorage.setItem(
    PROVIDER_ATTEMPT,
    JSON.stringify({ provider: id, nonce, state })
  );
  const query = new URLSearchParams({
    ...ASKED_OF[id],
    client_id: clientIds.web,
    redirect_uri: returnAddress(),
    nonce: hash,
    state,
  });
  // Apple reads a plus sign as itself, not as a space.
  location.assign(
    `${authorizationUrl}?${String(query).replaceAll('+', '%20')}`
  );
  return null;
}

export async function takeReturnedAnswer() {
  const attempt = JSON.parse(sessionStorage.getItem(PROVIDER_ATTEMPT));
  if (!attempt || reply.get('state') !== attempt.state) return null;
  sessionStorage.removeItem(PROVIDER_ATTEMPT);

  if (DECLINED.includes(reply.get('error'))) return null;
  if (!reply.has('id_token')) throw new Error(reply.get('error'));
  const { provider, nonce } = attempt;
  return {
    provider,
    nonce,
    identityToken: reply.get('id_token'),
    authorizationCode: reply.get('code'),
    redirectUri: returnAddress(),
  };
}
