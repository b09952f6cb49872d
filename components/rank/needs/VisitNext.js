import { useState } from 'react';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import { visitNext } from '@/core/needs/visitNext';
import { useCanEdit } from '@/hooks/account/useUser';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import Band from '../list/Band';

/** Whom to visit next and why, for a `view` from useRankingView; or the way to say what matters. */
export default function VisitNext({ view, onExplain }) {
  const { listed, needs, judgedOf } = view;
  const canEdit = useCanEdit();
  const liveId = useLiveVisit()?.collegeId;
  const [isAsking, setIsAsking] = useState(false);
  const next = visitNext(listed, judgedOf, (id) => id !== liveId);

  return (
    <>
      {next && (
        <Band
          icon="flag"
          title={`Visit ${next.name} next`}
          onPress={() => onExplain(next.collegeId)}
        >
          {next.why}
        </Band>
      )}
      {needs.length === 0 && canEdit && (
        <Band
          icon="checklist"
          title="Which should you visit first?"
          onPress={() => setIsAsking(true)}
        >
          Say what you need: a major, a team, a distance, a budget or a size.
        </Band>
      )}
      <AboutMeSheet
        part="needs"
        visible={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
