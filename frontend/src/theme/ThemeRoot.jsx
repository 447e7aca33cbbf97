// Resolves the theme preference and provides the theme to the app and to Paper.
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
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

  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
