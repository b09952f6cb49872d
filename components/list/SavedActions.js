import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import FilingSheet from '@/components/shared/college/FilingSheet';
import { openLiveVisit } from '@/components/shared/visit/openVisit';
import PlanVisitSheet from '@/components/shared/visit/plans/PlanVisitSheet';
import Row from '@/components/ui/controls/Row';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import { requestAllowance } from '@/stores/premium/allowance';

/** All that can be done with a saved `college`. Open while there is one. */
export default function SavedActions({ college, onClose }) {
  const collegeId = college?.id;
  const live = useLiveVisit();
  const [plan, setPlan] = useState(null);

  function start() {
    onClose();
    openLiveVisit(collegeId);
  }

  function startPlanning() {
    onClose();
    if (requestAllowance('visitPlan')) setPlan({ collegeId, visible: true });
  }

  return (
    <>
      <FilingSheet college={college} onClose={onClose}>
        <View>
          <Row
            icon="play-arrow"
            title={
              live && live.collegeId === collegeId
                ? 'Return to Live Visit'
                : 'Start Live Visit'
            }
            onPress={start}
          />
          <Row icon="event" title="Plan Visit" onPress={startPlanning} />
        </View>
        <Divider />
      </FilingSheet>
      {plan && (
        <PlanVisitSheet
          key={plan.collegeId}
          {...plan}
          onClose={() => setPlan({ ...plan, visible: false })}
        />
      )}
    </>
  );
}
