import { router, useLocalSearchParams } from 'expo-router';
import NotFoundScreen from '@/components/frame/NotFoundScreen';
import Screen from '@/components/frame/Screen';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRecord } from '@/hooks/records/useRecordsOf';
import ReflectForm from './ReflectForm';

export default function ReflectScreen() {
  const { visitId } = useLocalSearchParams();
  const visit = useRecord('visit', visitId);
  const canEdit = useCanEdit();

  if (!canEdit) {
    return <NotFoundScreen title="Only the student can rate a visit" />;
  }
  if (!visit?.id) {
    return (
      <NotFoundScreen
        title="This visit isn’t here"
        message="It may have been deleted, or not have synced to this device yet."
      />
    );
  }
  return (
    <Screen title="Reflect">
      {visit.state === 'completed' ? (
        <ReflectForm key={visitId} visit={visit} />
      ) : (
        <EmptyState
          icon="star-outline"
          title="Nothing to rate yet"
          message="You can rate a visit once it has taken place and ended."
        >
          <Button onPress={() => router.replace(`/visit/${visitId}`)}>
            Open the visit
          </Button>
        </EmptyState>
      )}
    </Screen>
  );
}
