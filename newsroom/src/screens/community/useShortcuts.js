import { useHotkeys } from '@mantine/hooks';

/**
 * Binds `[key, handler]` pairs to physical keys, so that they work with a Nepali keyboard layout.
 * A held key fires once, so it cannot decide a run of posts.
 */
export function useShortcuts(shortcuts) {
  useHotkeys(
    shortcuts.map(([key, handler]) => [
      key,
      (event) => !event.repeat && handler(),
      { usePhysicalKeys: true },
    ]),
  );
}
