import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useProfileSheets } from '../ProfileSheets';

/** Asks for a `part` of About me where it would change the figures, or shows what was told. */
export default function AskBlock({ part, text, isTold }) {
  const { colors } = useTheme();
  const { askAboutMe } = useProfileSheets();
  const tone = isTold ? 'muted' : 'onPrimaryContainer';
  return (
    <Tappable
      onPress={() => askAboutMe(part)}
      style={[
        styles.strip,
        isTold ? styles.told : { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name="person-outline" tone={tone} />
      <Text
        variant={isTold ? 'bodyMedium' : 'labelMedium'}
        tone={tone}
        style={styles.words}
      >
        {isTold ? `About me: ${text}` : text}
      </Text>
      <Icon
        name={isTold ? 'edit' : 'chevron-right'}
        tone={isTold ? 'primary' : tone}
      />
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
  told: { marginVertical: -SPACE.gap },
  words: { flex: 1 },
});
