import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import OwnPrice from '@/components/shared/price/OwnPrice';
import CollegeQuestions from '@/components/shared/visit/questions/CollegeQuestions';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import BelowTheFold from '@/components/ui/layout/BelowTheFold';
import { SPACE } from '@/constants/Layout';
import {
  buildSection,
  digestOf,
  figuresOf,
  SECTIONS,
} from '@/core/profile/sections';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';
import BenchmarkSwitch from './BenchmarkSwitch';
import Block from './blocks/Block';
import Opening from './blocks/Opening';
import MoreLikeThis from './MoreLikeThis';
import PersonalOverview from './PersonalOverview';
import SectionDigest from './SectionDigest';
import { useBenchmark } from './useBenchmark';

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
      <MoreLikeThis college={college} />
      <SectionDigest
        entries={digestOf(college, meta, aboutMe)}
        onOpen={onOpen}
      />
    </View>
  );
}

const hasMedian = (block) => figuresOf(block).some(({ median }) => median);

/** One tab: a sentence, its blocks and their sources. */
export default function ProfileSection({
  sectionId,
  college,
  onOpen,
  onBringUp,
}) {
  const meta = useCatalogue((state) => state.meta);
  const [aboutMe] = useAboutMe();
  const benchmark = useBenchmark(college);
  const section = buildSection(sectionId, college, meta, aboutMe, benchmark);
  const { blocks } = section;
  const at = SECTIONS.findIndex(({ id }) => id === sectionId);
  const next = SECTIONS[at + 1];
  const isOverview = sectionId === 'overview';
  const above = blocks[0]?.isAboveLead ? 1 : 0;
  const firstCompared = blocks.find(hasMedian);

  const draw = (block) => (
    <Fragment
      key={
        block.part ?? `${block.type} ${block.title ?? blocks.indexOf(block)}`
      }
    >
      <Block {...block} onOpen={onOpen} onBringUp={onBringUp} />
      {block === firstCompared && <BenchmarkSwitch college={college} />}
    </Fragment>
  );

  return (
    <View
      role="tabpanel"
      aria-label={SECTIONS[at].label}
      style={styles.section}
    >
      {blocks.slice(0, above).map(draw)}
      <Opening
        text={section.lead}
        caption={section.detail}
        isQuiet={isOverview}
      />
      {sectionId === 'netPrice' && <OwnPrice collegeId={college.id} />}
      {blocks.slice(above, FIRST_BLOCKS).map(draw)}
      <BelowTheFold>
        {blocks.slice(FIRST_BLOCKS).map(draw)}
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
  personal: { gap: SPACE.section, paddingTop: SPACE.wide },
  notes: { gap: SPACE.gap, paddingTop: SPACE.tight },
  next: { alignSelf: 'flex-end', maxWidth: '100%' },
});
