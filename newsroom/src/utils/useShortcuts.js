import { useHotkeys } from '@mantine/hooks';

const HOTKEY_OPTIONS = { usePhysicalKeys: true, preventDefault: false };

const toKeyCodes = (key) => (/\d/.test(key) ? [`Digit${key}`, `Numpad${key}`] : [`Key${key}`]);

/**
 * Binds `handlers`, keyed by capital letter or digit, to physical keys, so that they work on a
 * Nepali layout too. They are off in a field or a dialog, and a held key fires once.
 */
export function useShortcuts(handlers) {
  const guardHandler = (handler) => (event) => {
    if (event.repeat || document.querySelector('[role="dialog"]')) return;
    event.preventDefault();
    handler();
  };
  useHotkeys(
    Object.entries(handlers).flatMap(([key, handler]) =>
      toKeyCodes(key).map((code) => [code, guardHandler(handler), HOTKEY_OPTIONS]),
    ),
  );
}
