// What a scorer enters: the squads and the toss, then one event per ball or umpire's ruling.
import { z } from 'zod';
import { DISMISSALS, EXTRA_TYPES, RETIREMENTS } from '../cricket/balls.js';
import { BALLS_PER_OVER, MAX_WICKETS } from '../cricket/scores.js';
import { allowBlank, createIntegerSchema, createLineSchema, idSchema } from './common.js';
import { withMessages } from './messages.js';

export const MAX_MATCH_EVENTS = 1500;
export const MAX_OVERS = 50;
const MAX_SQUAD_SIZE = 20;
const MAX_BALL_RUNS = 10;

export const RESULTS = {
  won_by_runs: { label: 'Won by runs', hasWinner: true, maxMargin: 999 },
  won_by_wickets: { label: 'Won by wickets', hasWinner: true, maxMargin: MAX_WICKETS },
  won_super_over: { label: 'Won the super over', hasWinner: true },
  awarded: { label: 'Awarded', hasWinner: true },
  tie: { label: 'Tie' },
  no_result: { label: 'No result' },
};

export const nameSchema = createLineSchema({ max: 60 });
export const oversSchema = createIntegerSchema({ min: 1, max: MAX_OVERS });
export const ballRunsSchema = createIntegerSchema({ min: 0, max: MAX_BALL_RUNS });
export const runTotalSchema = createIntegerSchema({ min: 1, max: 999 });
export const tossDecisionSchema = z.enum(['bat', 'field']);
const teamIndexSchema = createIntegerSchema({ min: 0, max: 1 });

export const squadSchema = z
  .array(nameSchema)
  .refine(
    (names) => names.length >= 2 && names.length <= MAX_SQUAD_SIZE,
    withMessages({ en: `List 2 to ${MAX_SQUAD_SIZE} players.` }),
  )
  .refine(
    (names) => new Set(names).size === names.length,
    withMessages({ en: 'Two players have the same name. Add an initial to one.' }),
  );

export const matchSetupSchema = z.object({
  overs: oversSchema,
  squads: z.array(squadSchema).length(2),
  toss: z.object({ winnerIndex: teamIndexSchema, decision: tossDecisionSchema }),
});

const createEventSchema = (type, shape) =>
  z.object({ id: idSchema.describe('Chosen by the client.'), type: z.literal(type), ...shape });

function isMarginValid({ kind, margin }) {
  const { maxMargin } = RESULTS[kind];
  return maxMargin ? margin !== null && margin <= maxMargin : margin === null;
}

export const EVENT_SCHEMAS = {
  ball: createEventSchema('ball', {
    striker: nameSchema,
    nonStriker: nameSchema,
    bowler: nameSchema,
    runs: ballRunsSchema.default(0).describe('Runs off the bat.'),
    isAllRun: z.boolean().default(false).describe('True for a 4 or 6 that was not a boundary.'),
    ...Object.fromEntries(EXTRA_TYPES.map((type) => [type, ballRunsSchema.default(0)])),
    wicket: allowBlank(
      z.object({
        kind: z.enum(Object.keys(DISMISSALS)),
        batter: nameSchema,
        fielders: z.array(nameSchema).max(4).default([]),
      }),
    ),
  }),
  retirement: createEventSchema('retirement', {
    batter: nameSchema,
    kind: z.enum(Object.keys(RETIREMENTS)),
  }),
  penalty: createEventSchema('penalty', {
    teamIndex: teamIndexSchema.describe('The team that receives the runs.'),
    runs: createIntegerSchema({ min: 1, max: 50 }),
  }),
  revision: createEventSchema('revision', {
    overs: oversSchema,
    balls: createIntegerSchema({ min: 0, max: BALLS_PER_OVER - 1 }).default(0),
    target: allowBlank(runTotalSchema),
  }),
  miscount: createEventSchema('miscount', {
    ballCount: createIntegerSchema({ min: 4, max: 8 }).describe('Legal balls in the latest over.'),
  }),
  innings_end: createEventSchema('innings_end', {}),
  result: createEventSchema('result', {
    kind: z.enum(Object.keys(RESULTS)),
    winnerIndex: allowBlank(teamIndexSchema),
    margin: allowBlank(runTotalSchema),
    method: allowBlank(createLineSchema({ max: 30 })),
  })
    .refine(
      ({ kind, winnerIndex }) => Boolean(RESULTS[kind].hasWinner) === (winnerIndex !== null),
      withMessages({ en: 'A win needs a winner, and no other result has one.' }, ['winnerIndex']),
    )
    .refine(
      isMarginValid,
      withMessages({ en: 'Give a margin for a win by runs or by 1 to 10 wickets.' }, ['margin']),
    ),
};

export const matchEventSchema = z.discriminatedUnion('type', Object.values(EVENT_SCHEMAS));

export const eventParamsSchema = z.object({ id: idSchema, eventId: idSchema });

export const newEventQuerySchema = z.object({
  index: allowBlank(createIntegerSchema({ min: 0, max: MAX_MATCH_EVENTS })).describe(
    'How many events the client believes precede this one. A mismatch is refused with 409.',
  ),
});
