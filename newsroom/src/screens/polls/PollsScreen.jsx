import { Paper, SimpleGrid, Stack, Title } from '@mantine/core';
import { useCounter } from '@mantine/hooks';
import { mdiPoll } from '@mdi/js';
import { addDays } from '@sarsarti/rules/nepalTime.js';
import DeskPage from '../../components/DeskPage.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useDeskDate } from '../../state/deskDate.js';
import { usePolls } from '../../state/polls.js';
import PollCard from './PollCard.jsx';
import PollForm from './PollForm.jsx';

function findFirstUnusedDate(polls, startDate) {
  const usedDates = new Set(polls.map((poll) => poll.date));
  let date = startDate;
  while (usedDates.has(date)) date = addDays(date, 1);
  return date;
}

/** After each save the form starts again on the next day without a poll. */
function NewPollPanel({ polls }) {
  const [startDate] = useDeskDate();
  const [savedCount, { increment: incrementSavedCount }] = useCounter();

  return (
    <Paper p="md">
      <Title order={2} mb="xs">
        New poll
      </Title>
      <PollForm
        key={savedCount}
        defaultValues={{ date: findFirstUnusedDate(polls, startDate), question: '', options: '' }}

        onSaved={incrementSavedCount}
      />
    </Paper>
  );
}

export default function PollsScreen() {
  const query = usePolls();
  return (
    <DeskPage
      title="Polls"
      description="One question a day. Readers see the results after they vote."
    >
      <QueryContent query={query}>
        {(polls) => (
          <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
            <NewPollPanel polls={polls} />
            <Stack>
              {polls.length === 0 && (
                <StatusMessage
                  icon={mdiPoll}
                  title="No polls yet"
                  message="Publish one and follow its results here."
                />
              )}
              {polls.map((poll) => (
                <PollCard key={poll.id} poll={poll} />
              ))}
            </Stack>
          </SimpleGrid>
        )}
      </QueryContent>
    </DeskPage>
  );
}
