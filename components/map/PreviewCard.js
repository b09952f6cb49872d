import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { openProfile } from '@/components/shared/college/openProfile';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { statusText } from '@/core/map/ownColleges';
import { countOf } from '@/core/words';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { lendFocus } from '@/lib/device/screen/focus';
import CollegeRow from './CollegeRow';
import Pin from './Pin';

/** The college under a pin, or all those at one spot. */
export default function PreviewCard({ colleges, ownById, onClose }) {
  const heading = useRef(null);
  const hasLargeText = useHasLargeText();
  const only = colleges.length === 1 ? colleges[0] : null;
  const own = ownById.get(only?.id);

  useEffect(() => lendFocus(heading.current), []);

  const title = own
    ? statusText(own)
    : `${countOf(colleges.length, 'college')} here`;
  return (
    <View style={styles.layer}>
      <Card
        role="region"
        aria-label="Preview"
        onKeyDown={({ key }) => key === 'Escape' && onClose()}
        style={[styles.card, hasLargeText && styles.tall]}
      >
        <View style={styles.head}>
          {own && <Pin kind={own.kind} interest={own.interest} scale={0.7} />}
          <Text
            ref={heading}
            tabIndex={-1}
            variant="labelMedium"
            heading={2}
            style={styles.title}
          >
            {title}
          </Text>
          {only && !hasLargeText && (
            <Button mode="text" compact onPress={() => openProfile(only.id)}>
              View profile
            </Button>
          )}
          <IconButton
            icon="close"
            label="Close preview"
            tone="muted"
            onPress={onClose}
          />
        </View>
        <ScrollView>
          {colleges.map((college) => (
            <CollegeRow key={college.id} college={college} />
          ))}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: SPACE.gap,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 480, maxHeight: '60%', padding: 0, gap: 0 },
  tall: { maxHeight: '100%' },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.tight,
  },
  title: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
