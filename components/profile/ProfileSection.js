import { StyleSheet, View } from 'react-native';
import CollegeQuestions from '@/components/shared/visit/CollegeQuestions';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import BelowTheFold from '@/components/ui/layout/BelowTheFold';
import { SPACE } from '@/constants/Layout';
import { buildSection, digestOf, SECTIONS } from '@/core/profile/sections';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useCatalogue } from '@/stores/catalogue';
import Block from './blocks/Block';
import PersonalOverview from './PersonalOverview';
import SectionDigest from './SectionDigest';

const FIRST_BLOCKS = 2;

function Footnotes({ unreported, similar, sources }) {
  const notes = [
    unreported.length > 0 && `Not reported: ${unreported.join('; ')}.`,
    similar,
    sources.length > 0 &&
      `Tap any figure for its meaning and year. Sources: ${sources.join('; ')}.`,
  ].filter(Boolean);
  return notes.length > 0 ? (
    <View style={styles.notes}>
      {notes.map((note) => (
        <Text key={note} variant="bodySmall" tone="muted">
          {note}
        </Text>
      ))}
    </View>
  ) : null;
}

function OverviewRest({ college, meta, aboutMe, onOpen }) {
  return (
    <View style={styles.personal}>
      <PersonalOverview college={college} />
      <CollegeQuestions collegeId={college.id} />
      <SectionDigest
        entries={digestOf(college, meta, aboutMe)}
        onOpen={onOpen}
      />
    </View>
  );
}

const drawBlock = (block, index) => (
  <Block key={`${block.type} ${block.title ?? index}`} {...block} />
);

/** One tab: a sentence, its blocks and their sources. */
export default function ProfileSection({ sectionId, college, onOpen }) {
  const leadVariant = useHasLargeText() ? 'titleSmall' : 'titleLarge';
  const meta = useCatalogue((state) => state.meta);
  const [aboutMe] = useAboutMe();
  const section = buildSection(sectionId, college, meta, aboutMe);
  const at = SECTIONS.findIndex(({ id }) => id === sectionId);
  const next = SECTIONS[at + 1];
  const isOverview = sectionId === 'overview';

  return (
    <View
      role="tabpanel"
      aria-label={SECTIONS[at].label}
      style={styles.section}
    >
      <View style={styles.opening}>
        <Text variant={isOverview ? 'bodyLarge' : leadVariant}>
          {section.lead}
        </Text>
        {section.detail ? <Text tone="muted">{section.detail}</Text> : null}
      </View>
      {section.blocks.slice(0, FIRST_BLOCKS).map(drawBlock)}
      <BelowTheFold>
        {section.blocks.slice(FIRST_BLOCKS).map(drawBlock)}
        {isOverview && (
          <OverviewRest
            college={college}
            meta={meta}
            aboutMe={aboutMe}
            onOpen={onOpen}
          />
        )}
        <Footnotes {...section} />
        {next && !isOverview && (
          <Button
            mode="text"
            icon="arrow-forward"
            onPress={() => onOpen(next.id)}
            style={styles.next}
          >
            Next: {next.label}
          </Button>
        )}
      </BelowTheFold>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.wide },
  opening: { gap: SPACE.tight, paddingBottom: SPACE.tight },
  personal: { gap: SPACE.section, paddingTop: SPACE.wide },
  notes: { gap: SPACE.gap, paddingTop: SPACE.tight },
  next: { alignSelf: 'flex-end', maxWidth: '100%' },
});
