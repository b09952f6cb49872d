import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LinkRow from './LinkRow';

export default function FactsBlock({ title, figures, link }) {
  return (
    <BlockCard title={title}>
      {figures.map((figure) => (
        <FigureButton key={figure.id} figure={figure}>
          <Text variant="bodyMedium" tone="muted">
            {[figure.label, figure.qualifier].filter(Boolean).join(', ')}
          </Text>
          <Text
            variant={figure.value === null ? 'bodyLarge' : 'titleSmall'}
            tone={figure.value === null ? 'muted' : 'onSurface'}
          >
            {figure.text}
          </Text>
        </FigureButton>
      ))}
      {link?.url ? <LinkRow {...link} style={styles.link} /> : null}
    </BlockCard>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -8 } });
