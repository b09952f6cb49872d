import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Tappable from '@/components/ui/controls/Tappable';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { isPlanned } from '@/core/visits/states';
import { dayOf, MINUTE_MS, planDayText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useNow } from '@/hooks/screen/useNow';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { openLiveVisit, openVisit } from './openVisit';

/** A plan, standing or canceled. On its day the student can start it from here. */
export default function PlannedVisitCard({ visit, showsCollege = true }) {
  const name = useCollegeName(visit.collegeId);
  const now = useNow(MINUTE_MS);
  const canEdit = useCanEdit();
  const hasLargeText = useHasLargeText();
  const isToday = isPlanned(visit) && visit.plannedDate === dayOf(now);
  const when = planDayText(visit, now);

  return (
    <Card style={styles.card}>
      <Tappable onPress={() => openVisit(visit.id)} style={styles.plan}>
        {!hasLargeText && (
          <Icon
            name={isPlanned(visit) ? 'event' : 'event-busy'}
            size={24}
            tone={isPlanned(visit) ? 'primary' : 'muted'}
          />
        )}
        <View style={styles.words}>
          <Text variant="titleSmall">{showsCollege ? name : when}</Text>
          {showsCollege && (
            <Text variant="bodyMedium" tone={isToday ? 'primary' : 'muted'}>
              {when}
            </Text>
          )}
          {visit.notes ? (
            <Text variant="bodyMedium" numberOfLines={2}>
              {visit.notes}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" />
      </Tappable>
      {canEdit && isToday && showsCollege && (
        <Button
          compact
          icon="play-arrow"
          onPress={() => openLiveVisit(visit.collegeId, visit.id)}
          style={styles.start}
        >
          Start Live Visit
        </Button>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    padding: SPACE.gutter,
  },
  words: { flex: 1, gap: 2 },
  start: { margin: SPACE.gutter, marginTop: 0 },
});
