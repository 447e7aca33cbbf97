import { useHotkeys } from '@mantine/hooks';

/**
 * Binds `handlers`, keyed by physical key so that they work on a Nepali layout too. They are off
 * in a field or a dialog, and a held key fires once.
 */
export function useShortcuts(handlers) {
  const guardHandler = (handler) => (event) => {
    if (event.repeat || document.querySelector('[role="dialog"]')) return;
    event.preventDefault();
    handler();
  };
  const options = { usePhysicalKeys: true, preventDefault: false };
  useHotkeys(
    Object.entries(handlers).map(([key, handler]) => [key, guardHandler(handler), options]),
  );
}
