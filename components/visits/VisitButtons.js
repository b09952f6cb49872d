import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openLiveVisit } from '@/components/shared/visit/openVisit';
import PlanVisitSheet from '@/components/shared/visit/PlanVisitSheet';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { planDateText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import { planVisit } from '@/stores/actions/visits';
import { requestAllowance } from '@/stores/premium/allowance';
import { showToast } from '@/stores/ui/messages';

/** A profile's Start Live Visit and Plan Visit. A parent gets neither. */
export default function VisitButtons({ collegeId }) {
  const canEdit = useCanEdit();
  const zone = useCampusZone(collegeId);
  const isHere = useLiveVisit()?.collegeId === collegeId;
  const [isPlanning, setIsPlanning] = useState(false);
  if (!canEdit) return null;

  async function plan(values) {
    const visitId = await planVisit(collegeId, values);
    if (visitId) showToast(`Planned for ${planDateText(values, zone)}`);
    return visitId;
  }

  return (
    <View style={styles.buttons}>
      <Button
        icon="play-arrow"
        onPress={() => openLiveVisit(collegeId)}
        style={styles.button}
      >
        {isHere ? 'Return to Live Visit' : 'Start Live Visit'}
      </Button>
      <Button
        mode="outlined"
        icon="event"
        onPress={() => setIsPlanning(requestAllowance('visitPlan'))}
        style={styles.button}
      >
        Plan Visit
      </Button>
      <PlanVisitSheet
        visible={isPlanning}
        collegeId={collegeId}
        onSave={plan}
        onClose={() => setIsPlanning(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
