import { useQuery } from '@tanstack/react-query';
import { useCanEdit, useUser } from '@/hooks/account/useUser';
import {
  groupLinks,
  linkOnScreen,
  selectChosenLinkId,
  serverList,
} from '@/stores/family/links';
import { useRecords } from '@/stores/records';

const useServerList = (name) =>
  useQuery({ ...serverList(name), enabled: Boolean(useUser()) });

/** The student's codes that still work, newest first. */
export const useInvites = () => useServerList('invites').data ?? [];

/** `{active, pending, isLoaded, failure}` */
export function useLinks() {
  const { data, failureReason } = useServerList('links');
  return { ...groupLinks(data), failure: failureReason?.message };
}

/** The link to the student whom a parent is looking at, if there is one. */
export function useChosenLink() {
  const { active } = useLinks();
  const chosenId = useRecords(selectChosenLinkId);
  return useCanEdit() ? undefined : linkOnScreen(active, chosenId);
}
