import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import Sheet from '@/components/ui/overlays/Sheet';
import { RADIUS, SPACE } from '@/constants/Layout';
import { SECTIONS } from '@/core/profile/sections';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { SECTION_ICONS } from './sectionIcons';

function Grid({ openId, onOpen }) {
  const { colors } = useTheme();
  const width = useHasLargeText() ? '100%' : '48.5%';
  return (
    <View style={styles.grid}>
      {SECTIONS.map(({ id, label }) => {
        const isOpen = id === openId;
        const tone = isOpen ? 'onPrimaryContainer' : 'onSurface';
        const fill = isOpen ? colors.primaryContainer : colors.surfaceVariant;
        return (
          <Tappable
            key={id}
            aria-current={isOpen}
            onPress={() => onOpen(id)}
            style={[styles.cell, { width, backgroundColor: fill }]}
          >
            <Icon name={isOpen ? 'check' : SECTION_ICONS[id]} tone="primary" />
            <Text variant="labelMedium" tone={tone} style={styles.label}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

/** Reaches any tab in two taps, since a phone shows only four at once. */
export default function SectionsMenu({ openId, onOpen }) {
  const [isShown, setIsShown] = useState(false);
  const close = () => setIsShown(false);
  return (
    <>
      <IconButton
        icon="list"
        label="All sections"
        onPress={() => setIsShown(true)}
      />
      <Sheet visible={isShown} title="All sections" onClose={close}>
        <Grid
          openId={openId}
          onOpen={(id) => {
            close();
            onOpen(id);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.gap,
  },
  cell: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.wide,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
