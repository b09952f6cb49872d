import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useQuestionOf } from '@/hooks/records/useVisitParts';
import { ENTRY_LOOKS, lookOf } from './entryLooks';
import { useAuthorTone } from './useAuthorTone';

/** A note on one line, after its tag. A parent's is signed, and a private one says so. */
export default function NoteLine({
  entry,
  showsQuestion = true,
  numberOfLines,
}) {
  const question = useQuestionOf(entry);
  const { icon, tone, label } = lookOf(entry);
  const authorTone = useAuthorTone(entry);
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} tone={tone} style={styles.icon} />
      <Text
        variant="bodyMedium"
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        <Text variant="labelMedium" tone={tone}>
          {label}
        </Text>
        {entry.private && ` · ${ENTRY_LOOKS.private.label}`}
        {' · '}
        {entry.text}
        {/* After the answer, which a long question would push off a card. */}
        {showsQuestion && question && (
          <Text variant="bodyMedium" tone="muted">{` (${question})`}</Text>
        )}
        {entry.authorRole === 'parent' && (
          <Text variant="bodyMedium" tone={authorTone}>
            {' '}
            — {entry.authorName}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACE.gap },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
