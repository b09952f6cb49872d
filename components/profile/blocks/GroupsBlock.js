import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Tag from '@/components/ui/content/Tag';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';

export default function GroupsBlock({ groups, ...frame }) {
  return (
    <BlockCard {...frame}>
      {groups.map(({ label, icon, items }, index) => (
        <View key={index} style={styles.group}>
          {label ? (
            <View style={styles.head}>
              <Icon name={icon} size={18} tone="primary" />
              <Text variant="labelMedium" heading={3} style={styles.label}>
                {label}
              </Text>
            </View>
          ) : null}
          <View style={styles.items}>
            {items.map((item) => (
              <Tag key={item} label={item} tone="onSurface" />
            ))}
          </View>
        </View>
      ))}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.gap, paddingBottom: SPACE.tight },
  head: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
