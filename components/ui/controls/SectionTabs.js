import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import Tappable from './Tappable';

// Leaves part of the previous tab in view, to show that the row scrolls.
const PEEK = 72;

function Tab({ id, label, isSelected, onSelect, onPlaced }) {
  const { colors } = useTheme();
  return (
    <Tappable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(id)}
      onLayout={({ nativeEvent }) => onPlaced(id, nativeEvent.layout.x)}
      style={[styles.tab, isSelected && { borderColor: colors.primary }]}
    >
      <Text
        variant="labelMedium"
        tone={isSelected ? 'primary' : 'muted'}
        style={isSelected ? styles.active : styles.idle}
      >
        {label}
      </Text>
    </Tappable>
  );
}

/** A row of top tabs, `{id, label}`. They share the width, and scroll if they need more. */
export default function SectionTabs({ tabs, value, onChange }) {
  const { colors } = useTheme();
  const scroller = useRef(null);
  const offsets = useRef({});

  function place(id, offset) {
    offsets.current[id] = offset;
  }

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
        style={[READABLE_WIDTH, tabs.length > 2 && styles.many]}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ id, label }) => (
          <Tab
            key={id}
            id={id}
            label={label}
            isSelected={id === value}
            onSelect={onChange}
            onPlaced={place}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  // A mouse can't scroll sideways, so a laptop shows all of a profile's tabs.
  many: { maxWidth: 1040 },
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
