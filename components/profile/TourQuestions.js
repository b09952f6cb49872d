import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { CATEGORY_BY_ID } from '@/core/categories';
import { useHasLargeText } from '@/hooks/useTextScale';
import { useQuestionsAbout } from '@/hooks/useTourQuestions';

export default function TourQuestions({ college }) {
  const questions = useQuestionsAbout(college);
  const hasLargeText = useHasLargeText();
  if (questions.length === 0) return null;
  return (
    <Section title="Questions to ask on the tour">
      <Card role="list" style={styles.card}>
        {questions.map(({ id, category, text, reason }) => (
          <View key={id} role="listitem" style={styles.question}>
            {!hasLargeText && (
              <Icon
                name={CATEGORY_BY_ID[category].icon}
                size={22}
                tone="primary"
              />
            )}
            <View style={styles.words}>
              <Text>{text}</Text>
              <Text variant="bodySmall" tone="muted">
                {reason}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gutter },
  question: { flexDirection: 'row', gap: SPACE.wide },
  words: { flex: 1, gap: 2 },
});
