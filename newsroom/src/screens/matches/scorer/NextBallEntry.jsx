import { Button, Menu, SimpleGrid } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import {
  areScoresLevel,
  getCurrentInnings,
  getResult,
} from '@sarsarti/rules/cricket/matchState.js';
import { isFreeHit } from '@sarsarti/rules/cricket/playingConditions.js';
import { matchEventSchema } from '@sarsarti/rules/schemas/matchEvent.js';
import { EVENT_FORMS } from './eventForms.js';
import Keypad, { ScorerButton } from './Keypad.jsx';
import { PlayerCards, PlayerPicker } from './Players.jsx';
import { usePlayerSelection } from './usePlayerSelection.js';

const RULING_TYPES = Object.keys(EVENT_FORMS).filter((type) => type !== 'ball');

const createEvent = (type, fields) => ({ id: crypto.randomUUID(), type, ...fields });

function MoreMenu({ disabled, onRuling, onEditSetup }) {
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button variant="default" disabled={disabled}>
          More
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {RULING_TYPES.map((type) => (
          <Menu.Item key={type} onClick={() => onRuling(type)}>
            {EVENT_FORMS[type].title}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item disabled={!onEditSetup} onClick={onEditSetup}>
          Squads and toss
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

/** `onDraft(event)` opens the form for an event that needs more than one press. */
export default function NextBallEntry({ scorer, disabled, onDraft, onEditSetup }) {
  const { state, events, outbox, submitOperation } = scorer;
  const innings = getCurrentInnings(state);
  const isInPlay = !getResult(state);
  const { players, vacantRole, candidates, choosePlayers, restorePlayers } = usePlayerSelection({
    setup: state.setup,
    innings,
    eventCount: events.length,
  });
  const defaultDismissal = isFreeHit(innings) ? 'run_out' : 'bowled';
  const draftBall = (fields) => onDraft(createEvent('ball', { ...players, ...fields }));

  function addEvent(type, fields) {
    const event = matchEventSchema.parse(createEvent(type, fields));
    const message = submitOperation({ action: 'add', event });
    if (message) notifications.show({ color: 'red', message });
  }

  function undoLastEvent() {
    submitOperation({ action: 'remove', event: events.at(-1) });
    restorePlayers(events.at(-1));
  }

  return (
    <>
      {isInPlay && areScoresLevel(state) && (
        <Button onClick={() => addEvent('result', { kind: 'tie' })}>
          No super over: declare a tie
        </Button>
      )}
      {isInPlay && (
        <PlayerCards
          innings={innings}
          players={players}
          onVacate={(role) => choosePlayers({ [role]: null })}
        />
      )}
      {isInPlay && !vacantRole && (
        <Keypad
          disabled={disabled}
          onBall={(ball) => addEvent('ball', { ...players, ...ball })}
          onWicket={() =>
            draftBall({ wicket: { kind: defaultDismissal, batter: players.striker } })
          }
          onOtherBall={draftBall}
        />
      )}
      <SimpleGrid cols={3} spacing={8}>
        <ScorerButton
          label="Undo"
          shortcut="U"
          variant="default"
          disabled={disabled || events.length === 0}
          onPress={undoLastEvent}
        />
        <ScorerButton
          label="Swap strike"
          shortcut="S"
          variant="default"
          disabled={disabled || !isInPlay}
          onPress={() =>
            choosePlayers({ striker: players.nonStriker, nonStriker: players.striker })
          }
        />
        <MoreMenu
          disabled={disabled}
          onRuling={(type) =>
            onDraft(
              createEvent(type, {
                batter: players.striker ?? candidates[0],
                teamIndex: innings.teamIndex,
              }),
            )
          }
          // Unsent balls would still carry a name that the new squads have corrected.
          onEditSetup={outbox.operations.length === 0 ? onEditSetup : undefined}
        />
      </SimpleGrid>
      {isInPlay && vacantRole && (
        <PlayerPicker
          innings={innings}
          vacantRole={vacantRole}
          candidates={candidates}
          onChoose={choosePlayers}
        />
      )}
    </>
  );
}
