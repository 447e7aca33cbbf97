import { Alert, Badge, Button, Group, Paper, Text } from '@mantine/core';
import { buildMatchReport } from '@sarsarti/rules/cricket/matchReport.js';
import { getCurrentInnings } from '@sarsarti/rules/cricket/matchState.js';
import { isFreeHit } from '@sarsarti/rules/cricket/playingConditions.js';
import { discardOperations, flushOperations } from '../../../state/scorerOutbox.js';

function SyncBadge({ outbox: { operations, isDelayed } }) {
  const progressLabel = operations.length > 0 ? 'Sending' : 'All sent';
  return (
    <Badge role="status" flex="none" color={isDelayed ? 'flame' : 'green'}>
      {isDelayed ? `${operations.length} waiting to send` : progressLabel}
    </Badge>
  );
}

export function RefusalAlert({ matchId, outbox: { operations, refusal } }) {
  return (
    <Alert color="red" title="The server refused an entry">
      {refusal.message}
      <Group gap="xs" mt="xs">
        <Button color="red" onClick={() => discardOperations(matchId)}>
          {`Discard ${operations.length} unsent`}
        </Button>
        <Button variant="default" onClick={() => flushOperations(matchId)}>
          Try again
        </Button>
      </Group>
    </Alert>
  );
}

export default function Scoreboard({ state, outbox }) {
  const { innings, status, statusText, liveSummary } = buildMatchReport(state);
  const latest = innings.at(-1);
  const showsFreeHit = status === 'live' && isFreeHit(getCurrentInnings(state));
  return (
    <Paper px="md" py="xs" role="region" aria-label="Score">
      <Group gap={6} wrap="nowrap">
        <Text fw={700} mr="auto" truncate>
          {latest ? state.setup.teams[latest.teamIndex] : 'Ready for the first ball'}
          {latest?.isSuperOver && ', super over'}
        </Text>
        {showsFreeHit && (
          <Badge role="alert" flex="none" variant="filled" color="accent">
            Free hit
          </Badge>
        )}
        <SyncBadge outbox={outbox} />
      </Group>
      <Group justify="space-between" align="baseline" gap="xs" wrap="nowrap">
        <Text fz={36} fw={700} lh={1.2} flex="none" aria-live="polite">
          {latest?.score ?? '0/0 (0)'}
        </Text>
        <Text size="xs" c="dimmed" ta="right">
          {liveSummary?.recentBalls.map((ball) => ball.label).join(' · ')}
        </Text>
      </Group>
      <Text size="sm" fw={500} c="accent">
        {statusText}
      </Text>
    </Paper>
  );
}
