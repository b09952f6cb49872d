import {
  useAnnounceLinks,
  useFollowChosenStudent,
  useRememberJoinedVisit,
} from '@/hooks/useFollowing';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useCanEdit } from '@/hooks/useUser';

function Following() {
  useFollowChosenStudent();
  useRememberJoinedVisit();
  useAnnounceLinks();
  return null;
}

/** Draws nothing. It keeps every signed-in screen in step with the family. */
export default function FamilyConnection() {
  useLiveUpdates();
  return useCanEdit() ? null : <Following />;
}
