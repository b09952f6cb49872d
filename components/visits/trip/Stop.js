import { StyleSheet, View } from 'react-native';
import PlannedVisitCard from '@/components/shared/visit/plans/PlannedVisitCard';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Notice from '@/components/ui/feedback/Notice';
import GroupHeading from '@/components/ui/layout/GroupHeading';
import ClosedNotice from '@/components/visits/ClosedNotice';
import { SPACE } from '@/constants/Layout';
import { MINUTE_MS, planDayText } from '@/core/visits/times';
import { legText, tightText } from '@/core/visits/trip';
import { useNow } from '@/hooks/screen/useNow';

function DayHeading({ plannedDate, zone }) {
  const now = useNow(MINUTE_MS);
  const title = planDayText({ plannedDate }, now, zone);
  return <GroupHeading title={title} style={styles.day} />;
}

/** A plan in the schedule, under its day's heading and the way from the stop before. */
export default function Stop({ stop: { plan, college, zone, opensDay, leg } }) {
  return (
    <View style={styles.stop}>
      {opensDay && <DayHeading plannedDate={plan.plannedDate} zone={zone} />}
      {leg && (
        <View style={styles.leg}>
          <Icon name="south" size={16} />
          <Text variant="bodySmall" tone="muted" style={styles.legText}>
            {legText(leg)}
          </Text>
        </View>
      )}
      {leg?.isTight && <Notice icon="warning-amber">{tightText(leg)}</Notice>}
      <ClosedNotice college={college} />
      <PlannedVisitCard visit={plan} isUnderItsDay />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { gap: SPACE.gap },
  day: { marginTop: SPACE.tight },
  leg: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.wide,
  },
  legText: { flex: 1 },
});
