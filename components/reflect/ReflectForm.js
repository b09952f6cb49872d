import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import Dock from '@/components/ui/layout/Dock';
import Page from '@/components/ui/layout/Page';
import Section from '@/components/ui/layout/Section';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { isPartlyRated } from '@/core/ranking/fitScore';
import { coverageText, standingText } from '@/core/ranking/wording';
import { dealBreakersText } from '@/core/visits/dealBreakers';
import { dayText } from '@/core/visits/times';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollege } from '@/hooks/colleges/useCollege';
import { currentFit, useRanking } from '@/hooks/records/useRanking';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { askToConfirm, showToast } from '@/stores/ui/messages';
import Questions from './Questions';
import Ratings from './Ratings';
import { useReflection } from './useReflection';

function savedMessage(fit) {
  if (fit.needsWeights) return 'Saved. Set weights in Rank to get a Fit Score.';
  if (fit.score === null)
    return 'Saved. Add stars any time to get a Fit Score.';
  const dealBreakers = dealBreakersText(fit.row.college.dealBreakers);
  return [
    `Saved. Fit Score ${fit.score}`,
    isPartlyRated(fit.row, fit.counted) && coverageText(fit.row, fit.counted),
    standingText(fit),
    dealBreakers && `has ${dealBreakers}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "4 of 7 rated, 1 not seen", from each category's stars. */
function progressText(stars, isBrief) {
  const rated = stars.filter(Boolean).length;
  const unseen = stars.filter((each) => each !== undefined).length - rated;
  return `${rated} of ${stars.length} rated${unseen && !isBrief ? `, ${unseen} not seen` : ''}`;
}

export default function ReflectForm({ visit }) {
  const zone = useCampusZone(visit.collegeId);
  const { collegeId } = visit;
  const { colors } = useTheme();
  const college = useCollege(collegeId);
  const reflection = useReflection(visit.id);
  const [isSaving, setIsSaving] = useState(false);
  const hasLargeText = useHasLargeText();
  const page = useRef(null);
  const asked = useRanking().weights.filter(({ enabled }) => enabled);
  const { ratings, answers } = reflection;

  async function save() {
    if (!reflection.isValid) {
      page.current.scrollToEnd();
      return showToast('One answer is too long. Shorten it, then save.');
    }
    setIsSaving(true);
    const isSaved = await reflection.save();
    setIsSaving(false);
    if (!isSaved) return;
    showToast(savedMessage(currentFit(collegeId)));
    router.dismissTo(`/college/${collegeId}?from=reflect`);
  }

  async function discard() {
    const agreed = await askToConfirm({
      title: 'Discard this draft?',
      message: 'The stars and answers that you haven’t saved will be lost.',
      confirmLabel: 'Discard draft',
      destructive: true,
    });
    if (agreed) reflection.discard();
  }

  return (
    <>
      <Page ref={page}>
        <View style={styles.intro}>
          <Text
            variant={hasLargeText ? 'titleMedium' : 'headlineSmall'}
            heading={2}
          >
            How was {college?.name ?? 'your visit'}?
          </Text>
          <Text variant="bodyMedium" tone="muted">
            {dayText(visit.startedAt, zone)}. Skip anything, or change it later.
          </Text>
          {reflection.isResumed && (
            <Notice
              icon="edit-note"
              action={
                <Button mode="text" compact onPress={discard}>
                  Discard
                </Button>
              }
            >
              Your draft is here. Save to make it count.
            </Notice>
          )}
          {answers.setAside.length > 0 && (
            <Notice icon="edit-note">
              An answer was saved after you began a draft of it. Both are under
              “In your own words”.
            </Notice>
          )}
          <Ratings visit={visit} ratings={ratings} />
        </View>
        <Section title="In your own words">
          <Text variant="bodyMedium" tone="muted">
            Only you can read these, not a linked parent.
          </Text>
          <Questions visitId={visit.id} answers={answers} />
        </Section>
      </Page>
      <Dock style={[styles.foot, { borderColor: colors.outlineVariant }]}>
        <View style={styles.footRow}>
          <Text variant="bodyMedium" tone="muted" style={styles.half}>
            {progressText(
              asked.map(({ category }) => ratings.values[category]),
              hasLargeText
            )}
          </Text>
          <Button busy={isSaving} onPress={save} style={styles.half}>
            Save
          </Button>
        </View>
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACE.wide },
  foot: { borderTopWidth: 1 },
  footRow: {
    ...READABLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
  },
  half: { flex: 1 },
});
