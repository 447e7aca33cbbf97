import { ActionIcon, Button, Group, Paper, SimpleGrid, Stack } from '@mantine/core';
import { mdiCricket, mdiPencilOutline, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { Link } from 'react-router';
import { askToConfirm } from '../../components/confirmation.jsx';
import DeskPage from '../../components/DeskPage.jsx';
import { openFormDialog } from '../../components/formDialog.jsx';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useDeleteMatch, useMatchList } from '../../state/matches.js';
import CricsheetImport from './CricsheetImport.jsx';
import FixtureForm from './FixtureForm.jsx';
import MatchSummary from './MatchSummary.jsx';
import QuickEntryForm from './QuickEntryForm.jsx';

function MatchCard({ match }) {
  const deleteMatch = useDeleteMatch();
  const name = match.teams.join(' v ');

  function confirmDeletion() {
    askToConfirm({
      question: `Delete ${name}?`,
      consequence: 'The match and its scorecard leave the app. This cannot be undone.',
      confirmLabel: 'Delete match',
      onConfirm: () => deleteMatch.mutate(match.id),
    });
  }

  return (
    <Paper component="article" aria-label={name} p="md">
      <Stack h="100%" gap="sm">
        <MatchSummary match={match} />
        <Group gap={6}>
          <Button
            component={Link}
            to={`/matches/${match.id}`}
            variant={match.status === 'live' ? 'filled' : 'light'}
            px="sm"
          >
            Scorer
          </Button>
          <Button
            variant="light"
            px="sm"
            mr="auto"
            onClick={() => openFormDialog('Quick entry', QuickEntryForm, { match })}
          >
            Quick entry
          </Button>
          <ActionIcon
            aria-label="Edit"
            variant="subtle"
            onClick={() => openFormDialog('Edit match', FixtureForm, { match })}
          >
            <Icon path={mdiPencilOutline} />
          </ActionIcon>
          <ActionIcon aria-label="Delete" variant="subtle" color="red" onClick={confirmDeletion}>
            <Icon path={mdiTrashCanOutline} />
          </ActionIcon>
        </Group>
      </Stack>
    </Paper>
  );
}

function MatchGrid({ matches }) {
  if (matches.length === 0) {
    const message = 'Add a match to score it live, or import a finished one.';
    return <StatusMessage icon={mdiCricket} title="No matches yet" message={message} />;
  }
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      {matches.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
    </SimpleGrid>
  );
}

export default function MatchesScreen() {
  const query = useMatchList();
  return (
    <DeskPage
      title="Matches"
      description="Score ball by ball, or type the score. Readers see each change at once."
      actions={
        <>
          <Button variant="light" onClick={() => openFormDialog('Import a match', CricsheetImport)}>
            Import Cricsheet
          </Button>
          <Button
            leftSection={<Icon path={mdiPlus} />}
            onClick={() => openFormDialog('New match', FixtureForm)}
          >
            New match
          </Button>
        </>
      }
    >
      <QueryContent query={query}>{(matches) => <MatchGrid matches={matches} />}</QueryContent>
    </DeskPage>
  );
}
