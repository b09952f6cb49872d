import { openLiveVisit } from '@/components/shared/visit/openVisit';
import Button from '@/components/ui/controls/Button';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';

export default function StartVisitButton({ collegeId, style }) {
  const isHere = useLiveVisit()?.collegeId === collegeId;
  return (
    <Button compact onPress={() => openLiveVisit(collegeId)} style={style}>
      {isHere ? 'Return to Live Visit' : 'Start Live Visit'}
    </Button>
  );
}
