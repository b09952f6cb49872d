import { SECRETS } from '@/constants/StoredKeys';
import { createApi } from '@/lib/api/createApi';
import { SERVER_URL } from '@/lib/api/serverUrl';
import { readSecret, writeSecret } from '@/lib/device/storage/secrets';
import { inTurns } from '@/lib/inTurns';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import { onReconnect, useConnection } from '@/stores/connection';

// A token lasts for months, so each stays with the secrets until the server has revoked it.
const waitingTokens = async () =>
  (await readSecret(SECRETS.tokensToRevoke))?.split(' ') ?? [];

const inTurn = inTurns();
const changeWaiting = (change) =>
  inTurn(async () =>
    writeSecret(SECRETS.tokensToRevoke, change(await waitingTokens()).join(' '))
  );

const revoking = createRetryLoop(async () => {
  if (!useConnection.getState().isOnline) return;
  for (const token of await waitingTokens()) {
    await createApi({ baseUrl: SERVER_URL, token })
      .post('/auth/logout')
      .catch((error) => {
        if (error.status !== 401) throw error;
      });
    await changeWaiting((tokens) => tokens.filter((other) => other !== token));
  }
});

/** Has the server revoke a token as soon as it can be reached. Waits on no network. */
export async function revoke(token) {
  await changeWaiting((tokens) => [...tokens, token]);
  revoking.run();
}

/** Revokes what an earlier launch could not. Runs until the function that it returns is called. */
export function watchRevocations() {
  revoking.run();
  return onReconnect(revoking.run);
}
