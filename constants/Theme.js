import { StyleSheet } from 'react-native';
// Paper's Babel plugin doesn't know the themes, and would bundle all of Paper for them.
import {
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper/lib/module/styles/themes';
import { PALETTE } from './Palette';

// Paper's variant names, as [size, line height, weight].
const TYPE = {
  displaySmall: [32, 38, '700'],
  headlineSmall: [24, 30, '700'],
  titleLarge: [20, 26, '700'],
  titleMedium: [18, 24, '700'],
  titleSmall: [16, 22, '600'],
  bodyLarge: [16, 24, '400'],
  bodyMedium: [14, 20, '400'],
  bodySmall: [13, 18, '400'],
  labelLarge: [16, 22, '600'],
  labelMedium: [14, 20, '600'],
  labelSmall: [12, 16, '600'],
};

function buildFonts(paperFonts, scale) {
  const fonts = {};
  for (const [variant, font] of Object.entries(paperFonts)) {
    const [size, height, fontWeight] = TYPE[variant] ?? [
      font.fontSize,
      font.lineHeight,
      font.fontWeight,
    ];
    fonts[variant] = {
      fontFamily: 'System',
      fontWeight,
      letterSpacing: 0,
      ...(size && { fontSize: size * scale, lineHeight: height * scale }),
    };
  }
  return StyleSheet.create(fonts);
}

/** Every role is set, or Paper's own purple shows through. */
function buildColors(own, other) {
  const accent = (role) => ({
    [role.toLowerCase()]: own.primary,
    [`on${role}`]: own.onFill,
    [`${role.toLowerCase()}Container`]: own.primaryContainer,
    [`on${role}Container`]: own.onPrimaryContainer,
  });
  const levels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, own.surface]);
  return {
    ...own,
    ...accent('Primary'),
    ...accent('Secondary'),
    ...accent('Tertiary'),
    student: own.primary,
    con: own.error,
    onError: own.onFill,
    onBackground: own.onSurface,
    inverseSurface: other.surface,
    inverseOnSurface: other.onSurface,
    inversePrimary: other.primary,
    backdrop: 'rgba(0, 0, 0, 0.45)',
    elevation: { level0: 'transparent', ...Object.fromEntries(levels) },
  };
}

function buildTheme(scheme, fonts) {
  const isDark = scheme === 'dark';
  const paper = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = buildColors(
    PALETTE[scheme],
    PALETTE[isDark ? 'light' : 'dark']
  );
  return {
    ...paper,
    colors: { ...paper.colors, ...colors },
    fonts,
  };
}

export function buildThemes(textScale) {
  const fonts = buildFonts(MD3LightTheme.fonts, textScale);
  return { light: buildTheme('light', fonts), dark: buildTheme('dark', fonts) };
}
