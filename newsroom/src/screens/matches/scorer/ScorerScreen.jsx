import { Modal, Paper, SimpleGrid, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { useParams } from 'react-router';
import { replayMatch } from '@sarsarti/rules/cricket/matchState.js';
import DeskPage from '../../../components/DeskPage.jsx';
import QueryContent from '../../../components/QueryContent.jsx';
import { useScorebook, useScorer } from '../../../state/scorer.js';
import EventForm from './EventForm.jsx';
import { EVENT_FORMS } from './eventForms.js';
import NextBallEntry from './NextBallEntry.jsx';
import OverLog from './OverLog.jsx';
import Scoreboard, { RefusalAlert } from './Scoreboard.jsx';
import SetupForm from './SetupForm.jsx';

/** Adds `event` or, if the match already has it, corrects it. */
function EventDialog({ scorer: { state, events, submitOperation }, event, onClose }) {
  const index = events.findIndex(({ id }) => id === event.id);
  const isNew = index === -1;
  const { title } = EVENT_FORMS[event.type];

  function submitAndClose(operation) {
    const refusal = submitOperation(operation);
    if (!refusal) onClose();
    return refusal;
  }

  return (
    <Modal opened title={isNew ? title : `Correct: ${title}`} onClose={onClose}>
      <EventForm
        state={isNew ? state : replayMatch(state.setup, events.slice(0, index))}
        event={event}
        onSave={(values) => submitAndClose({ action: isNew ? 'add' : 'replace', event: values })}
        onRemove={isNew ? undefined : () => submitAndClose({ action: 'remove', event })}
      />
    </Modal>
  );
}

function Scorer({ scorebook }) {
  const scorer = useScorer(scorebook);
  const { state, events, outbox } = scorer;
  const [editedEvent, setEditedEvent] = useState(null);
  const [isEditingSetup, setIsEditingSetup] = useState(false);
  const closeSetup = () => setIsEditingSetup(false);
  // Unsent balls survive a closed tab, but reach readers only once the scorer is opened again.
  useWindowEvent('beforeunload', (event) => {
    if (outbox.operations.length > 0) event.preventDefault();
  });

  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
      <Stack gap={8}>
        {outbox.refusal && <RefusalAlert matchId={scorebook.id} outbox={outbox} />}
        <Scoreboard state={state} outbox={outbox} />
        <NextBallEntry
          // The choice of players starts again when the squads or the toss change.
          key={JSON.stringify(scorebook.setup)}
          scorer={scorer}
          disabled={Boolean(outbox.refusal ?? editedEvent) || isEditingSetup}
          onDraft={setEditedEvent}
          onEditSetup={() => setIsEditingSetup(true)}
        />
      </Stack>
      <OverLog state={state} events={events} onSelect={setEditedEvent} />
      {editedEvent && (
        <EventDialog scorer={scorer} event={editedEvent} onClose={() => setEditedEvent(null)} />
      )}
      <Modal opened={isEditingSetup} title="Squads and toss" size="lg" onClose={closeSetup}>
        <SetupForm scorebook={scorebook} onDone={closeSetup} />
      </Modal>
    </SimpleGrid>
  );
}

export default function ScorerScreen() {
  const query = useScorebook(useParams().id);
  return (
    <DeskPage title={query.data?.teams.join(' v ') ?? 'Scorer'}>
      <QueryContent query={query}>
        {(scorebook) =>
          scorebook.setup ? (
            <Scorer key={scorebook.id} scorebook={scorebook} />
          ) : (
            <Paper p="md">
              <SetupForm scorebook={scorebook} />
            </Paper>
          )
        }
      </QueryContent>
    </DeskPage>
  );
}
