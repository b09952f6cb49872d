import { BottomTabBar } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LiveVisitBar from '@/components/shared/visit/LiveVisitBar';
import Icon from '@/components/ui/content/Icon';
import Tappable from '@/components/ui/controls/Tappable';
import Dock from '@/components/ui/layout/Dock';
import { RADIUS, READABLE_WIDTH } from '@/constants/Layout';
import { useTextScale } from '@/hooks/screen/useTextScale';

// Five labels must share a phone's width, so they alone stop growing.
const LARGEST_LABEL_SCALE = 1.35;
const HEIGHT_WITHOUT_LABEL = 42;

/** The options that give the router's tab bar our look. */
export function useTabBarLook() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const scale = Math.min(useTextScale(), LARGEST_LABEL_SCALE);
  const label = { fontSize: 12 * scale, lineHeight: 16 * scale };
  const height = HEIGHT_WITHOUT_LABEL + label.lineHeight + bottom;
  return {
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: [styles.label, label],
    tabBarIconStyle: styles.icon,
    tabBarBadgeStyle: { backgroundColor: colors.error, color: colors.onError },
    tabBarStyle: [styles.tabs, { height }],
  };
}

function Pill({ icon, isCurrent }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.primaryContainer };
  return (
    <View style={[styles.pill, isCurrent && fill]}>
      <Icon name={icon} size={24} tone={isCurrent ? 'primary' : 'muted'} />
    </View>
  );
}

export const tabOptions = ({ label, icon }, waiting) => ({
  title: label,
  tabBarBadge: waiting || undefined,
  tabBarIcon: ({ focused }) => <Pill icon={icon} isCurrent={focused} />,
  tabBarButton: ({ href, ...button }) => (
    <Tappable
      {...button}
      role="tab"
      aria-label={label}
      accessibilityHint={waiting ? `${waiting} to answer` : undefined}
      android_ripple={undefined}
    />
  ),
});

/** The router's tab bar, with the running visit above it. */
export default function TabBar(props) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  return (
    <Dock role="navigation">
      <LiveVisitBar />
      <View style={[styles.bar, look]}>
        <BottomTabBar {...props} />
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    ...READABLE_WIDTH,
    backgroundColor: 'transparent',
    borderTopWidth: 0,
    elevation: 0,
  },
  icon: { width: 56, marginBottom: 2 },
  // Wider than its tab's padding, so that no label is cut on a small phone.
  label: { fontFamily: 'System', fontWeight: '600', maxWidth: '130%' },
  pill: {
    width: 56,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
