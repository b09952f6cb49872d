import { create } from 'zustand';

/** The layers open over the app on a phone, lowest first. */
export const useOverlays = create(() => ({ ids: [] }));

/** Returns the way to say that it has closed. */
export function noteOverlayOpen(id) {
  useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () =>
    useOverlays.setState(({ ids }) => ({
      ids: ids.filter((other) => other !== id),
    }));
}
