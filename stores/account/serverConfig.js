import { publicApi } from '@/lib/api/publicApi';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import { onReconnect, useConnection } from '@/stores/connection';
import { setPreference, usePreferences } from '@/stores/preferences';

const UNKNOWN = { billing: null, providers: [], demo: null };

/** The last reply to GET /config, which is kept so that it is known offline. */
export const useServerConfig = () =>
  usePreferences((state) => state.serverConfig ?? UNKNOWN);

/** Runs until the function that it returns is called. */
export function watchServerConfig() {
  const refresh = createRetryLoop(async () => {
    if (!useConnection.getState().isOnline) return;
    await setPreference('serverConfig', await publicApi.get('/config'));
  });
  const stopListening = onReconnect(refresh.run);
  refresh.run();
  return () => {
    stopListening();
    refresh.stop();
  };
}
