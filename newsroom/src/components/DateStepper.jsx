import { ActionIcon, Group, TextInput } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useState } from 'react';
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { dateSchema } from '@sarsarti/rules/schemas/common.js';
import Icon from './Icon.jsx';

/** A YYYY-MM-DD field that takes digits of either script, between previous and next buttons. */
export default function DateStepper({ value, onChange }) {
  const [incompleteText, setIncompleteText] = useState(null);

  function handleTextChange(text) {
    const { success, data } = dateSchema.safeParse(text);
    setIncompleteText(success ? null : text);
    if (success) onChange(data);
  }

  function renderStepButton(label, icon, dayCount) {
    return (
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label={label}
        onClick={() => onChange(addDays(value, dayCount))}
      >
        <Icon path={icon} />
      </ActionIcon>
    );
  }

  return (
    <Group gap="xs" align="start" wrap="nowrap">
      {renderStepButton('Previous day', mdiChevronLeft, -1)}
      <TextInput
        w={120}
        aria-label="Date"
        value={incompleteText ?? value}
        error={incompleteText !== null && 'Use YYYY-MM-DD.'}
        styles={{ input: { textAlign: 'center' } }}
        onChange={(event) => handleTextChange(event.currentTarget.value)}
        onBlur={() => setIncompleteText(null)}
      />
      {renderStepButton('Next day', mdiChevronRight, 1)}
    </Group>
  );
}
