import { Alert, Badge, Box, Button, Group, Paper, Text, ThemeIcon, Title } from '@mantine/core';
import DestructiveButton from '../../components/DestructiveButton.jsx';
import Icon from '../../components/Icon.jsx';
import { getNowMs, getToday } from '../../state/clock.js';
import { useCheckSource, useDeleteSource, useSaveSource } from '../../state/sources.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';
import { SOURCE_KINDS } from './sourceKinds.js';

function SourceStatus({ source }) {
  if (!source.isEnabled) return <Badge color="secondary">Paused</Badge>;
  if (source.failureCount > 0) return <Badge color="red">Failing</Badge>;
  if (!source.lastPolledAt) return <Badge>Not checked yet</Badge>;
  return <Badge color="green">Working</Badge>;
}

function describeSchedule({ kind, intervalMinutes, isEnabled, lastSuccessAt, nextPollAt }) {
  const isDue = new Date(nextPollAt) <= getNowMs();
  return [
    SOURCE_KINDS[kind].label,
    `every ${intervalMinutes} minutes`,
    lastSuccessAt && `last read ${formatTimestamp(lastSuccessAt, getToday())}`,
    isEnabled && `next ${isDue ? 'within a minute' : formatTimestamp(nextPollAt, getToday())}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function SourceActions({ source, onEdit }) {
  const check = useCheckSource();
  const save = useSaveSource(source.id);
  const deletion = useDeleteSource();

  return (
    <Group gap={0}>
      <Button
        variant="light"
        px="sm"
        mr={4}
        loading={check.isPending}
        onClick={() => check.mutate(source.id)}
      >
        Check now
      </Button>
      <Button
        variant="subtle"
        px={8}
        loading={save.isPending}
        onClick={() => save.mutate({ ...source, isEnabled: !source.isEnabled })}
      >
        {source.isEnabled ? 'Pause' : 'Resume'}
      </Button>
      <Button variant="subtle" px={8} onClick={onEdit}>
        Edit
      </Button>
      <DestructiveButton
        label="Remove"
        question={`Remove ${source.name}?`}
        consequence="It is no longer checked. What it has already supplied stays."
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(source.id)}
      />
    </Group>
  );
}

export default function SourceCard({ source, onEdit }) {
  const { failureCount } = source;
  return (
    <Paper component="article" aria-label={source.name} p="md" style={{ overflowWrap: 'anywhere' }}>
      <Group gap="sm">
        <ThemeIcon variant="light" size={44} radius="xl" visibleFrom="sm">
          <Icon path={SOURCE_KINDS[source.kind].icon} size={22} />
        </ThemeIcon>
        <Box flex="1 1 280px" miw={0}>
          <Group gap="xs">
            <Title order={2}>{source.name}</Title>
            <SourceStatus source={source} />
          </Group>
          <Text size="sm" c="secondary" truncate>
            {source.url}
          </Text>
          <Text size="xs" c="muted">
            {describeSchedule(source)}
          </Text>
        </Box>
        <SourceActions source={source} onEdit={onEdit} />
      </Group>
      {failureCount > 0 && (
        <Alert color="red" mt="sm" py="xs">
          <b>The last {failureCount === 1 ? 'check' : `${failureCount} checks`} failed.</b>{' '}
          {source.lastError}
        </Alert>
      )}
    </Paper>
  );
}
