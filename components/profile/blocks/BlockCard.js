import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { useProfileSheets } from '../ProfileSheets';

/** The frame of a block. One that draws a single `figure` explains it from a button by its title. */
export default function BlockCard({
  title,
  caption,
  figure,
  action,
  style,
  children,
}) {
  const { explain } = useProfileSheets();
  return (
    <Card style={[styles.card, style]}>
      {title ? (
        <View style={styles.head}>
          <View style={styles.words}>
            <Text variant="titleSmall" heading={2}>
              {title}
            </Text>
            {caption ? (
              <Text variant="bodyMedium" tone="muted">
                {caption}
              </Text>
            ) : null}
          </View>
          {action}
          {figure && (
            <IconButton
              icon="info-outline"
              size={20}
              tone="muted"
              label={`About ${figure.label}`}
              onPress={() => explain(figure)}
              style={styles.info}
            />
          )}
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.wide },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.gutter },
  words: { flex: 1, gap: 2 },
  info: { margin: -SPACE.wide },
});
