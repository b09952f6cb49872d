import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import {
  hideToast,
  makeRoomForToast,
  selectToast,
  useDocks,
  useMessages,
} from '@/stores/ui/messages';

const topOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) =>
      resolve(height > 0 ? y : Infinity)
    )
  );

/** How far down the window the highest Dock begins: Infinity with none, null until measured. */
function useRoomAboveDocks() {
  const { views } = useDocks();
  const [room, setRoom] = useState(views.length > 0 ? null : Infinity);
  useEffect(() => {
    let isCurrent = true;
    Promise.all(views.map(topOf)).then(
      (tops) => isCurrent && setRoom(Math.min(...tops))
    );
    return () => {
      isCurrent = false;
    };
  }, [views]);
  return room;
}

/** Not Paper's Snackbar, whose button is under 44 points and can't wrap. */
function Bubble({ toast: { text, action } }) {
  const { colors } = useTheme();

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View
      role="alert"
      onLayout={({ nativeEvent }) =>
        action && makeRoomForToast(nativeEvent.layout.height + 2 * SPACE.wide)
      }
      style={[
        styles.toast,
        !action && styles.passive,
        { backgroundColor: colors.inverseSurface },
      ]}
    >
      <Text variant="bodyMedium" tone="inverseOnSurface" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable onPress={act} style={styles.action}>
          <Text variant="labelMedium" tone="inversePrimary">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

function AtFoot({ children }) {
  const { bottom } = useSafeAreaInsets();
  const room = useRoomAboveDocks();
  if (room === null) return null;
  const place = room === Infinity ? { bottom } : { height: room };
  return <View style={[styles.layer, place]}>{children}</View>;
}

function AtTop({ children }) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.layer, { top }]}>{children}</View>;
}

/** Shows the screen's toast above its docks, or that of the sheet `sheetId` above the sheet. */
export default function Toast({ sheetId }) {
  const toast = useMessages((state) => selectToast(state, sheetId));
  if (!toast) return null;
  const Place = sheetId ? AtTop : AtFoot;
  return (
    <Place>
      <Bubble toast={toast} />
    </Place>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: SPACE.wide,
    borderRadius: RADIUS.card,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: SPACE.gutter, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.gutter },
});
