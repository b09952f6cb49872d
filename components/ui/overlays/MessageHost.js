import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { hideToast, useMessages } from '@/stores/ui/messages';
import Sheet from './Sheet';
import TapPatch from './TapPatch';
import Toast from './Toast';

/** Shows what `showToast` and `askToConfirm` ask for. */
export default function MessageHost() {
  const { toast, question } = useMessages();
  const decline = () => question?.answer(false);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      <Toast />
      <TapPatch />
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

const styles = StyleSheet.create({ answers: { gap: SPACE.gap } });
