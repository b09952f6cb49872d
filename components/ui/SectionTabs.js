import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import Tappable from './Tappable';
import Text from './Text';

// Leaves part of the previous tab in view, to show that the row scrolls.
const PEEK = 72;

/** A row of top tabs, `{id, label}`. They share the width, and scroll if they need more. */
export default function SectionTabs({ tabs, value, onChange }) {
  const { colors } = useTheme();
  const scroller = useRef(null);
  const offsets = useRef({});

  useEffect(() => {
    const offset = offsets.current[value];
    // Before the first layout there is nowhere to scroll, and asking would force one.
    if (offset !== undefined) scroller.current?.scrollTo({ x: offset - PEEK });
  }, [value]);

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={READABLE_WIDTH}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ id, label }) => (
          <Tappable
            key={id}
            role="tab"
            aria-selected={id === value}
            onPress={() => onChange(id)}
            onLayout={({ nativeEvent }) => {
              offsets.current[id] = nativeEvent.layout.x;
            }}
            style={[
              styles.tab,
              id === value && { borderColor: colors.primary },
            ]}
          >
            <Text
              variant="labelMedium"
              tone={id === value ? 'primary' : 'muted'}
              style={id === value ? styles.active : styles.idle}
            >
              {label}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.wide,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  active: { fontWeight: '700' },
  idle: { fontWeight: '500' },
});
