import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';

import { colors, fonts } from './theme';

/** Replaces the system font of each Material text style with the Inter family of its weight. */
function createPaperFonts() {
  const entries = Object.entries(MD3LightTheme.fonts).map(([variant, style]) => {
    const fontFamily = style.fontWeight === '400' ? fonts.regular : fonts.semiBold;
    return [variant, { ...style, fontFamily, fontWeight: 'normal', letterSpacing: 0 }];
  });
  return Object.fromEntries(entries);
}

export const paperTheme = {
  ...MD3LightTheme,
  fonts: createPaperFonts(),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    primaryContainer: colors.primaryTintStrong,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.body,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primaryDark,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.body,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: colors.danger,
    inverseSurface: colors.text,
    inverseOnSurface: colors.white,
    inversePrimary: colors.primaryBorder,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};
