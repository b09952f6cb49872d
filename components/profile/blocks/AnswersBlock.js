import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Chip from '@/components/ui/controls/Chip';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useProfileSheets } from '../ProfileSheets';
import { SECTION_ICONS } from '../sectionIcons';
import BlockCard from './BlockCard';
import LabeledValue from './LabeledValue';

function Answer({ label, text, note, isMissing, sectionId, onOpen }) {
  const { colors } = useTheme();
  const hasRoomForIcon = !useHasLargeText();
  // Without icons, only a rule shows where one answer ends.
  const rule = !hasRoomForIcon && [
    styles.ruled,
    { borderColor: colors.outlineVariant },
  ];
  const Container = onOpen ? Tappable : View;
  return (
    <Container
      onPress={onOpen && (() => onOpen(sectionId))}
      style={[styles.row, rule]}
    >
      {hasRoomForIcon && (
        <Icon name={SECTION_ICONS[sectionId]} tone="primary" />
      )}
      <View style={styles.words}>
        <LabeledValue
          label={label}
          value={isMissing ? null : text}
          text={text}
          isStrong
        />
        {note ? (
          <Text variant="bodySmall" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {onOpen && <Icon name="chevron-right" style={styles.chevron} />}
    </Container>
  );
}

/** The college's answers to About me, and chips that ask for the rest. */
export default function AnswersBlock({
  title,
  caption,
  part,
  answers,
  asks = [],
  opensTabs,
  onOpen,
}) {
  const { askAboutMe } = useProfileSheets();
  // With its first answer, the card moves to the top of its tab.
  const showAnswers = () => onOpen('overview');
  const edit = answers.length > 0 && (
    <Button
      mode="text"
      compact
      aria-label={`Edit ${opensTabs ? 'About me' : title.toLowerCase()}`}
      onPress={() => askAboutMe(part)}
      style={styles.edit}
    >
      Edit
    </Button>
  );
  return (
    <BlockCard
      title={title}
      caption={caption}
      action={edit}
      style={styles.card}
    >
      {answers.map((answer) => (
        <Answer
          key={answer.id}
          {...answer}
          onOpen={opensTabs ? onOpen : undefined}
        />
      ))}
      {asks.length > 0 && (
        <View role="group" aria-label="Add to About me" style={styles.asks}>
          {asks.map((ask) => (
            <Chip
              key={ask.part}
              icon="add"
              label={ask.label}
              onPress={() => askAboutMe(ask.part, showAnswers)}
            />
          ))}
        </View>
      )}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap, paddingBottom: SPACE.wide },
  edit: { margin: -SPACE.wide },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.wide },
  ruled: { borderTopWidth: 1, paddingTop: SPACE.gap },
  words: { flex: 1 },
  chevron: { marginHorizontal: -SPACE.gap },
  asks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
});
