import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import OwnPrice from '@/components/shared/price/OwnPrice';
import DealBreakers from '@/components/shared/score/DealBreakers';
import ScorePill from '@/components/shared/score/ScorePill';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { findMismatches } from '@/core/ranking/insights';
import {
  coverageText,
  mismatchText,
  standingText,
} from '@/core/ranking/wording';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useFitScore, useRanking } from '@/hooks/records/useRanking';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import CollegeNeeds from './needs/CollegeNeeds';
import MissingRatings from './score/MissingRatings';
import NoScoreYet from './score/NoScoreYet';
import PointsTable from './score/PointsTable';

/** It speaks to the student, so a parent doesn't get it. */
function HeartAgainstScore({ row }) {
  const mismatch = findMismatches(useRanking().rows).find(
    (it) => it.row === row
  );
  return useCanEdit() && mismatch ? (
    <Notice icon="lightbulb-outline">{mismatchText(mismatch)}</Notice>
  ) : null;
}

function ScoreDetails({ collegeId, onClose }) {
  const fit = useFitScore(collegeId);
  const { row, counted, score } = fit;

  function leaveFor(href, open = router.navigate) {
    onClose();
    open(href);
  }

  if (score === null)
    return (
      <>
        <DealBreakers collegeId={collegeId} />
        <CollegeNeeds collegeId={collegeId} />
        <OwnPrice collegeId={collegeId} />
        <NoScoreYet collegeId={collegeId} fit={fit} onLeave={leaveFor} />
      </>
    );

  return (
    <>
      <View style={styles.summary}>
        <ScorePill row={row} counted={counted} variant="displaySmall" />
        <View style={styles.words}>
          <Text variant="titleSmall">Fit Score, out of 100</Text>
          <Text variant="bodyMedium" tone="muted">
            {[standingText(fit), coverageText(row, counted)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </View>
      <DealBreakers collegeId={collegeId} />
      <HeartAgainstScore row={row} />
      <PointsTable row={row} counted={counted} onLeave={leaveFor} />
      <MissingRatings row={row} counted={counted} />
      <OwnPrice collegeId={collegeId} />
      <CollegeNeeds collegeId={collegeId} />
      <Text variant="bodySmall" tone="muted">
        A category’s weight sets the most points it can give, and each star
        earns a fifth of them. Needs, prices, statistics and deal-breakers never
        enter the score.
      </Text>
    </>
  );
}

/**
 * Where a college's score came from. `actions`, each `{label, icon, onPress}`,
 * go at its foot.
 */
export default function ScoreSheet({ collegeId, visible, onClose, actions }) {
  const college = useCollege(collegeId);
  const { row } = useFitScore(collegeId);
  const pinsActions = !useHasLargeText();
  const buttons = actions && (
    <View style={styles.actions}>
      {actions.map(({ label, icon, onPress }) => (
        <Button
          key={label}
          mode="tonal"
          compact
          icon={icon}
          onPress={onPress}
          style={styles.action}
        >
          {label}
        </Button>
      ))}
    </View>
  );
  return (
    <Sheet
      visible={visible}
      title={row?.college.name ?? college?.name ?? 'Fit Score'}
      onClose={onClose}
      footer={pinsActions && buttons}
    >
      <ScoreDetails collegeId={collegeId} onClose={onClose} />
      {!pinsActions && buttons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.wide },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  action: { flexGrow: 1 },
});
