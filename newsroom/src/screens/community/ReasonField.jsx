import { Group, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { STANDARD_REASONS } from '@sarsarti/rules/moderation.js';
import { MAX_REASON_LENGTH } from '@sarsarti/rules/schemas/moderation.js';
import { countCharacters } from '@sarsarti/rules/text.js';
import ShortcutButton from '../../components/ShortcutButton.jsx';
import { REASON_LABELS } from './labels.js';

// Leaving the field makes the single-key shortcuts work again.
const handleKeyDown = getHotkeyHandler(
  ['Enter', 'Escape'].map((key) => [key, (event) => event.target.blur()]),
);

/** The reason that an author is given. A number key fills in a standard one in `language`. */
export default function ReasonField({ language, value, onChange }) {
  const options = Object.entries(STANDARD_REASONS).map(([name, texts], index) => ({
    digit: String(index + 1),
    label: REASON_LABELS[name],
    text: texts[language],
  }));

  return (
    <>
      <Textarea
        label="Reason shown to the author"
        rows={2}
        value={value}
        error={
          countCharacters(value) > MAX_REASON_LENGTH &&
          `Use at most ${MAX_REASON_LENGTH} characters.`
        }
        onChange={(event) => onChange(event.currentTarget.value)}
        onKeyDown={handleKeyDown}
      />
      <Group gap={6}>
        {options.map(({ digit, label, text }) => (
          <ShortcutButton
            shortcut={digit}
            key={digit}
            size="xs"
            fz="xs"
            fw={500}
            radius="xl"
            variant="light"
            color={text === value ? 'accent' : 'secondary'}
            aria-pressed={text === value}
            onPress={() => onChange(text)}
          >
            {label}
          </ShortcutButton>
        ))}
      </Group>
    </>
  );
}
