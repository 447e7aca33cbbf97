import { useState } from 'react';
import { canBat, getNextPlayers } from '@sarsarti/rules/cricket/innings.js';
import { listAvailableBowlers } from '@sarsarti/rules/cricket/playingConditions.js';
import { ROLE_LABELS } from './eventForms.js';

/**
 * The players of the next ball: those that the laws give, with the scorer's choices laid over them.
 * Choices belong to one position in the list of events, and lapse when the match moves on.
 */
export function usePlayerSelection({ setup, innings, eventCount }) {
  const [selection, setSelection] = useState(null);
  const choices = selection?.eventCount === eventCount ? selection.choices : {};
  const players = { ...getNextPlayers(innings), ...choices };
  const vacantRole = Object.keys(ROLE_LABELS).find((role) => players[role] === null);

  const isWaitingToBat = (name) =>
    canBat(innings, name) && name !== players.striker && name !== players.nonStriker;
  const candidates =
    vacantRole === 'bowler'
      ? listAvailableBowlers(setup, innings)
      : setup.squads[innings.teamIndex].filter(isWaitingToBat);

  return {
    players,
    vacantRole,
    candidates,
    choosePlayers: (newChoices) =>
      setSelection({ eventCount, choices: { ...choices, ...newChoices } }),
    /** After an undo, offers the players of the ball that was removed. */
    restorePlayers({ type, striker, nonStriker, bowler }) {
      const restored = type === 'ball' ? { striker, nonStriker, bowler } : {};
      setSelection({ eventCount: eventCount - 1, choices: restored });
    },
  };
}
