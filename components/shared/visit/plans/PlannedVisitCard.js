import { StyleSheet, View } from 'react-native';
import { openLiveVisit, openVisit } from '@/components/shared/visit/openVisit';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Tappable from '@/components/ui/controls/Tappable';
import Card from '@/components/ui/layout/Card';
import { RADIUS, SPACE } from '@/constants/Layout';
import { dayOf } from '@/core/timeZones';
import { isPlanned } from '@/core/visits/states';
import { MINUTE_MS, planDayText, planTimeText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useNow } from '@/hooks/screen/useNow';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

function Fact({ icon, tone, children }) {
  return (
    <View style={styles.fact}>
      {!useHasLargeText() && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="bodyMedium" tone={tone} style={styles.factText}>
        {children}
      </Text>
    </View>
  );
}

/**
 * A plan, standing or canceled. `isUnderItsDay` leaves the date to a heading.
 * On its day the student can start it from here.
 */
export default function PlannedVisitCard({
  visit,
  showsCollege = true,
  isUnderItsDay = false,
}) {
  const name = useCollegeName(visit.collegeId);
  const college = useCollege(visit.collegeId);
  const zone = useCampusZone(visit.collegeId);
  const now = useNow(MINUTE_MS);
  const canEdit = useCanEdit();
  const isToday = isPlanned(visit) && visit.plannedDate === dayOf(now, zone);
  const when = isUnderItsDay
    ? (planTimeText(visit, zone) ?? 'No time set')
    : planDayText(visit, now, zone);

  return (
    <Card testID="plan" style={styles.card}>
      <Tappable onPress={() => openVisit(visit.id)} style={styles.plan}>
        <View style={styles.words}>
          {showsCollege && (
            <View style={styles.facts}>
              <Fact
                icon={isPlanned(visit) ? 'schedule' : 'event-busy'}
                tone={
                  isPlanned(visit) && visit.plannedTime ? 'primary' : 'muted'
                }
              >
                {when}
              </Fact>
              {isUnderItsDay && college && (
                <Fact icon="place" tone="muted">
                  {`${college.city}, ${college.state}`}
                </Fact>
              )}
            </View>
          )}
          <Text variant="titleSmall">{showsCollege ? name : when}</Text>
          {visit.notes ? (
            <Text variant="bodyMedium" tone="muted" numberOfLines={2}>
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
  card: { gap: 0, padding: 0, borderRadius: RADIUS.dense },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: SPACE.wide,
  },
  words: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.wide },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  factText: { flexShrink: 1 },
  start: { margin: SPACE.wide, marginTop: 0 },
});
