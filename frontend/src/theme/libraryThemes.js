// Maps the app's theme onto React Native Paper's and React Navigation's.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { FONTS } from '@sarsarti/rules/tokens.js';

// Paper's own line heights and letter spacing clip and break up Devanagari.
function adaptPaperFont({ fontSize, fontWeight }) {
  return {
    fontFamily: fontWeight === '400' ? FONTS.regular : FONTS.medium,
    fontWeight: 'normal',
    letterSpacing: 0,
    ...(fontSize && { fontSize, lineHeight: Math.round(fontSize * 1.55) }),
  };
}

export function buildPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const fontEntries = Object.entries(baseTheme.fonts);
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    fonts: Object.fromEntries(
      fontEntries.map(([variant, font]) => [variant, adaptPaperFont(font)]),
    ),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.secondary,
      outline: colors.muted,
      outlineVariant: colors.hairline,
      error: colors.red,
      onError: colors.onRed,
      backdrop: colors.scrim,
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.card])),
    },
  };
}

export function buildNavigationTheme({ isDark, colors }) {
  const buildFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.red,
    },
    fonts: {
      regular: buildFont(FONTS.regular),
      medium: buildFont(FONTS.medium),
      bold: buildFont(FONTS.bold),
      heavy: buildFont(FONTS.bold),
    },
  };
}
