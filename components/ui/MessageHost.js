import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/Layout';
import { hideToast, useMessages } from '@/stores/messages';
import Button from './Button';
import Sheet from './Sheet';
import Tappable from './Tappable';
import Text from './Text';

const ABOVE_TABS = 68;

function Toast({ toast }) {
  const { text, action } = toast;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={[styles.dock, { bottom: bottom + ABOVE_TABS }]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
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
    </View>
  );
}

/** Shows what `showToast` and `askToConfirm` ask for. */
export default function MessageHost() {
  const { toast, question } = useMessages();
  const decline = () => question?.answer(false);

  return (
    <>
      {toast && <Toast toast={toast} />}
      <Sheet
        visible={Boolean(question)}
        title={question?.title}
        onClose={decline}
      >
        <Text>{question?.message}</Text>
        <View style={styles.answers}>
          <Button
            destructive={question?.destructive}
            onPress={() => question.answer(true)}
          >
            {question?.confirmLabel}
          </Button>
          <Button mode="text" onPress={decline}>
            {question?.cancelLabel ?? 'Cancel'}
          </Button>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingHorizontal: SPACE.gutter, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.gutter },
  answers: { gap: SPACE.gap },
});
