import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import SearchField from '@/components/ui/forms/SearchField';
import BelowTheFold from '@/components/ui/layout/BelowTheFold';
import { SPACE } from '@/constants/Layout';
import { findPrograms, programFigures } from '@/core/profile/programs';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useCatalogue } from '@/stores/catalogue';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LabeledValue from './LabeledValue';
import Paged from './Paged';

const SHOWN_AT_FIRST = 6;
const FIRST_SCREEN = 2;

function Pay({ figure, style }) {
  const { shortLabel, value, text, median } = figure;
  return (
    <FigureButton figure={figure} style={[styles.pay, style]}>
      <Text variant="bodyMedium" tone="muted">
        {shortLabel}{' '}
        {value === null ? (
          'not reported'
        ) : (
          <Text variant="labelMedium">{text}</Text>
        )}
      </Text>
      {median && (
        <Text variant="bodySmall" tone="muted">
          {median.key} {median.text}
        </Text>
      )}
    </FigureButton>
  );
}

function Program({ program, college }) {
  const { colors } = useTheme();
  const meta = useCatalogue((state) => state.meta);
  const isStacked = useHasLargeText();
  const { graduates, pay } = programFigures(program, college, meta);
  return (
    <View style={[styles.program, { borderColor: colors.outlineVariant }]}>
      <FigureButton figure={graduates} style={styles.name}>
        <LabeledValue
          label={graduates.label}
          qualifier={`${graduates.qualifier} · ${graduates.text}`}
          isOwn={program.isOwn}
          isStrong
        />
      </FigureButton>
      {pay.length > 0 && (
        <View style={!isStacked && styles.pair}>
          {pay.map((figure) => (
            <Pay
              key={figure.id}
              figure={figure}
              style={!isStacked && styles.half}
            />
          ))}
        </View>
      )}
      {program.isShared && (
        <Text variant="bodySmall" tone="muted" style={styles.shared}>
          Reported for several campuses together
        </Text>
      )}
    </View>
  );
}

export default function MajorsBlock({
  title,
  caption,
  figure,
  college,
  programs,
  onBringUp,
}) {
  const field = useRef(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const found = findPrograms(programs, query);

  function draw(program, index) {
    const key = `${program.cip} ${program.award}`;
    const row = <Program key={key} program={program} college={college} />;
    return index < FIRST_SCREEN ? (
      row
    ) : (
      <BelowTheFold key={key}>{row}</BelowTheFold>
    );
  }

  return (
    <BlockCard title={title} caption={caption} figure={figure}>
      {programs.length > SHOWN_AT_FIRST && (
        <View ref={field} collapsable={false}>
          <SearchField
            label="Search its majors"
            placeholder="Search its majors"
            value={typed}
            onChangeText={setTyped}
            onFocus={() => onBringUp(field.current)}
          />
        </View>
      )}
      <View style={styles.rows}>
        <Paged
          key={query}
          items={found}
          first={SHOWN_AT_FIRST}
          step={30}
          draw={draw}
        />
      </View>
      {found.length === 0 && (
        <Text role="status" variant="bodyMedium" tone="muted">
          Nothing by that name had graduates. It may be new, or part of another
          major, so try a broader word or ask the college.
        </Text>
      )}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -SPACE.gap },
  program: { paddingVertical: SPACE.tight, borderTopWidth: 1 },
  name: { justifyContent: 'center', paddingTop: SPACE.tight },
  pair: { flexDirection: 'row', gap: SPACE.gap },
  pay: { paddingTop: 2 },
  shared: { paddingBottom: SPACE.tight },
  half: { flex: 1 },
});
