import { Button, Kbd } from '@mantine/core';
import { useShortcuts } from './useShortcuts.js';

/** A button that the letter or digit `shortcut` also presses. */
export default function ShortcutButton({ shortcut, onPress, children, ...props }) {
  const keyCode = `${/\d/.test(shortcut) ? 'Digit' : 'Key'}${shortcut}`;
  useShortcuts(props.disabled || props.loading ? {} : { [keyCode]: onPress });
  return (
    <Button aria-keyshortcuts={shortcut} px="sm" onClick={() => onPress()} {...props}>
      {children}
      <Kbd aria-hidden visibleFrom="sm" ml={8} py={0} lh={1.4}>
        {shortcut}
      </Kbd>
    </Button>
  );
}
