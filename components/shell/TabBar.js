import { StyleSheet, View } from 'react-native';
import { Badge, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LiveVisitBar from '@/components/shared/visit/LiveVisitBar';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import Dock from '@/components/ui/layout/Dock';
import { RADIUS, READABLE_WIDTH } from '@/constants/Layout';
import { useTextScale } from '@/hooks/screen/useTextScale';
import { useWaitingByTab } from './useWaitingByTab';

// Five labels must share a phone's width, so they alone stop growing.
const LABEL = { fontSize: 12, lineHeight: 16 };
const LARGEST_LABEL_SCALE = 1.35;

export default function TabBar({ tabs, current, onSelect }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const waiting = useWaitingByTab();
  const scale = Math.min(useTextScale(), LARGEST_LABEL_SCALE);
  const labelSize = {
    fontSize: LABEL.fontSize * scale,
    lineHeight: LABEL.lineHeight * scale,
  };
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: bottom,
  };

  return (
    <Dock role="navigation">
      <LiveVisitBar />
      <View style={[styles.bar, look]}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ name, label, icon }) => {
            const isCurrent = name === current;
            const tone = isCurrent ? 'primary' : 'muted';
            return (
              <Tappable
                key={name}
                role="tab"
                aria-selected={isCurrent}
                accessibilityHint={
                  waiting[name] ? `${waiting[name]} to answer` : undefined
                }
                onPress={() => onSelect(name)}
                style={styles.tab}
              >
                <View
                  style={[
                    styles.pill,
                    isCurrent && { backgroundColor: colors.primaryContainer },
                  ]}
                >
                  <Icon name={icon} size={24} tone={tone} />
                  {waiting[name] > 0 && (
                    <Badge aria-hidden size={18} style={styles.badge}>
                      {waiting[name]}
                    </Badge>
                  )}
                </View>
                <Text
                  variant="labelSmall"
                  tone={tone}
                  allowFontScaling={false}
                  style={labelSize}
                >
                  {label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...READABLE_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  badge: { position: 'absolute', top: -2, right: 2 },
  pill: {
    width: 56,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
