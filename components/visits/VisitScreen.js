import { useLocalSearchParams } from 'expo-router';
import LiveVisitScreen from '@/components/live/LiveVisitScreen';
import NotFoundScreen from '@/components/navigation/NotFoundScreen';
import { useRecord } from '@/hooks/useRecordsOf';
import PlanScreen from './PlanScreen';
import RecapScreen from './RecapScreen';

const SCREEN_BY_STATE = {
  planned: PlanScreen,
  cancelled: PlanScreen,
  live: LiveVisitScreen,
  completed: RecapScreen,
};

export default function VisitScreen() {
  const visit = useRecord('visit', useLocalSearchParams().id);
  const StateScreen = SCREEN_BY_STATE[visit?.state];
  return StateScreen ? (
    <StateScreen key={visit.id} visit={visit} />
  ) : (
    <NotFoundScreen
      title="This visit isn’t here"
      message="It may have been deleted, or it hasn’t reached this device yet."
    />
  );
}
