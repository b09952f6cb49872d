import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import SwitchRow from '@/components/ui/controls/SwitchRow';
import { SPACE } from '@/constants/Layout';
import { MAX_WEIGHT } from '@/core/categories';
import { ratingGaps } from '@/core/ranking/gaps';
import { countOf } from '@/core/words';
import { useRecord } from '@/hooks/records/useRecordsOf';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';
import WeightSlider from './WeightSlider';

/** Offers to rate a category at the colleges that were scored without it. */
function UnratedOffer({ colleges, category, label, onRate }) {
  const rated = colleges.filter(({ stars }) => Object.keys(stars).length > 0);
  const gaps = ratingGaps(rated, [category]);
  if (gaps.length === 0) return null;
  return (
    <Button
      mode="text"
      compact
      icon="star-outline"
      onPress={() => onRate(gaps)}
      style={styles.offer}
    >
      Rate {label} at {countOf(gaps.length, 'college')}
    </Button>
  );
}

/** For an own category: the way to rename or delete it, and whether the server has refused it. */
function OwnTools({ category, onEdit }) {
  const isRefused = useRecord('category', category.id)?.syncState === 'failed';
  return (
    <>
      {isRefused && (
        <Text variant="bodySmall" tone="error">
          Only on this device. The sync list says why.
        </Text>
      )}
      <Button
        mode="text"
        compact
        icon="edit"
        aria-label={`Rename or delete ${category.label}`}
        onPress={() => onEdit({ category })}
        style={styles.offer}
      >
        Rename or delete
      </Button>
    </>
  );
}

/** Without `onRate` and `onEdit`, which are the student's, it only sets the weight. */
export default function WeightRow({
  category: described,
  enabled,
  weight,
  share,
  colleges,
  onPreview,
  onChange,
  onRate,
  onEdit,
}) {
  const { id: category, label, icon, covers, isOwn } = described;
  const { colors } = useTheme();
  const minWidth = 38 * useTextScale();
  const hasLargeText = useHasLargeText();
  const setWeight = (to) => onChange(category, { weight: to });

  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <SwitchRow
        icon={hasLargeText ? null : icon}
        title={label}
        detail={hasLargeText ? null : covers}
        value={enabled}
        onChange={(isOn) => onChange(category, { enabled: isOn })}
        style={enabled && styles.switchOn}
      />
      {enabled && (
        <>
          <View style={styles.controls}>
            <IconButton
              icon="remove"
              repeats
              label={`Lower ${label}`}
              disabled={weight === 0}
              onPress={() => setWeight(weight - 1)}
            />
            <WeightSlider
              label={`${label} weight`}
              valueText={`${weight} of ${MAX_WEIGHT}, ${share}% of the whole`}
              value={weight}
              onMove={(to) => onPreview(category, to)}
              onSettle={setWeight}
            />
            <IconButton
              icon="add"
              repeats
              label={`Raise ${label}`}
              disabled={weight === MAX_WEIGHT}
              onPress={() => setWeight(weight + 1)}
            />
            <View aria-hidden style={[styles.reading, { minWidth }]}>
              <Text variant="titleSmall">{weight}</Text>
              <Text variant="labelSmall" tone="muted">
                {share}%
              </Text>
            </View>
          </View>
          {onRate && (
            <UnratedOffer
              colleges={colleges}
              category={category}
              label={label}
              onRate={onRate}
            />
          )}
        </>
      )}
      {isOwn && onEdit && <OwnTools category={described} onEdit={onEdit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  switchOn: { paddingBottom: 0 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -10,
    paddingBottom: 2,
  },
  reading: { alignItems: 'center', marginHorizontal: SPACE.tight },
  offer: {
    alignSelf: 'flex-start',
    marginTop: -SPACE.tight,
    paddingHorizontal: 2,
  },
});
