import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import CollegePicker from '@/components/shared/college/CollegePicker';
import { openProfile } from '@/components/shared/college/openProfile';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import EmptyState from '@/components/ui/feedback/EmptyState';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { MOST_COMPARED } from '@/core/compare/slots';
import { cityAndState, goneLabel } from '@/core/search/rowFigures';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import {
  addToComparison,
  removeFromComparison,
  reportFull,
} from '@/stores/actions/comparison';
import { useCatalogue } from '@/stores/catalogue';
import { showToast } from '@/stores/ui/messages';
import SeriesKey from './SeriesKey';

function Slot({ collegeId, series }) {
  const { colors } = useTheme();
  const college = useCollege(collegeId);
  const meta = useCatalogue((state) => state.meta);
  const name = useCollegeName(collegeId);
  return (
    <View
      role="listitem"
      style={[styles.slot, { borderColor: colors.outlineVariant }]}
    >
      <SeriesKey series={series} />
      <Tappable
        role="link"
        onPress={() => openProfile(collegeId)}
        style={styles.college}
      >
        <Text variant="titleSmall">{name}</Text>
        <Text variant="bodyMedium" tone="muted">
          {college ? cityAndState(college) : 'No longer listed'}
          {college?.closed && ` · ${goneLabel(college, meta)}`}
        </Text>
      </Tappable>
      <IconButton
        icon="close"
        tone="muted"
        label={`Remove ${name}`}
        onPress={() => removeFromComparison(collegeId)}
      />
    </View>
  );
}

export default function Slots({ collegeIds }) {
  const [isPicking, setPicking] = useState(false);
  const count = collegeIds.length;

  function pick({ id, name }) {
    setPicking(false);
    if (collegeIds.includes(id)) showToast(`${name} is already here`);
    else addToComparison(id);
  }

  const addButton = (
    <Button
      mode={count === 0 ? 'filled' : 'outlined'}
      compact={count > 0}
      icon="add"
      onPress={() => (count < MOST_COMPARED ? setPicking(true) : reportFull())}
    >
      Add a college
    </Button>
  );

  return (
    <>
      {count === 0 ? (
        <EmptyState
          icon="compare-arrows"
          title="See colleges side by side"
          message={`Choose up to ${MOST_COMPARED} to compare their admissions, costs, outcomes and visit ratings.`}
        >
          {addButton}
        </EmptyState>
      ) : (
        <Section
          title="Colleges"
          action={
            <Text variant="labelMedium" tone="muted" aria-live="polite">
              {`${count} of ${MOST_COMPARED}`}
            </Text>
          }
        >
          <View role="list">
            {collegeIds.map((id, series) => (
              <Slot key={id} collegeId={id} series={series} />
            ))}
          </View>
          {addButton}
        </Section>
      )}
      <CollegePicker
        visible={isPicking}
        title="Add to Compare"
        except={collegeIds}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    borderTopWidth: 1,
  },
  college: { flex: 1, paddingVertical: SPACE.gap },
});
