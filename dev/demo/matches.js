// Invented matches: results, fixtures, and one that is always in play through the scorer's path.
import { randomUUID } from 'node:crypto';
import { applyEvent, getResult, replayMatch } from '@sarsarti/rules/cricket/matchState.js';
import { addDays, fromNepalTime, HOUR_MS, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { createMatch, deleteMatch } from '../../backend/src/lib/matches/matchEditing.js';
import {
  addEvent,
  getScorebook,
  insertEvents,
  saveSetup,
} from '../../backend/src/lib/matches/scoring.js';
import { simulateBall } from './matches/simulation.js';
import { SQUADS } from './matches/squads.js';

const BALL_INTERVAL_MS = 6000;
const LIVE_ID_PREFIX = 'demo-live-';
const HEAD_START_OVER_COUNT = 8;
const HEAD_START_MIN_RUNS_NEEDED = 40;

const RESULTS = [
  {
    id: 'demo-result-1',
    teams: ['Nepal', 'Scotland'],
    title: '1st T20',
    venue: 'Kirtipur',
    dayOffset: -1,
  },
  {
    id: 'demo-result-2',
    teams: ['Oman', 'Nepal'],
    title: 'Warm-up T20',
    venue: 'Mulpani',
    dayOffset: -4,
  },
];
const FIXTURES = [
  {
    id: 'demo-fixture-1',
    teams: ['Nepal', 'Namibia'],
    title: 'Tri-series T20',
    venue: 'Kirtipur',
    dayOffset: 1,
  },
  {
    id: 'demo-fixture-2',
    teams: ['Nepal', 'Oman'],
    title: '1st ODI',
    venue: 'Mulpani',
    dayOffset: 4,
  },
];

function getStartTime({ clock }, dayOffset) {
  return fromNepalTime(addDays(toNepalDate(clock.now()), dayOffset), '13:00');
}

/** The match in play starts some way into the chase, so its scorecard is full at once. */
function isChaseUnderWay({ innings: [, chase] }) {
  if (!chase) return false;
  const runsNeeded = chase.target - chase.runs;
  return chase.overs.length > HEAD_START_OVER_COUNT || runsNeeded < HEAD_START_MIN_RUNS_NEEDED;
}

/** Creates a match that has been played until `shouldStop(state)`. */
async function createPlayedMatch(services, fields, shouldStop) {
  const { id, teams } = await createMatch(services, { actor: null, fields });
  const squads = teams.map((team) => SQUADS[team]);
  const setup = { overs: 20, squads, toss: { winnerIndex: 0, decision: 'bat' } };
  const state = replayMatch({ ...setup, teams }, []);
  const events = [];
  while (!shouldStop(state)) {
    events.push(simulateBall(state));
    applyEvent(state, events.at(-1));
  }
  await insertEvents(services, id, events);
  await saveSetup(services, { actor: null, id, setup });
}

/** Bowls one ball or, after a result, starts a new match and deletes all but the latest result. */
export async function advanceDemoMatch(services) {
  const [latestMatch, ...olderMatches] = await services.db.match.findMany({
    where: { id: { startsWith: LIVE_ID_PREFIX } },
    orderBy: { startsAt: 'desc' },
  });
  if (latestMatch && latestMatch.status !== 'finished') {
    const { id, teams, setup, events } = await getScorebook(services, latestMatch);
    const event = simulateBall(replayMatch({ ...setup, teams }, events));
    await addEvent(services, { actor: null, id, event, index: events.length });
    return;
  }
  for (const { id } of olderMatches) await deleteMatch(services, { actor: null, id });
  const fields = {
    id: `${LIVE_ID_PREFIX}${randomUUID()}`,
    teams: ['Scotland', 'Nepal'],
    title: 'Tri-series T20',
    venue: 'Kirtipur',
    startsAt: new Date(services.clock.now() - 2 * HOUR_MS),
  };
  await createPlayedMatch(services, fields, isChaseUnderWay);
}

export async function seedMatches(services) {
  const { db, clock } = services;
  for (const { dayOffset, ...fields } of RESULTS) {
    if (await db.match.findUnique({ where: { id: fields.id } })) continue;
    const startsAt = getStartTime(services, dayOffset);
    await createPlayedMatch(services, { ...fields, startsAt }, getResult);
  }
  for (const { dayOffset, ...fields } of FIXTURES) {
    const startsAt = getStartTime(services, dayOffset);
    await db.match.createMany({ data: { ...fields, startsAt }, skipDuplicates: true });
    // A fixture that nobody has edited moves ahead once its time has passed.
    const where = { id: fields.id, version: 1, startsAt: { lt: clock.now() } };
    await db.match.updateMany({ where, data: { startsAt } });
  }
  await advanceDemoMatch(services);
}

export function startDemoMatch(services) {
  let pendingBall = Promise.resolve();
  const timer = setInterval(() => {
    pendingBall = pendingBall
      .then(() => advanceDemoMatch(services))
      .catch((error) => services.logger.warn({ error }, 'Demo ball failed'));
  }, BALL_INTERVAL_MS);

  return {
    stop() {
      clearInterval(timer);
      return pendingBall;
    },
  };
}
