import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openProfile } from '@/components/shared/college/openProfile';
import PlanVisitSheet from '@/components/shared/visit/PlanVisitSheet';
import Button from '@/components/ui/controls/Button';
import GroupHeading from '@/components/ui/layout/GroupHeading';
import LongList from '@/components/ui/layout/LongList';
import Page from '@/components/ui/layout/Page';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { isScored } from '@/core/ranking/rank';
import { categoryLabel } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { requestAllowance } from '@/stores/premium/allowance';
import HeadToHeadSheet from './headToHead/HeadToHeadSheet';
import FirstPlaceCard from './list/FirstPlaceCard';
import NothingToRank from './list/NothingToRank';
import RankingRow from './list/RankingRow';
import RankingTools from './list/RankingTools';
import QuickRateSheet from './QuickRateSheet';
import ScoreSheet from './ScoreSheet';
import { useRankingView } from './useRankingView';

// Rows change places, and the list must not scroll to follow one.
const STAY_PUT = { disabled: true };

const keyOf = (item) => item.college?.collegeId ?? 'heading';
const typeOf = (item) => (item.college ? 'row' : 'heading');

function withUnratedHeading({ sortedRows, category, needsWeights }) {
  const placed = sortedRows.filter(({ place }) => place !== null);
  const rest = sortedRows.slice(placed.length);
  if (rest.length === 0 || needsWeights) return sortedRows;
  const title = category
    ? `No ${categoryLabel(category)} rating yet`
    : 'Not rated yet';
  return [...placed, { title, count: rest.length }, ...rest];
}

/**
 * The ranking and all that explains it, scrolling under `header`. It is
 * read-only on a parent's device. `holdsRows` leaves the rows for a later render.
 */
export default function RankingList({ header, holdsRows, onSetWeights }) {
  const view = useRankingView();
  const { rows, counted, needsWeights, ruledOutCount, showsRuledOut } = view;
  const hasLargeText = useHasLargeText();
  const [explainedId, setExplainedId] = useState(null);
  const [pair, setPair] = useState(null);
  const [gaps, setGaps] = useState(null);
  const [plannedId, setPlannedId] = useState(null);
  const scored = rows.filter(isScored);
  const scoredIds = scored.map(({ college }) => college.collegeId);
  const explained = scored[scoredIds.indexOf(explainedId)];
  const items = holdsRows ? [] : withUnratedHeading(view);

  /** Sets a college against the one just above it, or the first against the second. */
  function openHeadToHead(collegeId) {
    const index = Math.max(1, scoredIds.indexOf(collegeId));
    setExplainedId(null);
    setPair(scoredIds.slice(index - 1, index + 1));
  }

  const scoreActions = [
    scoredIds.length > 1 &&
      explained && {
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
          category={view.category}
          mismatch={view.mismatches.find(({ row }) => row === item)}
          onExplain={setExplainedId}
          onRate={setGaps}
          onPlan={(id) => requestAllowance('visitPlan') && setPlannedId(id)}
        />
      ) : (
        <GroupHeading {...item} style={styles.heading} />
      )}
    </View>
  );

  const nothingToRank = (needsWeights || rows.length === 0) && (
    <NothingToRank needsWeights={needsWeights} onSetWeights={onSetWeights} />
  );
  const firstPlace = !view.category && (
    <FirstPlaceCard rows={rows} weights={view.weights} onOpen={setPair} />
  );

  const top = (
    <View style={[styles.column, styles.top]}>
      {header}
      {nothingToRank}
      {!hasLargeText && firstPlace}
      {scored.length > 0 && (
        <RankingTools
          view={view}
          onHeadToHead={scored.length > 1 ? openHeadToHead : null}
        />
      )}
    </View>
  );

  const ruledOutToggle = ruledOutCount > 0 && (
    <Button
      mode="text"
      compact
      onPress={() => view.setShowsRuledOut(!showsRuledOut)}
      style={styles.toggle}
    >
      {showsRuledOut ? 'Hide' : 'Show'} {ruledOutCount} Not Interested
    </Button>
  );

  if (rows.length === 0 && !header) {
    return (
      <Page>
        {nothingToRank}
        {ruledOutToggle}
      </Page>
    );
  }

  // In large text the card would fill the first screen, so it follows the rows.
  const foot = (
    <View style={[styles.column, styles.foot]}>
      {ruledOutToggle}
      {hasLargeText && firstPlace}
    </View>
  );

  return (
    <>
      <LongList
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={STAY_PUT}
        ListHeaderComponent={top}
        ListFooterComponent={foot}
      />
      <ScoreSheet
        collegeId={explainedId}
        standing={explained && { ...explained, scoredCount: scored.length }}
        visible={explainedId !== null}
        onClose={() => setExplainedId(null)}
        actions={scoreActions}
      />
      <HeadToHeadSheet
        pair={pair}
        rows={scored}
        onChange={setPair}
        onClose={() => setPair(null)}
      />
      <PlanVisitSheet
        visible={plannedId !== null}
        collegeId={plannedId}
        onClose={() => setPlannedId(null)}
      />
      <QuickRateSheet gaps={gaps} onClose={() => setGaps(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_WIDTH, paddingHorizontal: SPACE.gutter },
  top: { gap: SPACE.gap, paddingTop: SPACE.wide, paddingBottom: SPACE.tight },
  heading: { marginTop: SPACE.gutter },
  foot: { gap: SPACE.gap, paddingVertical: SPACE.wide },
  toggle: { alignSelf: 'center' },
});
