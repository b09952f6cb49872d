import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import Row from '@/components/ui/Row';
import { openLiveVisit } from '@/components/visits/openVisit';
import PlanVisitSheet from '@/components/visits/PlanVisitSheet';
import { useLiveVisit } from '@/hooks/useLiveVisit';
import { requestAllowance } from '@/stores/allowance';
import FilingSheet from './FilingSheet';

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
