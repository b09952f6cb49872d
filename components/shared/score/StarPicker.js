import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Chip from '@/components/ui/controls/Chip';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { UNSEEN } from '@/core/categories';
import { spokenStars } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

const STARS = [1, 2, 3, 4, 5];
const ALIGNMENTS = ['left', 'center', 'right'];

function Anchors({ anchors, stars }) {
  const isStacked = useHasLargeText();
  return (
    <View aria-hidden style={!isStacked && styles.anchors}>
      {Object.entries(anchors).map(([value, words], index) => (
        <Text
          key={value}
          variant="bodySmall"
          tone={Number(value) === stars ? 'primary' : 'muted'}
          style={!isStacked && { flex: 1, textAlign: ALIGNMENTS[index] }}
        >
          {isStacked ? `${value} ★  ${words}` : words}
        </Text>
      ))}
    </View>
  );
}

/** One to five stars, with the `anchors` that say what they mean. Or UNSEEN. */
export default function StarPicker({ title, icon, anchors, stars, onChange }) {
  const hasLargeText = useHasLargeText();
  const isUnseen = stars !== undefined && !stars;

  return (
    <View role="radiogroup" aria-label={title}>
      <View style={styles.head}>
        {icon && <Icon name={icon} size={24} tone="primary" />}
        <Text
          variant="titleSmall"
          style={hasLargeText ? styles.titleAlone : styles.title}
        >
          {title}
        </Text>
        <Chip
          role="radio"
          label="Didn’t see"
          selected={isUnseen}
          onPress={() => !isUnseen && onChange(UNSEEN)}
        />
      </View>
      <View style={styles.stars}>
        {STARS.map((value) => (
          <Tappable
            key={value}
            role="radio"
            aria-checked={value === stars}
            aria-label={[spokenStars(value), anchors[value]]
              .filter(Boolean)
              .join(': ')}
            onPress={() => value !== stars && onChange(value)}
            style={styles.star}
          >
            <Icon
              name={value <= stars ? 'star' : 'star-border'}
              size={38}
              tone={value <= stars ? 'primary' : 'outline'}
            />
          </Tappable>
        ))}
      </View>
      <Anchors anchors={anchors} stars={stars} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.gap,
  },
  title: { flex: 1 },
  titleAlone: { flexGrow: 1, flexShrink: 1 },
  stars: { flexDirection: 'row', justifyContent: 'space-between' },
  star: {
    flex: 1,
    maxWidth: 56,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  anchors: { flexDirection: 'row', gap: SPACE.wide },
});
