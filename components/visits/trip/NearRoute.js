import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import Row from '@/components/ui/controls/Row';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { dayOf } from '@/core/timeZones';
import { MINUTE_MS } from '@/core/visits/times';
import { NEAR_ROUTE_MILES, nearText, savedNearRoute } from '@/core/visits/trip';
import { useNow } from '@/hooks/screen/useNow';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';

const MOST_SHOWN = 5;

/** Saved colleges that could join the trip. `onPlan` gets one's id, and the day that passes it. */
export default function NearRoute({ stops, onPlan }) {
  const today = dayOf(useNow(MINUTE_MS));
  const visit = useRecords(({ records }) => records.visit);
  const listEntry = useRecords(({ records }) => records.listEntry);
  const collegeById = useCatalogue((state) => state.byId);
  const near = savedNearRoute(stops, { visit, listEntry }, collegeById, today);
  if (near.length === 0) return null;

  return (
    <Section title="Near your route" style={styles.section}>
      <Text variant="bodyMedium" tone="muted">
        From your list, within {NEAR_ROUTE_MILES} miles and not yet visited.
      </Text>
      {near.slice(0, MOST_SHOWN).map((found) => (
        <Row
          key={found.college.id}
          title={found.college.name}
          detail={nearText(found)}
          trailing={
            <Text variant="labelMedium" tone="primary">
              Plan
            </Text>
          }
          onPress={() => onPlan(found.college.id, found.day)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: 0, marginTop: SPACE.wide },
});
