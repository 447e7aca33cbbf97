// Events refer to players by name, so correcting a name in a squad has to correct the events too.
import { applyEvent, createMatchState } from './matchState.js';

/** A new name in the position of one that has left the squad is that player's corrected name. */
function findRenames(previousSquad, squad) {
  const pairs = previousSquad.map((name, index) => [name, squad[index]]);
  return new Map(
    pairs.filter(([from, to]) => to && !squad.includes(from) && !previousSquad.includes(to)),
  );
}

function renameInEvent(event, battingRenames, fieldingRenames) {
  const renameBatter = (name) => battingRenames.get(name) ?? name;
  const renameFielder = (name) => fieldingRenames.get(name) ?? name;
  if (event.type === 'retirement') return { ...event, batter: renameBatter(event.batter) };

  const { striker, nonStriker, bowler, wicket } = event;
  return {
    ...event,
    striker: renameBatter(striker),
    nonStriker: renameBatter(nonStriker),
    bowler: renameFielder(bowler),
    wicket: wicket && {
      ...wicket,
      batter: renameBatter(wicket.batter),
      fielders: wicket.fielders.map(renameFielder),
    },
  };
}

/** Returns `events` with the names of `setup.squads` changed to their spelling in `squads`. */
export function renamePlayers(setup, events, squads) {
  const renames = squads.map((squad, teamIndex) => findRenames(setup.squads[teamIndex], squad));
  // Both teams may have a player of one name, so the replay tells which team is batting.
  const state = createMatchState(setup);
  return events.map((event) => {
    applyEvent(state, event);
    if (event.type !== 'ball' && event.type !== 'retirement') return event;
    const { teamIndex } = state.innings.at(-1);
    return renameInEvent(event, renames[teamIndex], renames[1 - teamIndex]);
  });
}
