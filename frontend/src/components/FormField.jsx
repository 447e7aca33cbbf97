import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { countCharacters } from '@sarsarti/rules/text.js';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook, useAppTheme } from '../theme/theme.js';
import Typography from './Typography.jsx';

/** A labelled text input with its error and, given `maxCharacters`, a counter. */
export default function FormField({
  label,
  value,
  error,
  hint,
  maxCharacters,
  multiline,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors, name: themeName } = useAppTheme();
  const { language } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Typography variant="label" color="secondary" style={styles.label}>
          {label}
        </Typography>
        {maxCharacters !== undefined && (
          <Typography variant="caption" color={characterCount > maxCharacters ? 'red' : 'muted'}>
            {localizeDigits(`${characterCount}/${maxCharacters}`, language)}
          </Typography>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={themeName}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...props}
      />
      {Boolean(error) && (
        <Typography role="alert" aria-live="polite" variant="caption" color="red">
          {error}
        </Typography>
      )}
      {Boolean(hint) && !error && (
        <Typography variant="caption" color="muted">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, typography }) => ({
  field: { gap: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
}));
