import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Sheet from '@/components/ui/overlays/Sheet';
import { capitalize } from '@/core/profile/phrases';

function Explanation({ figure }) {
  const { text, qualifier, meaning, covers, median, arithmetic, source, year } =
    figure;
  const parts = [
    ['When it was measured', year && capitalize(year)],
    ['Whom it covers', covers],
    [median && capitalize(median.name), median?.about],
    ['Nationally', median?.national],
    ['How it is worked out', arithmetic],
    ['Source', source],
  ];
  return (
    <>
      {text !== null && (
        <View>
          <Text variant={text.length > 20 ? 'titleMedium' : 'displaySmall'}>
            {text}
          </Text>
          {qualifier ? (
            <Text variant="bodyMedium" tone="muted">
              {qualifier}
            </Text>
          ) : null}
        </View>
      )}
      <Text>{meaning}</Text>
      {parts.map(([title, words]) =>
        words ? (
          <View key={title} style={styles.part}>
            <Text variant="labelMedium" heading={3}>
              {title}
            </Text>
            <Text variant="bodyMedium" tone="muted">
              {words}
            </Text>
          </View>
        ) : null
      )}
    </>
  );
}

/** What a figure from `readFigure` means, when it was measured, whom it covers and where it comes from. */
export default function FigureSheet({ figure, onClose }) {
  return (
    <Sheet visible={figure !== null} title={figure?.label} onClose={onClose}>
      {figure && <Explanation figure={figure} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ part: { gap: 2 } });
