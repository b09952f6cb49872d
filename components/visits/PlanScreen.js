import { useState } from 'react';
import CollegeContacts from '@/components/contacts/CollegeContacts';
import ProposalAnswers from '@/components/family/ProposalAnswers';
import Screen from '@/components/frame/Screen';
import { openVisit } from '@/components/shared/visit/openVisit';
import PlanNotes from '@/components/shared/visit/plans/PlanNotes';
import PlanVisitSheet from '@/components/shared/visit/plans/PlanVisitSheet';
import CollegeQuestions from '@/components/shared/visit/questions/CollegeQuestions';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import Row from '@/components/ui/controls/Row';
import ButtonRow from '@/components/ui/layout/ButtonRow';
import Page from '@/components/ui/layout/Page';
import { isOpenProposal } from '@/core/family';
import { dayOf } from '@/core/timeZones';
import { isAdopted, isPlanned } from '@/core/visits/states';
import { MINUTE_MS, planDayText, planTimeText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useNow } from '@/hooks/screen/useNow';
import { addToCalendar } from '@/stores/actions/calendar';
import { cancelPlan, savePlan, startVisit } from '@/stores/actions/visits';
import { requestAllowance } from '@/stores/premium/allowance';
import LogVisitSheet from './LogVisitSheet';
import PlanArrival from './PlanArrival';
import VisitHeading from './VisitHeading';
import VisitLinks from './VisitLinks';

function titleOf(visit) {
  if (visit.state === 'cancelled') return 'Canceled visit';
  return isPlanned(visit) ? 'Planned visit' : 'Proposed visit';
}

/** A visit that has not begun, with what is needed on arriving. */
export default function PlanScreen({ visit }) {
  const { id, collegeId, plannedDate } = visit;
  const now = useNow(MINUTE_MS);
  const zone = useCampusZone(collegeId);
  const canEdit = useCanEdit();
  const isOpenToChange = canEdit && isPlanned(visit);
  const canReschedule =
    canEdit && visit.state === 'cancelled' && isAdopted(visit);
  const when = [
    planDayText({ ...visit, plannedTime: null }, now, zone),
    planTimeText(visit, zone),
  ]
    .filter(Boolean)
    .join('\n');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  async function start() {
    // Another visit may be running on this campus already.
    const liveId = await startVisit(collegeId, id);
    if (liveId && liveId !== id) openVisit(liveId);
  }

  const edit = isOpenToChange && (
    <IconButton
      icon="edit"
      label="Edit plan"
      onPress={() => setSheet('plan')}
    />
  );

  return (
    <Screen title={titleOf(visit)} actions={edit}>
      <Page>
        <VisitHeading visit={visit} when={when} />
        {canEdit && isOpenProposal(visit) && (
          <ButtonRow>
            <ProposalAnswers visit={visit} />
          </ButtonRow>
        )}
        {isOpenToChange && (
          <Button icon="play-arrow" onPress={start}>
            Start Live Visit
          </Button>
        )}
        {isOpenToChange && plannedDate < dayOf(now, zone) && (
          <Button
            mode="outlined"
            icon="history"
            onPress={() => requestAllowance('visitLog') && setSheet('log')}
          >
            Log it as a past visit
          </Button>
        )}
        {canReschedule && (
          <Button icon="event" onPress={() => setSheet('plan')}>
            Reschedule
          </Button>
        )}
        <PlanNotes visit={visit} />
        {isPlanned(visit) && (
          <>
            <PlanArrival collegeId={collegeId} />
            <CollegeQuestions collegeId={collegeId} />
            <CollegeContacts collegeId={collegeId} />
          </>
        )}
        <VisitLinks visit={visit}>
          {isPlanned(visit) && plannedDate && (
            <Row
              icon="calendar-month"
              title="Add to calendar"
              trailing={null}
              onPress={() => addToCalendar([visit])}
            />
          )}
          {isOpenToChange && (
            <Row
              icon="event-busy"
              title="Cancel this visit"
              trailing={null}
              onPress={() => cancelPlan(visit)}
            />
          )}
        </VisitLinks>
      </Page>
      <PlanVisitSheet
        visible={sheet === 'plan'}
        title={canReschedule ? 'Reschedule' : 'Edit plan'}
        collegeId={collegeId}
        plan={visit}
        onSave={(values) => savePlan(visit, values)}
        onClose={closeSheet}
      />
      {sheet === 'log' && (
        <LogVisitSheet
          collegeId={collegeId}
          plan={visit}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
