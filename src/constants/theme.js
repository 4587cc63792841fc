import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, darkTones, lightColors, lightTones } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { chip: 10, control: 12, card: 16, sheet: 24, round: 999 };
export const sizes = {
  touchTarget: 44,
  contentMaxWidth: 720,
  sheetMaxWidth: 560,
  fabClearance: 88,
};
// Layouts hold at 200%, which is Android's largest text size. iOS goes up to 357%.
export const MAX_FONT_SCALE = 2;
export const motion = { durationMs: 200 };
export const opacities = { disabled: 0.45, pressed: 0.6 };

const baseFonts = mapValues(MD3LightTheme.fonts, (font) => ({
  ...font,
  letterSpacing: 0,
  fontVariant: ['tabular-nums'],
}));

const fonts = {
  ...baseFonts,
  displaySmall: { ...baseFonts.displaySmall, fontSize: 34, lineHeight: 42, fontWeight: '700' },
  headlineLarge: { ...baseFonts.headlineLarge, fontWeight: '700' },
  headlineMedium: { ...baseFonts.headlineMedium, fontWeight: '700' },
  headlineSmall: { ...baseFonts.headlineSmall, fontWeight: '700' },
  titleLarge: { ...baseFonts.titleLarge, fontSize: 20, fontWeight: '700' },
  bodySmall: { ...baseFonts.bodySmall, fontSize: 13, lineHeight: 18 },
};

export const lightTheme = {
  ...MD3LightTheme,
  fonts,
  colors: lightColors,
  tones: lightTones,
  shadows: { card: '0 1px 3px rgba(16, 24, 40, 0.12)', raised: '0 4px 16px rgba(16, 24, 40, 0.2)' },
};

export const darkTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: darkColors,
  tones: darkTones,
  // A shadow is invisible on the dark background, so a card has an outline.
  shadows: { card: '0 0 0 1px rgba(255, 255, 255, 0.08)', raised: '0 4px 16px rgba(0, 0, 0, 0.6)' },
};

/** Returns the React Navigation theme that matches the Paper `theme`. */
export function getNavigationTheme({ dark, colors }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
