import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Section from '@/components/ui/layout/Section';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { savedThrough } from '@/core/ranking/parentWeights';
import { isInTheRunning } from '@/core/ranking/rank';
import { compareOrders, differingWeights } from '@/core/ranking/twoOrders';
import { useChosenLink } from '@/hooks/family/useLinks';
import { useRanking } from '@/hooks/records/useRanking';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { removeParentWeights } from '@/stores/actions/parentWeights';
import { useRecords } from '@/stores/records';
import Disagreement from './Disagreement';
import OrderColumn from './OrderColumn';
import ParentWeightsSheet from './ParentWeightsSheet';
import { useParentWeights } from './useParentWeights';

const FIRST_SHOWN = 4;

const orderOf = (person) =>
  person === 'you' ? 'Your order' : `${person}’s order`;

function TwoOrders({ linkId, people }) {
  const { colleges, weights: students } = useRanking();
  const weights = [students, useParentWeights(linkId)];
  const isStacked = useHasLargeText();
  const [showsAll, setShowsAll] = useState(false);
  const { rankings, disagreements } = compareOrders(
    colleges.filter(isInTheRunning),
    weights
  );
  const differing = differingWeights(weights);
  const longest = Math.max(...rankings.map(({ rows }) => rows.length));

  return (
    <>
      <View style={[styles.orders, !isStacked && styles.sideBySide]}>
        {rankings.map((ranking, side) => (
          <OrderColumn
            key={side}
            title={orderOf(people[side])}
            tone={side === 0 ? 'primary' : 'parent'}
            ranking={ranking}
            against={side === 0 ? undefined : rankings[0]}
            most={showsAll ? longest : FIRST_SHOWN}
          />
        ))}
      </View>
      {longest > FIRST_SHOWN && (
        <Button mode="text" compact onPress={() => setShowsAll(!showsAll)}>
          {showsAll ? 'Show fewer' : `Show all ${longest}`}
        </Button>
      )}
      <Section
        title={disagreements.length > 0 ? 'Why they differ' : 'No disagreement'}
      >
        {disagreements.map((it) => (
          <Disagreement
            key={it.risen[0].college.collegeId}
            {...it}
            people={people}
          />
        ))}
        {disagreements.length === 0 && (
          <Text variant="bodyMedium" tone="muted">
            {differing.length === 0
              ? 'The weights are the same.'
              : 'The colleges that both can score come in the same order.'}
          </Text>
        )}
      </Section>
      {differing.length > 0 && (
        <Section title="Weights that differ">
          {differing.map(({ category, label, weights: pair }) => (
            <Text key={category} variant="bodyMedium">
              <Text variant="labelMedium">{label}:</Text> {pair[0]} for{' '}
              {people[0]}, {pair[1]} for {people[1]}
            </Text>
          ))}
        </Section>
      )}
    </>
  );
}

function ForParent({ link, visible, onClose }) {
  const { id, studentName } = link;
  const hasWeights = useRecords(
    ({ records }) => savedThrough(records, id).length > 0
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Sheet
      visible={visible}
      title={`You and ${studentName}`}
      onClose={onClose}
      footer={
        <Button icon="tune" onPress={() => setIsEditing(true)}>
          {hasWeights ? 'Change your weights' : 'Set your weights'}
        </Button>
      }
    >
      <Text variant="bodyMedium" tone="muted">
        {hasWeights
          ? `Both orders use ${studentName}’s stars. Only the two of you see yours.`
          : `Weigh ${studentName}’s stars by what matters to you, and you will both see the two orders side by side. Nothing of ${studentName}’s changes.`}
      </Text>
      {hasWeights && (
        <>
          <TwoOrders linkId={id} people={[studentName, 'you']} />
          <Button
            mode="text"
            destructive
            onPress={() => removeParentWeights(link)}
          >
            Remove your weights
          </Button>
        </>
      )}
      <ParentWeightsSheet
        link={link}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Sheet>
  );
}

/** The student's order beside a parent's. On the student's device, `parent` is one of `parentsWithWeights`. */
export default function TwoOrdersSheet({ parent, visible, onClose }) {
  const link = useChosenLink();
  if (link)
    return <ForParent link={link} visible={visible} onClose={onClose} />;
  return (
    <Sheet
      visible={visible && Boolean(parent)}
      title={`You and ${parent?.parentName}`}
      onClose={onClose}
    >
      <Text variant="bodyMedium" tone="muted">
        Both orders use your stars. {parent?.parentName}’s weights change
        nothing of yours.
      </Text>
      <TwoOrders linkId={parent?.linkId} people={['you', parent?.parentName]} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  orders: { gap: SPACE.gutter },
  sideBySide: { flexDirection: 'row' },
});
