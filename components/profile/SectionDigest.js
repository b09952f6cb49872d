import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';

/** The opening sentence of each tab, which leads to it. */
export default function SectionDigest({ entries, onOpen }) {
  const { colors } = useTheme();
  return (
    <Section title="In a sentence each">
      <Card style={styles.card}>
        {entries.map(({ id, label, lead }, index) => (
          <Tappable
            key={id}
            onPress={() => onOpen(id)}
            style={[
              styles.row,
              index > 0 && styles.ruled,
              { borderColor: colors.outlineVariant },
            ]}
          >
            <View style={styles.words}>
              <Text variant="labelMedium" tone="primary">
                {label}
              </Text>
              <Text variant="bodyMedium">{lead}</Text>
            </View>
            <Icon name="chevron-right" />
          </Tappable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.tight },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingVertical: SPACE.wide,
  },
  ruled: { borderTopWidth: 1 },
  words: { flex: 1 },
});
