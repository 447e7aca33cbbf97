import { Box, Flex, Paper, Table, Text, Title } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useAuditEntries } from '../../state/audit.js';
import { formatDay } from '../../utils/timestampLabels.js';
import { formatAction, formatActor } from './auditLabels.js';

function EntryRow({ entry }) {
  return (
    <Table.Tr>
      <Table.Td w={56} pr={0} c="dimmed" valign="top">
        <time dateTime={entry.createdAt}>{toNepalTime(entry.createdAt)}</time>
      </Table.Td>
      <Table.Td style={{ overflowWrap: 'anywhere' }}>
        <Flex direction={{ base: 'column', md: 'row' }} columnGap="md">
          <Box w={{ md: 170 }} fw={700}>
            {formatAction(entry.action)}
          </Box>
          <Box flex={1}>{entry.label}</Box>
          <Text inherit c="dimmed" maw={{ md: '30%' }}>
            {formatActor(entry.actor)}
          </Text>
        </Flex>
      </Table.Td>
    </Table.Tr>
  );
}

function EntriesByDay({ entries }) {
  if (entries.length === 0) {
    const message = 'Staff actions appear here. If you set filters, try wider ones.';
    return <StatusMessage icon={mdiHistory} title="No entries" message={message} />;
  }
  const entriesByDate = Map.groupBy(entries, (entry) => toNepalDate(entry.createdAt));
  return [...entriesByDate].map(([date, dayEntries]) => (
    <section key={date}>
      <Title order={2} size="h3" mb={6}>
        {formatDay(date)}
      </Title>
      <Paper>
        <Table verticalSpacing="xs" horizontalSpacing="md">
          <Table.Tbody>
            {dayEntries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
          </Table.Tbody>
        </Table>
      </Paper>
    </section>
  ));
}

export default function AuditEntries({ filter }) {
  return (
    <QueryContent query={useAuditEntries(filter)}>
      {(entries) => <EntriesByDay entries={entries} />}
    </QueryContent>
  );
}
