import { QueryObserver } from '@tanstack/react-query';
import { KEPT } from '@/constants/StoredKeys';
import { isActiveLink } from '@/core/family';
import { queryClient } from '@/lib/family/queries';
import { workspace } from '@/stores/records';

/** The query for GET /links or GET /invites. */
export const serverList = (name) => ({
  queryKey: [name],
  queryFn: async ({ signal }) =>
    (await workspace().api.get(`/${name}`, { signal })).items,
});

/** Subscribing to it, as to a store, also fetches the links. */
export const linksStore = {
  subscribe: (listener) =>
    new QueryObserver(queryClient, serverList('links')).subscribe(listener),
};

/** Undefined until the server has answered. */
export const currentLinks = () => queryClient.getQueryData(['links']);

export const groupLinks = (links) => ({
  isLoaded: Boolean(links),
  active: links?.filter(isActiveLink) ?? [],
  pending: links?.filter((link) => !isActiveLink(link)) ?? [],
});

export const selectChosenLinkId = ({ kept }) => kept[KEPT.chosenLink];

export const linkOnScreen = (active, chosenId) =>
  active.find(({ id }) => id === chosenId) ?? active[0];

/** Whether the records hold all that there is for a parent to see. */
export const hasCaughtUp = (followed, { isLoaded, active }) =>
  followed.isLoaded || (isLoaded && active.length === 0);
