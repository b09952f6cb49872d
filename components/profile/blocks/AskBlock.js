import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useProfileSheets } from '../ProfileSheets';

const TONE = 'onPrimaryContainer';

/** Asks for About me where it would change the figures, or shows what was told. */
export default function AskBlock({ text, isTold }) {
  const { colors } = useTheme();
  const { askAboutMe } = useProfileSheets();
  return (
    <Tappable
      onPress={askAboutMe}
      style={[styles.strip, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name="person-outline" size={24} tone={TONE} />
      <View style={styles.words}>
        <Text variant="labelMedium" tone={TONE}>
          {isTold ? 'About me' : text}
        </Text>
        <Text variant="bodySmall" tone={TONE}>
          {isTold ? text : 'Optional, and private unless you share it'}
        </Text>
      </View>
      <Icon name={isTold ? 'edit' : 'chevron-right'} tone={TONE} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.wide,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
