import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LabeledValue from './LabeledValue';
import Paged from './Paged';

function Columns({ cells, ...look }) {
  return cells.map((cell, index) => (
    <Text
      key={index}
      {...look}
      tone={typeof cell === 'number' ? 'onSurface' : 'muted'}
      style={styles.cell}
    >
      {cell ?? '–'}
    </Text>
  ));
}

/** A table of rosters, which large text turns into a list. */
export default function TeamsBlock({ title, caption, figure, figures }) {
  const { colors } = useTheme();
  const isTable = !useHasLargeText();
  const rule = { borderColor: colors.outlineVariant };
  return (
    <BlockCard
      title={title}
      caption={caption}
      figure={figure}
      style={styles.card}
    >
      {isTable && (
        <View aria-hidden style={styles.head}>
          <Columns cells={['Women', 'Men']} variant="labelSmall" />
        </View>
      )}
      <Paged
        items={figures}
        first={8}
        step={figures.length}
        draw={(team) => (
          <FigureButton key={team.id} figure={team} style={[styles.row, rule]}>
            <View style={styles.name}>
              <LabeledValue {...team} text={isTable ? undefined : team.text} />
            </View>
            {isTable && (
              <Columns cells={[team.women, team.men]} variant="labelMedium" />
            )}
          </FigureButton>
        )}
      />
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.tight },
  head: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingVertical: SPACE.tight,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.tight,
    borderTopWidth: 1,
  },
  name: { flex: 1 },
  cell: { width: 60, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
