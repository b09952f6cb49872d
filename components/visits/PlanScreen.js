import { useState } from 'react';
import ProposalAnswers from '@/components/family/ProposalAnswers';
import Screen from '@/components/frame/Screen';
import PlanNotes from '@/components/shared/visit/PlanNotes';
import PlanVisitSheet from '@/components/shared/visit/PlanVisitSheet';
import Button from '@/components/ui/controls/Button';
import Row from '@/components/ui/controls/Row';
import ButtonRow from '@/components/ui/layout/ButtonRow';
import Page from '@/components/ui/layout/Page';
import { isOpenProposal } from '@/core/family';
import { isPlanned } from '@/core/visits/states';
import { MINUTE_MS, planDayText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useNow } from '@/hooks/screen/useNow';
import { cancelPlan, editVisit, startVisit } from '@/stores/actions/visits';
import VisitHeading from './VisitHeading';
import VisitLinks from './VisitLinks';

function titleOf(visit) {
  if (visit.state === 'cancelled') return 'Canceled visit';
  return isPlanned(visit) ? 'Planned visit' : 'Proposed visit';
}

/** A visit that has not begun. */
export default function PlanScreen({ visit }) {
  const now = useNow(MINUTE_MS);
  const canEdit = useCanEdit();
  const isOpenToChange = canEdit && isPlanned(visit);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen title={titleOf(visit)}>
      <Page>
        <VisitHeading visit={visit} when={planDayText(visit, now)} />
        <PlanNotes visit={visit} />
        {canEdit && isOpenProposal(visit) && (
          <ButtonRow>
            <ProposalAnswers visit={visit} />
          </ButtonRow>
        )}
        {isOpenToChange && (
          <Button
            icon="play-arrow"
            onPress={() => startVisit(visit.collegeId, visit.id)}
          >
            Start Live Visit
          </Button>
        )}
        <VisitLinks visit={visit}>
          {isOpenToChange && (
            <>
              <Row
                icon="edit"
                title="Edit date and notes"
                onPress={() => setIsEditing(true)}
              />
              <Row
                icon="event-busy"
                title="Cancel this visit"
                trailing={null}
                onPress={() => cancelPlan(visit)}
              />
            </>
          )}
        </VisitLinks>
      </Page>
      <PlanVisitSheet
        visible={isEditing}
        title="Edit plan"
        collegeId={visit.collegeId}
        plan={visit}
        onSave={(values) => editVisit(visit, values)}
        onClose={() => setIsEditing(false)}
      />
    </Screen>
  );
}
