// The form of each type of event. `listFields({ teams, batters, bowlers, values })` returns its
// fields: a select if it has `options`, otherwise a number unless `kind` is "text" or "checkbox".
import { z } from 'zod';
import { DISMISSALS, RETIREMENTS } from '@sarsarti/rules/cricket/balls.js';
import { EVENT_SCHEMAS, RESULTS } from '@sarsarti/rules/schemas/matchEvent.js';

export const ROLE_LABELS = { striker: 'Striker', nonStriker: 'Non-striker', bowler: 'Bowler' };

export const buildTeamOptions = (teams) =>
  teams.map((label, index) => ({ value: String(index), label }));

/** Splits a typed or pasted list of players, dropping any numbering. */
export function splitNames(text) {
  const names = text.split(/[\n,;]/).map((line) => line.replace(/^\s*\p{N}+[.)\s]/u, '').trim());
  return names.filter(Boolean);
}

function buildKindOptions(kinds) {
  const capitalizeLabel = (text) => text[0].toUpperCase() + text.slice(1);
  return Object.entries(kinds).map(([value, { label }]) => ({
    value,
    label: capitalizeLabel(label),
  }));
}

function convertBallValues({ wicket, ...values }) {
  const filledValues = Object.entries(values).filter(([, value]) => value !== '');
  const ball = Object.fromEntries(filledValues);
  if (!wicket?.kind) return ball;

  const { allowsNonStriker, hasFielder } = DISMISSALS[wicket.kind];
  const batter = allowsNonStriker ? wicket.batter : ball.striker;
  const fielders = hasFielder ? splitNames(String(wicket.fielders ?? '')) : [];
  return { ...ball, wicket: { kind: wicket.kind, batter, fielders } };
}

function listBallFields({ batters, bowlers, values }) {
  const dismissal = DISMISSALS[values.wicket?.kind];
  return [
    {
      name: 'wicket.kind',
      label: 'Wicket',
      options: [{ value: '', label: 'No wicket' }, ...buildKindOptions(DISMISSALS)],
      span: dismissal?.hasFielder ? 6 : 12,
    },
    dismissal?.hasFielder && {
      name: 'wicket.fielders',
      label: 'Fielder',
      kind: 'text',
      suggestions: bowlers,
    },
    dismissal?.allowsNonStriker && {
      name: 'wicket.batter',
      label: 'Batter out',
      options: [...new Set([values.striker, values.nonStriker])],
      span: 12,
    },
    { name: 'runs', label: 'Off the bat', span: 4 },
    { name: 'wides', label: 'Wides', span: 4 },
    { name: 'noBalls', label: 'No-ball', span: 4 },
    { name: 'byes', label: 'Byes', span: 4 },
    { name: 'legByes', label: 'Leg byes', span: 4 },
    { name: 'penaltyRuns', label: 'Penalty', span: 4 },
    { name: 'isAllRun', label: 'The 4 or 6 was run, not a boundary', kind: 'checkbox', span: 12 },
    { name: 'striker', label: ROLE_LABELS.striker, options: batters },
    { name: 'nonStriker', label: ROLE_LABELS.nonStriker, options: batters },
    { name: 'bowler', label: ROLE_LABELS.bowler, options: bowlers, span: 12 },
  ];
}

function convertResultValues({ winnerIndex, margin, ...values }) {
  const { hasWinner, maxMargin } = RESULTS[values.kind];
  return { ...values, winnerIndex: hasWinner && winnerIndex, margin: maxMargin && margin };
}

export const EVENT_FORMS = {
  ball: {
    title: 'Ball',
    schema: z.preprocess(convertBallValues, EVENT_SCHEMAS.ball),
    listFields: listBallFields,
  },
  retirement: {
    title: 'Retired or absent batter',
    schema: EVENT_SCHEMAS.retirement,
    listFields: ({ batters }) => [
      { name: 'batter', label: 'Batter', options: batters },
      { name: 'kind', label: 'Reason', options: buildKindOptions(RETIREMENTS) },
    ],
  },
  penalty: {
    title: 'Penalty runs',
    schema: EVENT_SCHEMAS.penalty,
    defaultValues: { runs: 5 },
    listFields: ({ teams }) => [
      { name: 'teamIndex', label: 'Awarded to', options: buildTeamOptions(teams) },
      { name: 'runs', label: 'Runs' },
    ],
  },
  revision: {
    title: 'Revised overs or target',
    hint: 'This applies to the innings in progress or, in a break, to the next one.',
    schema: EVENT_SCHEMAS.revision,
    defaultValues: { balls: 0 },
    listFields: () => [
      { name: 'overs', label: 'Overs' },
      { name: 'balls', label: 'And balls' },
      { name: 'target', label: 'Runs to win (optional)', span: 12 },
    ],
  },
  miscount: {
    title: 'Miscounted over',
    schema: EVENT_SCHEMAS.miscount,
    listFields: () => [
      {
        name: 'ballCount',
        label: 'Legal balls that the umpire allowed in the latest over',
        span: 12,
      },
    ],
  },
  innings_end: {
    title: 'End the innings early',
    hint: 'An innings ends by itself on its last ball or wicket. Use this when rain or injuries cut it short.',
    schema: EVENT_SCHEMAS.innings_end,
    listFields: () => [],
  },
  result: {
    title: 'Declare the result',
    hint: 'A match played to its end gets its result by itself.',
    schema: z.preprocess(convertResultValues, EVENT_SCHEMAS.result),
    defaultValues: { kind: 'no_result' },
    listFields: ({ teams, values }) => [
      { name: 'kind', label: 'Result', options: buildKindOptions(RESULTS), span: 12 },
      RESULTS[values.kind].hasWinner && {
        name: 'winnerIndex',
        label: 'Winner',
        options: buildTeamOptions(teams),
      },
      RESULTS[values.kind].maxMargin && { name: 'margin', label: 'Margin' },
      { name: 'method', label: 'Method (optional)', kind: 'text', suggestions: ['D/L'], span: 12 },
    ],
  },
};
