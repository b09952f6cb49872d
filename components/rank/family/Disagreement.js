import { View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { spokenPoints, spokenStars } from '@/core/ranking/wording';

/** Two colleges that the orders put differently, and the categories that do it. `people` are the two names. */
export default function Disagreement({ risen, passed, reasons, people }) {
  const [student, parent] = people;
  const { name } = risen[0].college;
  const scores = (side) => `${risen[side].score} to ${passed[side].score}`;
  return (
    <Card testID="disagreement">
      <View>
        <Text variant="titleSmall">
          {name} against {passed[0].college.name}
        </Text>
        <Text variant="bodyMedium" tone="muted">
          {scores(0)} for {student}, but {scores(1)} for {parent}.
        </Text>
      </View>
      {reasons.map(({ category, label, tenths, stars, shares }) => (
        <View key={category} accessible>
          <Text variant="labelMedium">
            {label} moves the gap {spokenPoints(tenths)}
          </Text>
          <Text variant="bodyMedium" tone="muted">
            {stars.map(spokenStars).join(' against ')}, and {shares[0]}% of the
            weight for {student} but {shares[1]}% for {parent}.
          </Text>
        </View>
      ))}
    </Card>
  );
}
