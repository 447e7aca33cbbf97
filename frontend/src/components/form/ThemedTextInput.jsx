import { TextInput } from 'react-native';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';

/** An unframed TextInput in the theme's colours. `variant` is a typography token name. */
export default function ThemedTextInput({ variant = 'body', style, ...props }) {
  const styles = useStyles();
  const { colors, typography, name: themeName } = useAppTheme();
  // No lineHeight: iOS misaligns a single-line input that has one.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={1.6}

      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={themeName}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: { minWidth: 0, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
}));
