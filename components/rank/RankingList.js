import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openProfile } from '@/components/shared/college/openProfile';
import MixedPrices from '@/components/shared/price/MixedPrices';
import Button from '@/components/ui/controls/Button';
import GroupHeading from '@/components/ui/layout/GroupHeading';
import LongList from '@/components/ui/layout/LongList';
import Page from '@/components/ui/layout/Page';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { PRICE } from '@/core/ranking/order';
import { isScored } from '@/core/ranking/rank';
import { unplacedText } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useToastRoom } from '@/stores/ui/messages';
import HeadToHeadSheet from './headToHead/HeadToHeadSheet';
import FirstPlace from './list/FirstPlace';
import NothingToRank from './list/NothingToRank';
import RankingRow from './list/RankingRow';
import RankingTools from './list/RankingTools';
import ListBalance from './needs/ListBalance';
import VisitNext from './needs/VisitNext';
import QuickRateSheet from './QuickRateSheet';
import ScoreSheet from './ScoreSheet';
import { useRankingView } from './useRankingView';

// Rows change places, and the list must not scroll to follow one.
const STAY_PUT = { disabled: true };

const keyOf = (item) => item.college?.collegeId ?? item.title;
const hasPlace = ({ place }) => place !== null;
const typeOf = (item) => (item.college ? 'row' : item.title);

const group = (title, rows, suggestsVisit) =>
  rows.length > 0
    ? [{ title, count: rows.length, suggestsVisit }, ...rows]
    : [];

/** The rows with a place, then those without, and Not Interested last. */
function itemsOf({ listed, ruledOut, order, weights }, showsRuledOut) {
  const placed = listed.filter(hasPlace);
  return [
    ...placed,
    ...group(unplacedText(order, weights), listed.slice(placed.length), !order),
    ...group('Not Interested', showsRuledOut ? ruledOut : []),
  ];
}

/**
 * The ranking and all that explains it, scrolling under `header`. It is
 * read-only on a parent's device. `holdsRows` leaves the rows for a later render.
 */
export default function RankingList({ header, holdsRows, onSetWeights }) {
  const view = useRankingView();
  const { rows, counted, needsWeights, ruledOut, order } = view;
  const hasLargeText = useHasLargeText();
  const toastRoom = useToastRoom();
  const [showsRuledOut, setShowsRuledOut] = useState(false);
  const [explainedId, setExplainedId] = useState(null);
  const [pair, setPair] = useState(null);
  const [gaps, setGaps] = useState(null);
  const scoredIds = rows
    .filter(isScored)
    .map(({ college }) => college.collegeId);

  /** Sets a college against the one just above it, or the first against the second. */
  function openHeadToHead(collegeId) {
    const index = Math.max(1, scoredIds.indexOf(collegeId));
    setExplainedId(null);
    setPair(scoredIds.slice(index - 1, index + 1));
  }

  const scoreActions = [
    scoredIds.length > 1 &&
      scoredIds.includes(explainedId) && {
        label: 'Head to head',
        icon: 'compare-arrows',
        onPress: () => openHeadToHead(explainedId),
      },
    {
      label: 'Open profile',
      icon: 'school',
      onPress() {
        setExplainedId(null);
        openProfile(explainedId);
      },
    },
  ].filter(Boolean);

  const renderItem = ({ item }) => (
    <View style={styles.column}>
      {item.college ? (
        <RankingRow
          row={item}
          counted={counted}
          order={order}
          judged={view.judgedOf(item.college.collegeId)}
          onExplain={setExplainedId}
          onRate={setGaps}
        />
      ) : (
        <View style={styles.heading}>
          <GroupHeading title={item.title} count={item.count} />
          {item.suggestsVisit && (
            <VisitNext view={view} onExplain={setExplainedId} />
          )}
        </View>
      )}
    </View>
  );

  const nothingToRank = (needsWeights || rows.length === 0) && (
    <NothingToRank needsWeights={needsWeights} onSetWeights={onSetWeights} />
  );
  const firstPlace = !order && (
    <FirstPlace rows={rows} weights={view.weights} onOpen={setPair} />
  );

  const top = (
    <View style={[styles.column, styles.top]}>
      {header}
      {nothingToRank}
      {rows.length > 0 && (
        <RankingTools view={view} onHeadToHead={openHeadToHead} />
      )}
      {order === PRICE && (
        <MixedPrices collegeIds={view.listed.filter(hasPlace).map(keyOf)} />
      )}
      {!hasLargeText && firstPlace}
    </View>
  );

  const ruledOutToggle = ruledOut.length > 0 && (
    <Button
      mode="text"
      compact
      onPress={() => setShowsRuledOut(!showsRuledOut)}
      style={styles.toggle}
    >
      {showsRuledOut ? 'Hide' : 'Show'} {ruledOut.length} Not Interested
    </Button>
  );

  if (rows.length === 0 && !header && !showsRuledOut) {
    return (
      <Page>
        {nothingToRank}
        {ruledOutToggle}
      </Page>
    );
  }

  // In large text the band would fill the first screen, so it follows the rows.
  const foot = (
    <View style={[styles.column, styles.foot]}>
      {hasLargeText && firstPlace}
      {rows.length > 0 && !holdsRows && <ListBalance rows={view.listed} />}
      {ruledOutToggle}
    </View>
  );

  return (
    <>
      <LongList
        data={holdsRows ? [] : itemsOf(view, showsRuledOut)}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={STAY_PUT}
        ListHeaderComponent={top}
        ListFooterComponent={foot}
        contentContainerStyle={toastRoom}
      />
      <ScoreSheet
        collegeId={explainedId}
        visible={explainedId !== null}
        onClose={() => setExplainedId(null)}
        actions={scoreActions}
      />
      <HeadToHeadSheet
        pair={pair}
        onChange={setPair}
        onClose={() => setPair(null)}
      />
      <QuickRateSheet gaps={gaps} onClose={() => setGaps(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_WIDTH, paddingHorizontal: SPACE.gutter },
  top: { gap: SPACE.tight, paddingTop: SPACE.tight },
  heading: { gap: SPACE.gap, marginTop: SPACE.wide },
  foot: { gap: SPACE.gap, paddingVertical: SPACE.wide },
  toggle: { alignSelf: 'center' },
});
