import { useEffect, useId, useState } from 'react';
import {
  Animated,
  Easing,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Scroller from '@/components/ui/layout/Scroller';
import { RADIUS, READABLE_WIDTH, SPACE, TARGET } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { oncePerTap } from '@/stores/ui/lastTap';
import { noteSheetOpen } from '@/stores/ui/messages';
import { useMotion } from '@/stores/ui/motion';
import Overlay from './Overlay';
import SheetGrip from './SheetGrip';
import Toast from './Toast';

const SIDE = 20;
const PULL_TO_CLOSE = 80;

const slideTo = (progress, toValue, duration) =>
  Animated.timing(progress, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });

/** A Sheet while it is on screen, sliding in or out. */
export default function OpenSheet({
  visible,
  onClosed,
  title,
  onClose,
  footer,
  scrolls = true,
  children,
}) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isStill } = useMotion();
  const hasLargeText = useHasLargeText();
  const share = hasLargeText ? '92%' : '80%';
  const [progress] = useState(() => new Animated.Value(0));
  const [isScrolled, setIsScrolled] = useState(false);
  const id = useId();

  useEffect(() => (visible ? noteSheetOpen(id) : undefined), [visible, id]);

  useEffect(() => {
    const duration = visible ? 360 : 300;
    const slide = slideTo(progress, Number(visible), isStill ? 0 : duration);
    slide.start(({ finished }) => finished && !visible && onClosed());
    return slide.stop;
  }, [visible, isStill, progress, onClosed]);

  const follow = (distance) => progress.setValue(1 - distance / height);

  function drop(distance) {
    // It heads back either way, since `onClose` may ask first and keep it open.
    slideTo(progress, 1, isStill ? 0 : 200).start();
    if (distance > PULL_TO_CLOSE) onClose();
  }

  const rule = { borderColor: colors.outlineVariant };
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={[
          styles.layer,
          { paddingTop: insets.top },
          !visible && styles.leaving,
        ]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop, opacity: progress },
          ]}
        />
        <Animated.View
          style={[
            styles.sheet,
            scrolls ? { maxHeight: share } : { height: share },
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          <SheetGrip onDrag={follow} onDrop={drop}>
            <View style={[styles.head, isScrolled && rule]}>
              <Text
                variant={hasLargeText ? 'titleSmall' : 'titleMedium'}
                heading={2}
                numberOfLines={3}
                style={hasLargeText ? styles.wideTitle : styles.title}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                tone="muted"
                onPress={onClose}
              />
            </View>
          </SheetGrip>
          {scrolls ? (
            <Scroller
              tabIndex={0}
              onScroll={({ nativeEvent }) =>
                setIsScrolled(nativeEvent.contentOffset.y > 0)
              }
              contentContainerStyle={styles.content}
            >
              {children}
            </Scroller>
          ) : (
            <View style={styles.filling}>{children}</View>
          )}
          {footer ? <View style={[styles.footer, rule]}>{footer}</View> : null}
        </Animated.View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={oncePerTap(onClose)}
          style={styles.scrim}
        />
        <Toast sheetId={id} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that focus reaches the sheet before the scrim above it.
  layer: { flex: 1, flexDirection: 'column-reverse' },
  leaving: { pointerEvents: 'none' },
  scrim: { flex: 1, cursor: 'auto' },
  sheet: {
    ...READABLE_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  title: { flex: 1, marginLeft: TARGET, textAlign: 'center' },
  wideTitle: { flex: 1, marginLeft: SIDE - SPACE.gap },
  content: {
    gap: SPACE.gutter,
    paddingHorizontal: SIDE,
    paddingTop: SPACE.tight,
    paddingBottom: SIDE,
  },
  filling: { flex: 1 },
  footer: {
    gap: SPACE.gap,
    paddingHorizontal: SIDE,
    paddingVertical: SPACE.wide,
    borderTopWidth: 1,
  },
});
