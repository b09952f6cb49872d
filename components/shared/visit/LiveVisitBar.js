import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import { useIsKeyboardOpen } from '@/hooks/screen/useIsKeyboardOpen';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { openVisit } from './openVisit';
import VisitTimer from './VisitTimer';

function Bar({ visit }) {
  const { colors } = useTheme();
  const name = useCollegeName(visit.collegeId);
  const hasLargeText = useHasLargeText();
  return (
    <Tappable
      aria-label={`Open the live visit at ${name}`}
      onPress={() => openVisit(visit.id)}
      style={[styles.bar, { backgroundColor: colors.primary }]}
    >
      <View style={styles.content}>
        <Icon name="sensors" tone="onFill" />
        <Text
          variant="labelMedium"
          tone="onFill"
          numberOfLines={2}
          style={styles.name}
        >
          {hasLargeText ? 'Live Visit' : `Live at ${name}`}
        </Text>
        <VisitTimer
          startedAt={visit.startedAt}
          variant="labelMedium"
          tone="onFill"
        />
        <Icon name="chevron-right" tone="onFill" />
      </View>
    </Tappable>
  );
}

/** The way back to a running visit. It gives its room to the keyboard. */
export default function LiveVisitBar() {
  const visit = useLiveVisit();
  const isKeyboardOpen = useIsKeyboardOpen();
  return visit && !isKeyboardOpen ? <Bar visit={visit} /> : null;
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  content: {
    ...READABLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.gap,
  },
  name: { flex: 1 },
});
