import { useLocalSearchParams } from 'expo-router';
import NotFoundScreen from '@/components/frame/NotFoundScreen';
import Screen from '@/components/frame/Screen';
import LiveVisitScreen from '@/components/live/LiveVisitScreen';
import LoadingState from '@/components/ui/feedback/LoadingState';
import {
  useIsAwaitingStudent,
  useJoinedVisit,
  useRememberJoinedVisit,
} from '@/hooks/family/useFollowing';
import { useRecord } from '@/hooks/records/useRecordsOf';
import PlanScreen from './PlanScreen';
import RecapScreen from './RecapScreen';

const SCREEN_BY_STATE = {
  planned: PlanScreen,
  cancelled: PlanScreen,
  live: LiveVisitScreen,
  completed: RecapScreen,
};

export default function VisitScreen() {
  const { id } = useLocalSearchParams();
  const joined = useJoinedVisit();
  const visit = useRecord('visit', id) ?? (joined?.id === id ? joined : null);
  const isAwaited = useIsAwaitingStudent();
  useRememberJoinedVisit(visit);
  if (!visit && isAwaited) {
    return (
      <Screen title="Visit">
        <LoadingState />
      </Screen>
    );
  }

  const StateScreen = SCREEN_BY_STATE[visit?.state];
  return StateScreen ? (
    <StateScreen key={visit.id} visit={visit} />
  ) : (
    <NotFoundScreen
      title="This visit isn’t here"
      message="It may have been deleted or stopped being shared, or it hasn’t reached this device yet."
    />
  );
}
