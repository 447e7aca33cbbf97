import { Group, Stack, Text } from '@mantine/core';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import StatusBadge from './StatusBadge.jsx';

export default function MatchSummary({ match }) {
  const date = formatAdDate(toNepalDate(match.startsAt), 'en');
  const time = match.status !== 'finished' && toNepalTime(match.startsAt);
  return (
    <Stack gap={2} flex={1}>
      <Group justify="space-between" align="start" wrap="nowrap" mb={4}>
        <Text size="xs" c="dimmed">
          {[date, time, match.title, match.venue].filter(Boolean).join(' · ')}
        </Text>
        <StatusBadge status={match.status} />
      </Group>
      {match.teams.map((team, index) => (
        <Group key={team} justify="space-between" wrap="nowrap" fz="lg" fw={700}>
          <Text inherit>{team}</Text>
          <Text inherit flex="none">
            {match.scores[index]}
          </Text>
        </Group>
      ))}
      <Text size="sm" c="secondary">
        {match.statusText}
      </Text>
    </Stack>
  );
}
