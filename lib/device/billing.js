import { hasPremium } from '@/core/limits';
import { PURCHASE, purchasePremium } from '@/lib/sync/operations/allowance';

/**
 * The local Billing, which takes no payment. A store's own billing would give
 * the same three calls. Each resolves to `{premium, premiumUntil}`.
 */
export function createBilling({ api, outbox, replica, clock }, account) {
  const isPurchaseUnsent = () =>
    replica
      .items()
      .some(
        ({ subject, status }) => subject === PURCHASE && status === 'pending'
      );

  async function getStatus() {
    const user = account.read();
    const premium = hasPremium(user, clock.now());
    return { premium, premiumUntil: user.premiumUntil };
  }

  /** Takes the server's word, unless a purchase has yet to reach it. */
  async function adopt({ premium, premiumUntil }) {
    const status = isPurchaseUnsent()
      ? { premium: true, premiumUntil: null }
      : { premium, premiumUntil };
    await account.update(status);
    if (status.premium) await outbox.releaseHeld();
    return status;
  }

  return {
    getStatus,
    isPurchaseUnsent,
    adopt,
    /** Works offline: it goes up ahead of whatever needs it. */
    async purchase() {
      await outbox.write(purchasePremium);
      return adopt({ premium: true, premiumUntil: null });
    },
    restore: async () => adopt(await api.post('/billing/restore')),
  };
}
