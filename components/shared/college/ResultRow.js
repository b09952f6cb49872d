import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE, TARGET } from '@/constants/Layout';
import { INTEREST_BY_ID } from '@/core/interest';
import { placeAndKind, rowFigures } from '@/core/search/rowFigures';
import { useReadAhead } from '@/hooks/colleges/useCollege';
import { useInterest } from '@/hooks/colleges/useInterest';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import InterestTag from './InterestTag';
import { openProfile } from './openProfile';

const PRICE_COLUMN = 1;

function Figure({ label, text, isStacked, isWide }) {
  return (
    <View
      style={isStacked ? styles.line : [styles.column, isWide && styles.wide]}
    >
      <Text
        variant={text ? 'labelMedium' : 'bodyMedium'}
        tone={text ? 'onSurface' : 'muted'}
      >
        {text ?? 'Not reported'}
      </Text>
      <Text variant="bodySmall" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** A college in Explore. Without `onFile`, as for a parent, it can't be saved. */
export default function ResultRow({ college, view, isFirstAnswer, onFile }) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  const [status] = useInterest(college.id);
  const interest = INTEREST_BY_ID[status];
  useReadAhead(college.id, isFirstAnswer);

  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Tappable
        role="link"
        onPress={() => openProfile(college.id)}
        style={styles.main}
      >
        <View style={onFile && styles.besideButton}>
          <Text variant="titleSmall">{college.name}</Text>
          <View style={styles.line}>
            <Text variant="bodyMedium" tone="muted" style={styles.place}>
              {placeAndKind(college, view)}
            </Text>
            {status && <InterestTag status={status} />}
          </View>
        </View>
        <View style={!isStacked && styles.figures}>
          {rowFigures(college, view).map((figure, at) => (
            <Figure
              key={at}
              {...figure}
              isStacked={isStacked}
              isWide={at === PRICE_COLUMN}
            />
          ))}
        </View>
      </Tappable>
      {onFile && (
        <Tappable
          aria-label={
            interest
              ? `Change ${college.name}, saved as ${interest.label}`
              : `Save ${college.name}`
          }
          onPress={() => onFile(college)}
          style={styles.file}
        >
          <Icon
            name={interest ? 'bookmark' : 'bookmark-border'}
            size={24}
            tone={interest ? 'primary' : 'muted'}
          />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACE.gutter, borderTopWidth: 1 },
  main: { gap: SPACE.gap, paddingVertical: SPACE.wide },
  besideButton: { paddingRight: TARGET - SPACE.gap },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.gap,
  },
  place: { flexShrink: 1, paddingVertical: 2 },
  figures: { flexDirection: 'row', gap: SPACE.gap },
  column: { flex: 1 },
  wide: { flex: 1.6 },
  file: {
    position: 'absolute',
    top: 2,
    right: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
