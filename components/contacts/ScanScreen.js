import { useLocalSearchParams } from 'expo-router';
import NotFoundScreen from '@/components/frame/NotFoundScreen';
import Screen from '@/components/frame/Screen';
import CatalogueGate from '@/components/shared/college/CatalogueGate';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollege } from '@/hooks/colleges/useCollege';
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
