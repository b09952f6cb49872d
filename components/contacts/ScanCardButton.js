import Button from '@/components/ui/controls/Button';
import { useCanEdit } from '@/hooks/account/useUser';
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
