import { useLaunch } from '@/stores/launch';

export const useIsSettled = () => useLaunch((state) => state.isSettled);
