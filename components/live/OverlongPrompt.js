import { router, usePathname } from 'expo-router';
import { isOverlong, mayAskAgain } from '@/core/visits/states';
import { MINUTE_MS } from '@/core/visits/times';
import { useKeptState } from '@/hooks/useKeptState';
import { useLiveVisit } from '@/hooks/useLiveVisit';
import { useNow } from '@/hooks/useNow';
import { useCanEdit } from '@/hooks/useUser';
import { endVisit } from '@/stores/visitActions';
import LateEndSheet from './LateEndSheet';
import { LATE_END_PUT_OFF } from './finishVisit';

function Prompt({ visit }) {
  const now = useNow(MINUTE_MS);
  const isOnItsScreen = usePathname() === `/visit/${visit.id}`;
  const [putOffAt, setPutOffAt] = useKeptState(LATE_END_PUT_OFF, 0);
  if (!isOverlong(visit, now) || !mayAskAgain(putOffAt, now)) return null;

  async function end(endedAt) {
    if (!(await endVisit(visit, endedAt))) return;
    const open = isOnItsScreen ? router.replace : router.push;
    open(`/reflect/${visit.id}`);
  }

  return (
    <LateEndSheet
      visit={visit}
      now={now}
      onEnd={end}
      onClose={() => setPutOffAt(now)}
    />
  );
}

/** On any screen, asks the student about a visit that has run for over 12 hours. */
export default function OverlongPrompt() {
  const visit = useLiveVisit();
  const canEdit = useCanEdit();
  return visit && canEdit ? <Prompt key={visit.id} visit={visit} /> : null;
}
