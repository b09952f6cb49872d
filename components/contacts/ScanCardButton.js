import Button from '@/components/ui/Button';
import { useCanEdit } from '@/hooks/useUser';
import { openScanner } from './openScanner';

export default function ScanCardButton({ collegeId }) {
  if (!useCanEdit()) return null;
  return (
    <Button
      mode="text"
      compact
      icon="document-scanner"
      onPress={() => openScanner(collegeId)}
    >
      Scan Card
    </Button>
  );
}
