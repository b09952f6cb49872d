import { StyleSheet, View } from 'react-native';
import Tag from '@/components/ui/content/Tag';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** A label with its value at the end of the line, or beneath it when text is large. */
export default function LabeledValue({
  label,
  qualifier,
  value,
  text,
  isOwn,
  isStrong = isOwn,
  variant = 'titleSmall',
}) {
  const isStacked = useHasLargeText();
  const isMissing = value === null;
  return (
    <View style={isStacked ? styles.stacked : styles.line}>
      <View style={!isStacked && styles.words}>
        <View style={styles.label}>
          <Text
            variant={
              variant === 'titleSmall' && !isStrong
                ? 'bodyMedium'
                : 'labelMedium'
            }
            style={styles.shrinks}
          >
            {label}
          </Text>
          {isOwn && <Tag label="Yours" icon="person" tone="primary" />}
        </View>
        {qualifier ? (
          <Text variant="bodySmall" tone="muted">
            {qualifier}
          </Text>
        ) : null}
      </View>
      {text !== undefined && (
        <Text
          variant={isMissing ? 'bodyMedium' : variant}
          tone={isMissing ? 'muted' : 'onSurface'}
          style={styles.value}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.wide },
  stacked: { alignItems: 'flex-start' },
  words: { flex: 1 },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.gap,
  },
  shrinks: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
