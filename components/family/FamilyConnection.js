import { useCanEdit } from '@/hooks/account/useUser';
import {
  useAnnounceLinks,
  useFollowChosenStudent,
  useRememberJoinedVisit,
} from '@/hooks/family/useFollowing';
import { useLiveUpdates } from './useLiveUpdates';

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
