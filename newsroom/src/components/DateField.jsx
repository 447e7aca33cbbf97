import { TextInput } from '@mantine/core';
import { useState } from 'react';
import { dateSchema } from '@sarsarti/rules/schemas/common.js';

/**
 * A YYYY-MM-DD field that takes digits of either script. `onChange` receives only complete dates
 * or, if `isOptional`, an empty string.
 */
export default function DateField({ value, error, isOptional, onChange, ...props }) {
  const [typedText, setTypedText] = useState(null);
  const parseText = (text) => (isOptional && !text.trim() ? '' : dateSchema.safeParse(text).data);
  const isIncomplete = typedText !== null && parseText(typedText) === undefined;

  function handleTextChange(text) {
    const date = parseText(text);
    setTypedText(text);
    if (date !== undefined) onChange(date);
  }

  return (
    <TextInput
      placeholder="YYYY-MM-DD"
      autoComplete="off"
      value={typedText ?? value}
      error={isIncomplete ? 'Use YYYY-MM-DD.' : error}
      onChange={(event) => handleTextChange(event.currentTarget.value)}
      onBlur={() => setTypedText(null)}
      {...props}
    />
  );
}
