import { Badge, Button, Group, Modal, Paper, Progress, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { formatNumber } from '@sarsarti/rules/numbers.js';
import { computePercentages } from '@sarsarti/rules/polls.js';
import DestructiveButton from '../../components/DestructiveButton.jsx';
import { getToday } from '../../state/clock.js';
import { useDeletePoll } from '../../state/polls.js';
import { formatCount } from '../../utils/countLabels.js';
import PollForm from './PollForm.jsx';

function StatusBadge({ date }) {
  if (date > getToday()) return <Badge>Scheduled</Badge>;
  if (date < getToday()) return <Badge color="secondary">Closed</Badge>;
  return <Badge color="green">Open now</Badge>;
}

function OptionResults({ options }) {
  const percentages = computePercentages(options.map((option) => option.votes));
  return options.map(({ id, label, votes }, index) => (
    <div key={id}>
      <Group justify="space-between" wrap="nowrap">
        <Text size="sm">{label}</Text>
        <Text size="sm" c="dimmed" flex="none">
          {formatNumber(votes, 'en')} · {percentages[index]}%
        </Text>
      </Group>
      <Progress value={percentages[index]} size="sm" aria-label={label} />
    </div>
  ));
}

export default function PollCard({ poll }) {
  const [isEditing, editModal] = useDisclosure();
  const deletion = useDeletePoll();
  const { date, question, options, totalVotes } = poll;

  return (
    <Paper component="article" p="md" style={{ overflowWrap: 'anywhere' }}>
      <Stack gap="xs">
        <Group justify="space-between">
          <Text size="sm" c="dimmed">
            {formatAdDate(date, 'en')}
          </Text>
          <StatusBadge date={date} />
        </Group>
        <Title order={2}>{question}</Title>
        <OptionResults options={options} />
        <Group gap={4}>
          <Text size="sm" fw={700} flex={1}>
            {formatCount(totalVotes, 'vote')}
          </Text>
          <Button variant="subtle" onClick={editModal.open}>
            Edit
          </Button>
          <DestructiveButton
            question="Delete this poll?"
            consequence={`“${question}” and its ${formatCount(totalVotes, 'vote')} will be gone for good.`}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate(poll.id)}
          />
        </Group>
      </Stack>
      <Modal opened={isEditing} onClose={editModal.close} title="Edit poll">
        {totalVotes > 0 && (
          <Text size="sm" c="dimmed" mb="sm">
            Readers have voted, so only correct the wording.
          </Text>
        )}
        <PollForm
          id={poll.id}
          defaultValues={{ date, question, options: options.map(({ label }) => label).join('\n') }}

          onSaved={editModal.close}
        />
      </Modal>
    </Paper>
  );
}
