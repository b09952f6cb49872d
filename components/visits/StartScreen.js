import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { goBack } from '@/components/frame/goBack';
import NotFoundScreen from '@/components/frame/NotFoundScreen';
import Screen from '@/components/frame/Screen';
import CatalogueGate from '@/components/shared/college/CatalogueGate';
import LoadingState from '@/components/ui/feedback/LoadingState';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollege } from '@/hooks/colleges/useCollege';
import { startVisit } from '@/stores/actions/visits';
import { useCatalogue } from '@/stores/catalogue';

function Starter({ collegeId }) {
  const hasAsked = useRef(false);

  useEffect(() => {
    if (hasAsked.current) return;
    hasAsked.current = true;
    startVisit(collegeId).then((visitId) =>
      visitId ? router.replace(`/visit/${visitId}`) : goBack()
    );
  }, [collegeId]);

  return <LoadingState label="Starting your visit…" />;
}

/** Where the nearby prompt leads: starts a visit, and gives way to it. */
export default function StartScreen() {
  const { collegeId } = useLocalSearchParams();
  const college = useCollege(collegeId);
  const isKnown = useCatalogue((state) => state.status === 'ready');
  const canEdit = useCanEdit();

  if (!canEdit) return <NotFoundScreen title="Only students start visits" />;
  if (isKnown && !college) {
    return <NotFoundScreen title="We can’t find that college" />;
  }
  return (
    <Screen title="Live Visit" showsLiveVisit={false}>
      <CatalogueGate>
        <Starter key={collegeId} collegeId={collegeId} />
      </CatalogueGate>
    </Screen>
  );
}
