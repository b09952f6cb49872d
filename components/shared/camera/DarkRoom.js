import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Overlay from '@/components/ui/overlays/Overlay';
import { THEMES } from '@/hooks/screen/useAppTheme';

/** A full-screen layer for pictures, dark in either theme. */
export default function DarkRoom({ label, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <ThemeProvider theme={THEMES.dark}>
        <StatusBar style="light" />
        <View style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
          {children}
        </View>
      </ThemeProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: 'black' },
});
