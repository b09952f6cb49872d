import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { useQuestionsAbout } from '@/hooks/colleges/useTourQuestions';
import { useCategories } from '@/hooks/records/useCategories';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

export default function TourQuestions({ college }) {
  const questions = useQuestionsAbout(college);
  const { byId } = useCategories();
  const hasLargeText = useHasLargeText();
  if (questions.length === 0) return null;
  return (
    <Section
      title={
        college.academics.onlineOnly
          ? 'Questions to ask'
          : 'Questions to ask on the tour'
      }
    >
      <Card role="list" style={styles.card}>
        {questions.map(({ id, category, text, reason }) => (
          <View key={id} role="listitem" style={styles.question}>
            {!hasLargeText && (
              <Icon name={byId[category].icon} size={22} tone="primary" />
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
