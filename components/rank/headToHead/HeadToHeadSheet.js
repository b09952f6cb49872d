import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DealBreakers from '@/components/shared/score/DealBreakers';
import ScorePill from '@/components/shared/score/ScorePill';
import Text from '@/components/ui/content/Text';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { leadReasons } from '@/core/ranking/firstPlaceWording';
import { categoryEdges } from '@/core/ranking/headToHead';
import { isScored } from '@/core/ranking/rank';
import { unroundedText } from '@/core/ranking/wording';
import { useRanking } from '@/hooks/records/useRanking';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import PriceGap from '../decide/PriceGap';
import Contender from './Contender';
import EdgeBars from './EdgeBars';
import SwapCard from './SwapCard';

const idOf = ({ college }) => college.collegeId;

function Choices({ rows, counted, chosen, onChoose }) {
  return (
    <View
      role="radiogroup"
      aria-label="Choose a college"
      dataSet={{ menu: true }}
    >
      {rows.map((row) => (
        <Row
          key={idOf(row)}
          role="radio"
          aria-checked={row === chosen}
          icon={
            row === chosen ? 'radio-button-checked' : 'radio-button-unchecked'
          }
          title={row.college.name}
          trailing={<ScorePill row={row} counted={counted} />}
          onPress={() => onChoose(idOf(row))}
        />
      ))}
    </View>
  );
}

function Matchup({ contenders, rows, onChange }) {
  const { counted } = useRanking();
  const [choosingSide, setChoosingSide] = useState(null);
  const isStacked = useHasLargeText();
  const [left, right] = contenders;
  const edges = categoryEdges(left, right, counted);
  const reasons = leadReasons(edges);

  function choose(collegeId) {
    onChange(
      contenders.map((row, side) =>
        side === choosingSide ? collegeId : idOf(row)
      )
    );
    setChoosingSide(null);
  }

  return (
    <>
      <View style={[styles.contenders, !isStacked && styles.sideBySide]}>
        {contenders.map((row, side) => (
          <Contender
            key={side}
            row={row}
            counted={counted}
            isAhead={row.score > contenders[1 - side].score}
            isChoosing={side === choosingSide}
            onPress={() => setChoosingSide(side === choosingSide ? null : side)}
          />
        ))}
      </View>
      {choosingSide === null ? (
        <>
          {contenders.map(({ college: { collegeId, name } }) => (
            <DealBreakers key={collegeId} collegeId={collegeId} title={name} />
          ))}
          <PriceGap rows={contenders} />
          {reasons.length > 0 && (
            <Text variant="bodyMedium">
              {left.college.name}: {reasons.join('. ')}.
            </Text>
          )}
          <EdgeBars
            edges={edges}
            names={contenders.map(({ college }) => college.name)}
          />
          <Text variant="bodySmall" tone="muted">
            × is the weight, and + the points gained on the other college.
            Before rounding, they score {unroundedText(left)} and{' '}
            {unroundedText(right)}.
          </Text>
        </>
      ) : (
        <Choices
          rows={rows.filter((row) => row !== contenders[1 - choosingSide])}
          counted={counted}
          chosen={contenders[choosingSide]}
          onChoose={choose}
        />
      )}
    </>
  );
}

/** Two of the scored colleges, by the ids in `pair`, category by category. Null hides it. */
export default function HeadToHeadSheet({ pair, onChange, onClose }) {
  const rows = useRanking().rows.filter(isScored);
  const hasLargeText = useHasLargeText();
  const contenders = (pair ?? []).flatMap((collegeId) =>
    rows.filter((row) => idOf(row) === collegeId)
  );
  const isOpen = contenders.length === 2;
  const swap = isOpen && (
    <SwapCard key={pair.join()} left={contenders[0]} right={contenders[1]} />
  );
  return (
    <Sheet
      visible={isOpen}
      title="Head to head"
      onClose={onClose}
      footer={!hasLargeText && swap}
    >
      {isOpen && (
        <Matchup contenders={contenders} rows={rows} onChange={onChange} />
      )}
      {hasLargeText && swap}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  contenders: { gap: SPACE.gap },
  sideBySide: { flexDirection: 'row' },
});
