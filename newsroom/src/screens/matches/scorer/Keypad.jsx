import { Button, SimpleGrid, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';

const BALL_KEYS = [
  ...[0, 1, 2, 3, 4, 6].map((runs) => ({
    label: String(runs),
    hotkey: String(runs),
    ball: { runs },
    variant: runs >= 4 ? 'filled' : 'default',
    fz: 26,
  })),
  { label: 'Wide', hotkey: 'D', ball: { wides: 1 } },
  { label: 'No-ball', hotkey: 'N', ball: { noBalls: 1 } },
  { label: 'Bye', hotkey: 'B', ball: { byes: 1 } },
  { label: 'Leg bye', hotkey: 'L', ball: { legByes: 1 } },
];

/** A button that a single key also presses. Holding the key down presses it once. */
export function HotkeyButton({ label, hotkey, disabled, onPress, ...props }) {
  useHotkeys(disabled ? [] : [[hotkey, (event) => !event.repeat && onPress()]]);
  return (
    <Button
      aria-label={label}
      aria-keyshortcuts={hotkey}
      variant="light"
      h={44}
      px={4}
      disabled={disabled}
      style={{ touchAction: 'manipulation' }}
      onClick={() => onPress()}
      {...props}
    >
      {label}
      {hotkey !== label && (
        <Text
          component="kbd"
          visibleFrom="md"
          pos="absolute"
          top={2}
          right={8}
          ff="inherit"
          size="xs"
        >
          {hotkey}
        </Text>
      )}
    </Button>
  );
}

export default function Keypad({ disabled, onBall, onWicket, onOtherBall }) {
  const keys = [
    ...BALL_KEYS.map(({ ball, ...key }) => ({ ...key, onPress: () => onBall(ball) })),
    { label: 'Other', hotkey: 'O', onPress: onOtherBall },
    { label: 'Wicket', hotkey: 'W', onPress: onWicket, variant: 'filled', color: 'red' },
  ];
  return (
    <SimpleGrid cols={4} spacing={8} role="group" aria-label="Score a ball">
      {keys.map((key) => (
        <HotkeyButton
          key={key.label}
          h={{ base: 60, md: 76 }}
          fz="md"
          disabled={disabled}
          {...key}
        />
      ))}
    </SimpleGrid>
  );
}
