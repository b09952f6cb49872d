import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { KEPT } from '@/constants/StoredKeys';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import AboutMeSheet from './AboutMeSheet';

const TONE = 'onPrimaryContainer';

/** Offers the family's own prices in place of averages, until answered or dismissed. */
export default function PricePrompt({ style }) {
  const { colors } = useTheme();
  const [{ homeState, incomeBracket }] = useAboutMe();
  const [isDismissed, setIsDismissed] = useKeptState(
    KEPT.pricePromptDismissed,
    false
  );
  const hasLargeText = useHasLargeText();
  const [isAsking, setIsAsking] = useState(false);
  if (isDismissed || homeState || incomeBracket) return null;

  return (
    <View
      style={[
        styles.prompt,
        { backgroundColor: colors.primaryContainer },
        style,
      ]}
    >
      <Tappable onPress={() => setIsAsking(true)} style={styles.offer}>
        {!hasLargeText && <Icon name="payments" size={24} tone={TONE} />}
        <View style={styles.words}>
          <Text variant="labelMedium" tone={TONE}>
            See what your family would pay
          </Text>
          {!hasLargeText && (
            <Text variant="bodySmall" tone={TONE}>
              Add your state and income range.
            </Text>
          )}
        </View>
      </Tappable>
      <IconButton
        icon="close"
        label="Dismiss"
        size={20}
        tone={TONE}
        onPress={() => setIsDismissed(true)}
      />
      <AboutMeSheet
        part="price"
        visible={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
  },
  offer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    paddingLeft: SPACE.wide,
    paddingVertical: SPACE.gap,
  },
  words: { flex: 1 },
});
