import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';

const ICONS = {
  true: 'check-circle',
  false: 'remove-circle-outline',
  null: 'help-outline',
};

export default function ChecksBlock({ title, figures }) {
  return (
    <BlockCard title={title}>
      <View style={styles.rows}>
        {figures.map((figure) => (
          <FigureButton key={figure.id} figure={figure} style={styles.row}>
            <Icon
              name={ICONS[figure.value]}
              tone={figure.value ? 'primary' : 'muted'}
            />
            <Text
              tone={figure.value ? 'onSurface' : 'muted'}
              style={styles.label}
            >
              {figure.label}
            </Text>
            <Text variant="bodyMedium" tone="muted" style={styles.answer}>
              {figure.text}
            </Text>
          </FigureButton>
        ))}
      </View>
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -SPACE.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  label: { flex: 1 },
  answer: { maxWidth: '40%', textAlign: 'right' },
});
