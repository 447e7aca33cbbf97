// One invisible input lies over the cells, so paste, autofill and backspace are the system's own.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@sarsarti/rules/schemas/account.js';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';
import Typography from '../Typography.jsx';

const CELL_INDEXES = [...Array(SIGN_IN_CODE_LENGTH).keys()];

export default function CodeField({ label, value, isInvalid, onChange }) {
  const styles = useStyles();
  const { name: themeName } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              isFocused && index === value.length && styles.focused,
            ]}
          >
            <Typography variant="title">{value[index]}</Typography>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={themeName}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalid: { borderColor: colors.red },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
