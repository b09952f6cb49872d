import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { newNonce } from './signInNonce';

async function askApple(provider, nonce) {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME],
    });
    // Apple gives the name only once, and never inside the token.
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean);
    return { identityToken, authorizationCode, name: name.join(' ') };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Google gives an installed app a code, which it trades for the token with PKCE. */
async function askGoogle({ clientIds, authorizationUrl, tokenUrl }, nonce) {
  const { ios, android } = Constants.expoConfig;
  const appId = Platform.OS === 'ios' ? ios.bundleIdentifier : android.package;
  const client = {
    clientId: clientIds[Platform.OS],
    redirectUri: `${appId}:/oauthredirect`,
  };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const { type, error, params } = await request.promptAsync({
    authorizationEndpoint: authorizationUrl,
  });
  if (type === 'error' && error.code !== 'access_denied') throw error;
  if (type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: params.code,
      extraParams: { code_verifier: request.codeVerifier },
    },
    { tokenEndpoint: tokenUrl }
  );
  return { identityToken: idToken };
}

const ASK = { apple: askApple, google: askGoogle };

/**
 * Takes a provider from GET /config. Resolves to `{provider, identityToken,
 * nonce, name?, authorizationCode?}`, or to null if the user backs out.
 */
export async function askProvider(provider) {
  const { nonce, hash } = await newNonce();
  const answer = await ASK[provider.id](provider, hash);
  return answer && { ...answer, provider: provider.id, nonce };
}

/** Only a browser leaves the app to ask, and so has an answer to come back with. */
export const takeReturnedAnswer = async () => null;
