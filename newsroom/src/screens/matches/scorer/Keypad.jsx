import { SimpleGrid } from '@mantine/core';
import ShortcutButton from '../../../components/ShortcutButton.jsx';

const BALL_KEYS = [
  ...[0, 1, 2, 3, 4, 6].map((runs) => ({
    label: String(runs),
    shortcut: String(runs),
    ball: { runs },
    variant: runs >= 4 ? 'filled' : 'default',
    fz: 26,
  })),
  { label: 'Wide', shortcut: 'D', ball: { wides: 1 } },
  { label: 'No-ball', shortcut: 'N', ball: { noBalls: 1 } },
  { label: 'Bye', shortcut: 'B', ball: { byes: 1 } },
  { label: 'Leg bye', shortcut: 'L', ball: { legByes: 1 } },
];

export function ScorerButton({ label, ...props }) {
  return (
    <ShortcutButton variant="light" px={4} style={{ touchAction: 'manipulation' }} {...props}>
      {label}
    </ShortcutButton>
  );
}

export default function Keypad({ disabled, onBall, onWicket, onOtherBall }) {
  const keys = [
    ...BALL_KEYS.map(({ ball, ...key }) => ({ ...key, onPress: () => onBall(ball) })),
    { label: 'Other', shortcut: 'O', onPress: onOtherBall },
    { label: 'Wicket', shortcut: 'W', onPress: onWicket, variant: 'filled', color: 'red' },
  ];
  return (
    <SimpleGrid cols={4} spacing={8} role="group" aria-label="Score a ball">
      {keys.map((key) => (
        <ScorerButton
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
