import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { INTERESTS } from '@/core/interest';
import { PIN_KINDS } from '@/core/map/ownColleges';
import { useChosenLink } from '@/hooks/family/useLinks';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import Mark from './Mark';
import Pin from './Pin';

const PIN_SCALE = 0.7;

// A tracked college is drawn as its interest.
const OWN_PINS = PIN_KINDS.flatMap(({ id: kind, label }) =>
  kind === 'tracked'
    ? INTERESTS.map(({ id, label: name }) => ({
        kind,
        interest: id,
        label: name,
      }))
    : { kind, label }
);

const OTHER_MARKS = [
  { kind: 'college', label: 'Other college' },
  { kind: 'cluster', label: 'Several', colleges: { length: 5 } },
];

function Item({ label, children }) {
  return (
    <View style={styles.item}>
      <View aria-hidden style={styles.sample}>
        {children}
      </View>
      <Text variant="bodySmall">{label}</Text>
    </View>
  );
}

export default function MapLegend({ showsUser }) {
  const link = useChosenLink();
  // Wrapped, large text would leave no room for the map.
  const scrolls = useHasLargeText();
  const items = (
    <View style={[styles.items, !scrolls && styles.wrapped]}>
      {link && <Text variant="labelMedium">{link.studentName}:</Text>}
      {OWN_PINS.map(({ label, ...pin }) => (
        <Item key={label} label={label}>
          <Pin {...pin} scale={PIN_SCALE} />
        </Item>
      ))}
      {OTHER_MARKS.map((mark) => (
        <Item key={mark.kind} label={mark.label}>
          <Mark mark={mark} />
        </Item>
      ))}
      {/* A phone's map draws the system's own location dot. */}
      {showsUser && Platform.OS === 'web' && (
        <Item label="You">
          <Icon name="my-location" size={20} tone="onSurface" />
        </Item>
      )}
    </View>
  );
  return (
    <View role="group" aria-label="Legend">
      {scrolls ? (
        <ScrollView horizontal tabIndex={0}>
          {items}
        </ScrollView>
      ) : (
        items
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  items: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.wide,
    padding: SPACE.gap,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center' },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  sample: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
