// The light and dark themes, and the hooks through which components read them.
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, PALETTES, RADII, TYPOGRAPHY } from '@sarsarti/rules/tokens.js';

const buildTheme = (name) => ({
  name,
  isDark: name === 'dark',
  colors: PALETTES[name],
  typography: TYPOGRAPHY,
  allowFontScaling: true,
  radii: RADII,
  gutter: GUTTER,
  touchSize: MIN_TOUCH_SIZE,
});

export const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

export const AppThemeContext = createContext(THEMES.light);

export const useAppTheme = () => useContext(AppThemeContext);

/** Returns a hook that gives `buildStyles(theme)` as a StyleSheet, built once per theme. */
export function createStyleHook(buildStyles) {
  const sheets = {};
  return function useStyles() {
    const theme = useAppTheme();
    sheets[theme.name] ??= StyleSheet.create(buildStyles(theme));
    return sheets[theme.name];
  };
}
