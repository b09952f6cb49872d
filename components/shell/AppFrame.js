import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Layer from '@/components/ui/overlays/Layer';
import { useAppTheme } from '@/hooks/screen/useAppTheme';
import { queryClient } from '@/lib/family/queries';

function routerTheme({ dark, colors }) {
  const base = dark ? DarkTheme : DefaultTheme;
  const {
    primary,
    background,
    onSurface: text,
    outlineVariant: border,
  } = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary,
      background,
      card: background,
      text,
      border,
    },
  };
}

/** Gives Paper, the router and the system bars one theme. */
export default function AppFrame({ children }) {
  const theme = useAppTheme();
  const { background } = theme.colors;

  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  return (
    <View style={[styles.frame, { backgroundColor: background }]}>
      <ThemeProvider value={routerTheme(theme)}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={theme}>
            <Layer>{children}</Layer>
          </PaperProvider>
        </QueryClientProvider>
      </ThemeProvider>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
