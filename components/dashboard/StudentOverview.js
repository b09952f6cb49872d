import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import RankingList from '@/components/rank/RankingList';
import PricePrompt from '@/components/shared/aboutMe/PricePrompt';
import VisitCard from '@/components/shared/visit/VisitCard';
import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import ButtonRow from '@/components/ui/layout/ButtonRow';
import Page from '@/components/ui/layout/Page';
import Section from '@/components/ui/layout/Section';
import CalendarButton from '@/components/visits/trip/CalendarButton';
import Stop from '@/components/visits/trip/Stop';
import { useStops } from '@/components/visits/trip/useStops';
import { SPACE } from '@/constants/Layout';
import { awaitsAnswer } from '@/core/suggestions';
import { arrangeVisits } from '@/core/visits/states';
import { useFollowed } from '@/hooks/family/useFollowing';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useConnection } from '@/stores/connection';
import { workspace } from '@/stores/records';
import JoinBanner from './JoinBanner';
import SentSuggestions from './SentSuggestions';
import ShortList from './ShortList';
import StudentList from './StudentList';
import SuggestButtons from './SuggestButtons';
import { useSuggestions } from './useSuggestions';

/** One student's visits, list and ranking, beneath `children`. */
export default function StudentOverview({ link, children }) {
  const { studentName } = link;
  const { isLoaded, failure } = useFollowed();
  const isOnline = useConnection((state) => state.isOnline);
  const live = useLiveVisit();
  const stops = useStops();
  const { begun } = arrangeVisits(useRecordsOf('visit'));
  const suggestions = useSuggestions(link);
  const hasProposed = suggestions.some(
    (sent) => sent.kind === 'proposal' && awaitsAnswer(sent)
  );
  // What lies below the first screen is drawn after it.
  const showsRest = useDeferredValue(isLoaded, false);

  if (!isLoaded) {
    return (
      <Page>
        {children}
        {isOnline && !failure ? (
          <LoadingState />
        ) : (
          <ErrorState
            title={`Can’t load ${studentName}’s visits`}
            message={failure ?? 'They will appear when you are back online.'}
            onRetry={() => workspace().pull()}
          />
        )}
      </Page>
    );
  }

  const aboveRanking = (
    <View style={styles.sections}>
      {children}
      {live && <JoinBanner visit={live} studentName={studentName} />}
      <PricePrompt />
      <ButtonRow>
        <SuggestButtons mode="outlined" compact style={styles.suggest} />
      </ButtonRow>
      <ShortList
        title="Planned visits"
        action={<CalendarButton stops={stops} />}
        items={stops}
        empty={
          hasProposed
            ? `Your proposal is waiting for ${studentName}’s answer.`
            : 'Nothing is planned. You can propose a visit.'
        }
      >
        {(stop) => <Stop key={stop.plan.id} stop={stop} />}
      </ShortList>
      <ShortList
        title="Recent visits"
        items={begun.filter((visit) => visit !== live)}
        empty={`Visits appear here once ${studentName} has made one.`}
      >
        {(visit) => <VisitCard key={visit.id} visit={visit} />}
      </ShortList>
      <SentSuggestions link={link} suggestions={suggestions} />
      {showsRest && <StudentList studentName={studentName} />}
      <Section title={`${studentName}’s ranking`} />
    </View>
  );
  return <RankingList header={aboveRanking} holdsRows={!showsRest} />;
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.section },
  suggest: { flexGrow: 1 },
});
