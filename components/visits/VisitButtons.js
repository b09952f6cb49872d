import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import { SPACE } from '@/constants/Layout';
import { dayText } from '@/core/visits/times';
import { useLiveVisit } from '@/hooks/useLiveVisit';
import { useCanEdit } from '@/hooks/useUser';
import { requestAllowance } from '@/stores/allowance';
import { showToast } from '@/stores/messages';
import { planVisit } from '@/stores/visitActions';
import { openLiveVisit } from './openVisit';
import PlanVisitSheet from './PlanVisitSheet';

/** A profile's Start Live Visit and Plan Visit. A parent gets neither. */
export default function VisitButtons({ collegeId }) {
  const canEdit = useCanEdit();
  const isHere = useLiveVisit()?.collegeId === collegeId;
  const [isPlanning, setIsPlanning] = useState(false);
  if (!canEdit) return null;

  async function plan(values) {
    const visitId = await planVisit(collegeId, values);
    if (visitId) showToast(`Planned for ${dayText(values.plannedDate)}`);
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
