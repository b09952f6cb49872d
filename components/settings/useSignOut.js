import { countOf } from '@/core/words';
import { useOutbox } from '@/hooks/records/useOutbox';
import { signOut } from '@/stores/account/account';
import { askToConfirm } from '@/stores/ui/messages';

/** Signs out, after a warning if anything has not reached the server. */
export function useSignOut() {
  const unsent = Object.values(useOutbox()).flat().length;

  return async () => {
    const agreed =
      unsent === 0 ||
      (await askToConfirm({
        title: `${countOf(unsent, 'item')} not uploaded yet`,
        message:
          'They stay on this device, and upload when you next sign in here with this account.',
        confirmLabel: 'Sign out anyway',
      }));
    if (agreed) await signOut();
  };
}
