import { hasPremium } from '@/core/limits';
import { createBilling } from '@/lib/device/billing';
import { updateUser, useAccount } from '@/stores/account/account';
import { currentTime, workspace } from '@/stores/records';

export const selectIsPremium = ({ user }) =>
  Boolean(user) && hasPremium(user, currentTime());

/** The signed-in account's Billing: `getStatus`, `purchase` and `restore`. */
export function billing() {
  const opened = workspace();
  return createBilling(opened, {
    read: () => useAccount.getState().user,
    // A reply can arrive after someone else has signed in.
    update: (status) => workspace() === opened && updateUser(status),
  });
}
