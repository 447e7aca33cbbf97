import { Button, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { countTotalRuns, sumBy, summarizeBall } from '@sarsarti/rules/cricket/balls.js';
import { formatCount } from '../../../utils/countLabels.js';
import { EVENT_FORMS } from './eventForms.js';

const RECENT_OVER_COUNT = 5;
const BALL_STYLES = {
  wicket: { color: 'red' },
  boundary: { color: 'accent' },
  other: { color: 'secondary', variant: 'light' },
};

function listOvers({ setup, innings }) {
  return innings.flatMap(({ teamIndex, isSuperOver, overs }) =>
    overs.map(({ balls }, index) => ({
      title: `${setup.teams[teamIndex]}, ${isSuperOver ? 'super over' : `over ${index + 1}`}`,
      balls,
    })),
  );
}

function Over({ title, balls, onSelect }) {
  const runs = sumBy(balls, countTotalRuns);
  return (
    <Stack gap={2} role="group" aria-label={title}>
      <Text size="xs" c="dimmed">
        {`${title} · ${balls.at(-1).bowler} · ${formatCount(runs, 'run')}`}
      </Text>
      <Group gap={4}>
        {balls.map((ball, index) => {
          const { label, kind } = summarizeBall(ball);
          return (
            <Button
              key={ball.id}
              aria-label={`Correct ball ${index + 1}: ${label}`}
              h={44}
              miw={44}
              px={6}
              radius="xl"
              onClick={() => onSelect(ball)}
              {...BALL_STYLES[kind]}
            >
              {label}
            </Button>
          );
        })}
      </Group>
    </Stack>
  );
}

/** Every event so far, newest over first. Pressing one calls `onSelect(event)` to correct it. */
export default function OverLog({ state, events, onSelect }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const overs = listOvers(state).reverse();
  const visibleOvers = isExpanded ? overs : overs.slice(0, RECENT_OVER_COUNT);
  const rulings = events.filter((event) => event.type !== 'ball');

  return (
    <Paper p="md">
      <Stack gap="sm">
        <div>
          <Title order={2}>Ball by ball</Title>
          <Text size="sm" c="dimmed">
            {overs.length > 0 ? 'Press a ball to correct it.' : 'Each ball will appear here.'}
          </Text>
        </div>
        {visibleOvers.map((over) => (
          <Over key={over.balls[0].id} {...over} onSelect={onSelect} />
        ))}
        {visibleOvers.length < overs.length && (
          <Button variant="subtle" onClick={() => setIsExpanded(true)}>
            Show earlier overs
          </Button>
        )}
        {rulings.length > 0 && <Title order={3}>Other entries</Title>}
        {rulings.map((event) => (
          <Button key={event.id} variant="default" justify="start" onClick={() => onSelect(event)}>
            {[EVENT_FORMS[event.type].title, event.batter ?? event.runs].filter(Boolean).join(': ')}
          </Button>
        ))}
      </Stack>
    </Paper>
  );
}
