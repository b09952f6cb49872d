import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import FoundMark from '@/components/live/feed/FoundMark';
import OtherVersions from '@/components/shared/drafts/OtherVersions';
import FinishRating from '@/components/shared/visit/FinishRating';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { MAX_STARS } from '@/core/categories';
import { visitPartId } from '@/core/records';
import { questionText } from '@/core/visits/questions';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCategories } from '@/hooks/records/useCategories';
import { useUnfinishedRating } from '@/hooks/records/useUnfinishedRating';
import {
  useVisitAnswers,
  useVisitRatings,
} from '@/hooks/records/useVisitParts';

function RatingRow({ category, stars }) {
  const { byId } = useCategories();
  return (
    <View style={styles.rating}>
      <Text>{byId[category]?.label}</Text>
      <View
        accessible
        role="img"
        aria-label={`${stars} of ${MAX_STARS} stars`}
        style={styles.stars}
      >
        {Array.from({ length: MAX_STARS }, (_, index) => (
          <Icon
            key={index}
            name={index < stars ? 'star' : 'star-outline'}
            tone={index < stars ? 'primary' : 'muted'}
          />
        ))}
      </View>
    </View>
  );
}

/** A visit's stars and answers, and the student's way to Reflect. */
export default function RecapReflection({ visit }) {
  const ratings = useVisitRatings(visit.id);
  const answers = useVisitAnswers(visit.id);
  const canEdit = useCanEdit();
  const isUnfinished = useUnfinishedRating(visit) !== null;
  const reflect = () => router.push(`/reflect/${visit.id}`);
  const change = canEdit && (
    <Button mode="text" compact aria-label="Change ratings" onPress={reflect}>
      Change
    </Button>
  );

  return (
    <>
      {ratings.length > 0 ? (
        <Section title="Ratings" action={change}>
          {ratings.map((rating) => (
            <RatingRow key={rating.category} {...rating} />
          ))}
          <FinishRating visit={visit} />
        </Section>
      ) : (
        <Card>
          <Text variant="titleSmall">Not rated yet</Text>
          <Text variant="bodyMedium" tone="muted">
            This visit counts toward the Fit Score once it has stars.
          </Text>
          <FinishRating visit={visit} />
          {canEdit && !isUnfinished && (
            <Button compact icon="star" onPress={reflect}>
              Rate this visit
            </Button>
          )}
        </Card>
      )}
      {answers.length > 0 && (
        <Section title="Reflection">
          {answers.map((record) => (
            <View key={record.questionId} style={styles.answer}>
              <Text variant="labelMedium" tone="muted">
                {questionText(record.questionId)}
              </Text>
              <Text selectable>{record.answer}</Text>
              <OtherVersions type="reflection" record={record} />
              <FoundMark
                id={visitPartId(visit.id, record.questionId)}
                outset={SPACE.gap}
              />
            </View>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
  },
  answer: { gap: SPACE.tight },
  stars: { flexDirection: 'row' },
});
