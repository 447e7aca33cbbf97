// Resolves the theme preference and provides the theme to the app and to Paper.
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useEffect, useMemo } from 'react';
import { Appearance, StatusBar, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { buildPaperTheme } from './libraryThemes.js';
import { AppThemeContext, THEMES } from './theme.js';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
  ),
};

export default function ThemeRoot({ preference, children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[preference === 'system' ? systemScheme : preference] ?? THEMES.light;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  // Native parts, such as the navigation bar, the photo picker and the share sheet, follow this.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {/* Covers the native window, which has the system's theme, until the first screen mounts. */}
        <View style={{ flex: 1, backgroundColor: theme.colors.page }}>{children}</View>
      </PaperProvider>
    </AppThemeContext>
  );
}
