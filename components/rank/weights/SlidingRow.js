import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import ScorePill from '@/components/shared/score/ScorePill';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { placeText, spokenFit } from '@/core/ranking/wording';
import PlaceNumber from '../PlaceNumber';

const SLIDE_MS = 240;

/** A row that slides to `top`. `climb` is the places it has gained, or lost. */
export default function SlidingRow({
  top,
  height,
  row,
  counted,
  nameLines,
  climb,
}) {
  const { place, college } = row;
  const { colors } = useTheme();
  const moved =
    climb === 0 ? '' : `, ${climb > 0 ? 'up' : 'down'} ${Math.abs(climb)}`;
  const slide = useAnimatedStyle(
    () => ({
      transform: [{ translateY: withTiming(top, { duration: SLIDE_MS }) }],
    }),
    [top]
  );
  const tone = climb > 0 ? 'pro' : 'muted';

  return (
    <Animated.View
      accessible
      role="listitem"
      aria-label={`${placeText(row)}, ${college.name}, ${spokenFit(row, counted)}${moved}`}
      style={[
        styles.row,
        { height, backgroundColor: colors.background },
        slide,
      ]}
    >
      <PlaceNumber place={place} />
      <Text
        variant={nameLines > 1 ? 'labelSmall' : 'labelMedium'}
        numberOfLines={nameLines}
        ellipsizeMode="middle"
        style={styles.name}
      >
        {college.name}
      </Text>
      {climb !== 0 && (
        <View style={styles.climb}>
          <Icon
            name={climb > 0 ? 'arrow-upward' : 'arrow-downward'}
            size={14}
            tone={tone}
          />
          <Text variant="labelSmall" tone={tone}>
            {Math.abs(climb)}
          </Text>
        </View>
      )}
      <ScorePill
        row={row}
        counted={counted}
        isTop={place === 1}
        variant="titleSmall"
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: { flex: 1, paddingRight: SPACE.gap },
  climb: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.gap,
  },
});
