import { useQuery } from '@tanstack/react-query';
import { KEPT } from '@/constants/StoredKeys';
import { isActiveLink } from '@/core/family';
import { useCanEdit, useUser } from '@/hooks/account/useUser';
import { useKeptState } from '@/hooks/records/useKeptState';
import { workspace } from '@/stores/records';

const NONE = [];

function useServerList(name) {
  const { data, failureReason } = useQuery({
    queryKey: [name],
    queryFn: async ({ signal }) =>
      (await workspace().api.get(`/${name}`, { signal })).items,
    enabled: Boolean(useUser()),
  });
  return {
    items: data ?? NONE,
    isLoaded: Boolean(data),
    failure: failureReason?.message,
  };
}

/** The student's codes that still work, newest first. */
export const useInvites = () => useServerList('invites').items;

export function useLinks() {
  const { items, ...status } = useServerList('links');
  return {
    ...status,
    active: items.filter(isActiveLink),
    pending: items.filter((link) => !isActiveLink(link)),
  };
}

/** The link to the student whom a parent is looking at, if there is one. */
export function useChosenLink() {
  const { active } = useLinks();
  const [chosenId] = useKeptState(KEPT.chosenLink);
  if (useCanEdit()) return undefined;
  return active.find(({ id }) => id === chosenId) ?? active[0];
}
