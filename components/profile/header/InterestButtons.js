import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { INTERESTS } from '@/core/interest';
import { useInterest } from '@/hooks/colleges/useInterest';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** Love, Like and Not Interested. Pressing the chosen one takes the college off the list. */
export default function InterestButtons({ collegeId }) {
  const { colors } = useTheme();
  const [status, setStatus] = useInterest(collegeId);

  const hasLargeText = useHasLargeText();
  return (
    <View role="group" aria-label="Your interest" style={styles.row}>
      {INTERESTS.map(({ id, label, icon }) => {
        const isChosen = id === status;
        // Its name would push the row onto a second line, so it shows once chosen.
        const isNamed = id !== 'not_interested' || isChosen || hasLargeText;
        const tone = isChosen ? 'onPrimaryContainer' : 'onSurface';
        const look = isChosen
          ? {
              backgroundColor: colors.primaryContainer,
              borderColor: colors.primary,
            }
          : { borderColor: colors.outline };
        return (
          <Tappable
            key={id}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={label}
            onPress={() => setStatus(isChosen ? null : id)}
            style={[styles.button, look]}
          >
            <Icon
              name={isChosen ? 'check' : icon}
              size={18}
              tone={isChosen ? 'primary' : 'muted'}
            />
            {isNamed && (
              <Text variant="labelMedium" tone={tone} style={styles.label}>
                {label}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
