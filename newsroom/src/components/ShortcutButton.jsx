import { Button } from '@mantine/core';
import { useShortcuts } from '../utils/useShortcuts.js';
import KeyHint from './KeyHint.jsx';

/** A button that the capital letter or digit `shortcut` also presses. */
export default function ShortcutButton({ shortcut, onPress, children, ...props }) {
  useShortcuts(props.disabled || props.loading ? {} : { [shortcut]: onPress });
  return (
    <Button aria-keyshortcuts={shortcut} px="sm" onClick={() => onPress()} {...props}>
      {children}
      {children !== shortcut && <KeyHint>{shortcut}</KeyHint>}
    </Button>
  );
}
