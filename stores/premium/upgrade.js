import { create } from 'zustand';

/** `offer` is `{limit}` while the upgrade sheet is wanted. */
export const useUpgrade = create(() => ({ offer: null }));

/** Opens the upgrade sheet, naming the limit that was met, if one was. */
export const offerUpgrade = (limit) =>
  useUpgrade.setState({ offer: { limit } });

export const closeUpgrade = () => useUpgrade.setState({ offer: null });
