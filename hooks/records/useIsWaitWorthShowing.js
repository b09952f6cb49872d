import { useHasLasted } from '@/hooks/screen/useHasLasted';
import { useConnection } from '@/stores/connection';

const QUICK_UPLOAD_MS = 1500;

/** False for an upload that is over quickly, whose mark would only blink. */
export function useIsWaitWorthShowing(isPending) {
  const isOffline = useConnection((state) => !state.isOnline);
  const isSlow = useHasLasted(isPending, QUICK_UPLOAD_MS);
  return isPending && (isOffline || isSlow);
}
