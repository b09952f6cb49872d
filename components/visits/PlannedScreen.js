import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Proposals from '@/components/family/Proposals';
import CollegePicker from '@/components/shared/college/CollegePicker';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import { openLiveVisit } from '@/components/shared/visit/openVisit';
import PlannedVisitCard from '@/components/shared/visit/PlannedVisitCard';
import PlanVisitSheet from '@/components/shared/visit/PlanVisitSheet';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import BelowTheFold from '@/components/ui/layout/BelowTheFold';
import Page from '@/components/ui/layout/Page';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { arrangeVisits } from '@/core/visits/states';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { requestAllowance } from '@/stores/premium/allowance';

const FIRST_CARDS = 8;

const cardsOf = (visits) =>
  visits.map((visit) => <PlannedVisitCard key={visit.id} visit={visit} />);

export default function PlannedScreen() {
  const { planned, cancelled } = arrangeVisits(useRecordsOf('visit'));
  const [pickingTo, setPickingTo] = useState(null);
  const [planningId, setPlanningId] = useState(null);

  function pick({ id }) {
    setPickingTo(null);
    if (pickingTo === 'plan') setPlanningId(id);
    else openLiveVisit(id);
  }

  return (
    <Page style={styles.page}>
      <View style={styles.buttons}>
        <Button
          icon="play-arrow"
          onPress={() => setPickingTo('start')}
          style={styles.button}
        >
          Start a visit
        </Button>
        <Button
          mode="outlined"
          icon="event"
          onPress={() => requestAllowance('visitPlan') && setPickingTo('plan')}
          style={styles.button}
        >
          Plan a visit
        </Button>
      </View>
      <UsesLeft limit="visitLog" />
      <Proposals />
      {planned.length > 0 && (
        <Section title="Your plans">
          {cardsOf(planned.slice(0, FIRST_CARDS))}
          <BelowTheFold>{cardsOf(planned.slice(FIRST_CARDS))}</BelowTheFold>
        </Section>
      )}
      {planned.length === 0 && (
        <EmptyState
          icon="event"
          title="No visits planned"
          message="Plan one with a date and notes. If you’re on campus now, start a visit."
        />
      )}
      {cancelled.length > 0 && (
        <Section title="Canceled">{cardsOf(cancelled)}</Section>
      )}
      <CollegePicker
        visible={pickingTo !== null}
        title={pickingTo === 'plan' ? 'Plan a visit to…' : 'Where are you?'}
        onPick={pick}
        onClose={() => setPickingTo(null)}
      />
      <PlanVisitSheet
        key={planningId}
        visible={planningId !== null}
        collegeId={planningId}
        onClose={() => setPlanningId(null)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.wide },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
