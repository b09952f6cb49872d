import { useLocalSearchParams } from 'expo-router';
import CatalogueGate from '@/components/explore/CatalogueGate';
import NotFoundScreen from '@/components/navigation/NotFoundScreen';
import Screen from '@/components/navigation/Screen';
import { useCollege } from '@/hooks/useCollege';
import { useCanEdit } from '@/hooks/useUser';
import { useCatalogue } from '@/stores/catalogue';
import CardScanner from './CardScanner';

export default function ScanScreen() {
  const { collegeId, by } = useLocalSearchParams();
  const college = useCollege(collegeId);
  const hasCatalogue = useCatalogue((state) => state.status === 'ready');
  const canEdit = useCanEdit();

  if (!canEdit) return <NotFoundScreen title="Only students keep contacts" />;
  if (hasCatalogue && !college) {
    return <NotFoundScreen title="This college isn’t in the catalog" />;
  }
  return (
    <Screen title="New contact">
      <CatalogueGate>
        <CardScanner key={collegeId} college={college} byHand={by === 'hand'} />
      </CatalogueGate>
    </Screen>
  );
}
