import { router, usePathname } from 'expo-router';
import { KEPT } from '@/constants/StoredKeys';
import { isOverlong, mayAskAgain } from '@/core/visits/lateEnd';
import { MINUTE_MS } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import { useNow } from '@/hooks/screen/useNow';
import { endVisit } from '@/stores/actions/visits';
import LateEndSheet from './LateEndSheet';

function Prompt({ visit }) {
  const now = useNow(MINUTE_MS);
  const isOnItsScreen = usePathname() === `/visit/${visit.id}`;
  const [putOffAt, setPutOffAt] = useKeptState(KEPT.lateEndPutOff, 0);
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
