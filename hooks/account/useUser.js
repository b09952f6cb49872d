import { useAccount } from '@/stores/account/account';

export const useUser = () => useAccount((state) => state.user);

/** A parent sees a student's records, and never a control that changes them. */
export const useCanEdit = () =>
  useAccount((state) => state.user?.role === 'student');
