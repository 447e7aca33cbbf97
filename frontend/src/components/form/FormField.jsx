import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { countCharacters } from '@sarsarti/rules/text.js';
import { useLocale } from '../../i18n/useLocale.js';
import Typography from '../Typography.jsx';
import FieldFrame from './FieldFrame.jsx';
import { useFieldStyles } from './fieldStyles.js';
import ThemedTextInput from './ThemedTextInput.jsx';

function CharacterCounter({ text, maxCharacters }) {
  const { language } = useLocale();
  const characterCount = countCharacters(text);
  return (
    <Typography variant="caption" color={characterCount > maxCharacters ? 'red' : 'muted'}>
      {localizeDigits(`${characterCount}/${maxCharacters}`, language)}
    </Typography>
  );
}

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
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacters > 0 && (
    <CharacterCounter text={value} maxCharacters={maxCharacters} />
  );

  return (
    <FieldFrame label={label} counter={counter} error={error} hint={hint} style={style}>
      <ThemedTextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          fieldStyles.box,
          styles.input,
          multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, paddingHorizontal: 14, paddingVertical: 10 },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
