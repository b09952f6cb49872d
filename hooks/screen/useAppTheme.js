import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { buildThemes } from '@/constants/Theme';
import { THEME_TEXT_SCALE } from '@/lib/device/screen/textScale';
import { usePreferences } from '@/stores/preferences';

export const THEMES = buildThemes(THEME_TEXT_SCALE);

/** The system's theme, unless the user chose one. Components read Paper's useTheme. */
export function useAppTheme() {
  const system = useColorScheme();
  const chosen = usePreferences((state) => state.theme);
  useEffect(() => {
    // For the keyboard and the system's sheets. A browser has no such setting.
    Appearance.setColorScheme?.(chosen in THEMES ? chosen : 'unspecified');
  }, [chosen]);
  return THEMES[chosen] ?? THEMES[system] ?? THEMES.light;
}
