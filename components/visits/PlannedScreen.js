import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Proposals from '@/components/family/Proposals';
import CollegePicker from '@/components/shared/college/CollegePicker';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import { openLiveVisit } from '@/components/shared/visit/openVisit';
import PlannedVisitCard from '@/components/shared/visit/plans/PlannedVisitCard';
import PlanVisitSheet from '@/components/shared/visit/plans/PlanVisitSheet';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import BelowTheFold from '@/components/ui/layout/BelowTheFold';
import Page from '@/components/ui/layout/Page';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { arrangeVisits } from '@/core/visits/states';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { requestAllowance } from '@/stores/premium/allowance';
import CalendarButton from './trip/CalendarButton';
import NearRoute from './trip/NearRoute';
import Stop from './trip/Stop';
import { useStops } from './trip/useStops';

const FIRST_CARDS = 8;

const scheduleOf = (stops) =>
  stops.map((stop) => <Stop key={stop.plan.id} stop={stop} />);

export default function PlannedScreen() {
  const stops = useStops();
  const { cancelled } = arrangeVisits(useRecordsOf('visit'));
  const [pickingTo, setPickingTo] = useState(null);
  const [planning, setPlanning] = useState(null);

  function pick({ id }) {
    setPickingTo(null);
    if (pickingTo === 'plan') setPlanning({ collegeId: id });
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
      {stops.length > 0 && (
        <Section title="Your plans" action={<CalendarButton stops={stops} />}>
          {scheduleOf(stops.slice(0, FIRST_CARDS))}
          <BelowTheFold>
            {scheduleOf(stops.slice(FIRST_CARDS))}
            <NearRoute
              stops={stops}
              onPlan={(collegeId, day) =>
                requestAllowance('visitPlan') && setPlanning({ collegeId, day })
              }
            />
          </BelowTheFold>
        </Section>
      )}
      {stops.length === 0 && (
        <EmptyState
          icon="event"
          title="No visits planned"
          message="Plan a few, and they line up by day with the miles between them. If you’re on campus now, start a visit."
        />
      )}
      {cancelled.length > 0 && (
        <Section title="Canceled">
          {cancelled.map((visit) => (
            <PlannedVisitCard key={visit.id} visit={visit} />
          ))}
        </Section>
      )}
      <CollegePicker
        visible={pickingTo !== null}
        title={pickingTo === 'plan' ? 'Plan a visit to…' : 'Where are you?'}
        onPick={pick}
        onClose={() => setPickingTo(null)}
      />
      <PlanVisitSheet
        key={planning?.collegeId}
        visible={planning !== null}
        collegeId={planning?.collegeId}
        suggestedDay={planning?.day}
        onClose={() => setPlanning(null)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.wide },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
