import { useEffect, useState } from 'react';
import { ApiError } from '@/lib/api/ApiError';
import {
  askProvider,
  takeReturnedAnswer,
} from '@/lib/device/signIn/providerSignIn';
import { signInThrough } from '@/stores/account/account';

const UNFINISHED = 'That sign-in didn’t finish. Try again, or use your email.';

const post = ({ name, ...answer }, profile) =>
  signInThrough('/auth/oauth', { ...answer, ...profile });

/** Signs in with what a provider answers, and resolves to what is then to be shown. */
async function signInWith(answering) {
  let answer;
  try {
    answer = await answering;
    if (answer) await post(answer);
    return {};
  } catch (error) {
    if (error.code === 'role_needed') {
      return { newcomer: { ...answer, name: answer.name || error.body.name } };
    }
    return { failure: error instanceof ApiError ? error.message : UNFINISHED };
  }
}

/** `newcomer` is someone whom a provider has confirmed, but who has no account yet. */
export function useProviderSignIn() {
  const [{ busyId, failure, newcomer }, setState] = useState({});

  useEffect(() => {
    signInWith(takeReturnedAnswer()).then(setState);
  }, []);

  async function start(provider) {
    if (busyId) return;
    setState({ busyId: provider.id });
    setState(await signInWith(askProvider(provider)));
  }

  return {
    busyId,
    failure,
    newcomer,
    start,
    createAccount: (profile) => post(newcomer, profile),
    cancel: () => setState({}),
  };
}
