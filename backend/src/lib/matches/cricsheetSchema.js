// The parts of a Cricsheet JSON file (cricsheet.org/format/json) that the import reads.
import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
} from '@sarsarti/rules/schemas/common.js';
import { captionSchema, teamsSchema } from '@sarsarti/rules/schemas/match.js';
import {
  ballRunsSchema,
  MAX_OVERS,
  nameSchema,
  oversSchema,
  runTotalSchema,
  squadSchema,
  tossDecisionSchema,
} from '@sarsarti/rules/schemas/matchEvent.js';
import { withMessages } from '@sarsarti/rules/schemas/messages.js';

const MAX_INNINGS = 20;
const MAX_DELIVERIES_PER_OVER = 40;

const WICKET_KINDS = {
  bowled: 'bowled',
  caught: 'caught',
  'caught and bowled': 'caught',
  lbw: 'lbw',
  stumped: 'stumped',
  'run out': 'run_out',
  'hit wicket': 'hit_wicket',
  'obstructing the field': 'obstructing',
  'handled the ball': 'obstructing',
  'hit the ball twice': 'hit_twice',
  'retired hurt': 'retired_hurt',
  'retired not out': 'retired_hurt',
  'retired out': 'retired_out',
  'timed out': 'timed_out',
};

/** Reads a missing or null value as `fallback`. */
const withFallback = (schema, fallback) => z.preprocess((value) => value ?? fallback, schema);

const matchDateSchema = dateSchema
  .catch(null)
  .refine(Boolean, withMessages({ en: 'Write the date as YYYY-MM-DD.' }));
const optionalRunsSchema = withFallback(ballRunsSchema, 0);

const wicketSchema = z
  .object({
    kind: z.enum(Object.keys(WICKET_KINDS)),
    player_out: nameSchema,
    fielders: withFallback(
      z.array(z.object({ name: nameSchema.nullish(), substitute: z.boolean().nullish() })),
      [],
    ),
  })
  .transform(({ kind, player_out: batter, fielders }) => ({
    kind: WICKET_KINDS[kind],
    batter,
    isCaughtByBowler: kind === 'caught and bowled',
    fielders: fielders
      .map(({ name, substitute }) => [name, substitute && '(sub)'].filter(Boolean).join(' '))
      .filter(Boolean),
  }));

function doRunsAddUp({ runs, extras }) {
  const extraRuns = Object.values(extras).reduce((sum, value) => sum + value);
  return runs.extras === extraRuns && runs.total === runs.batter + extraRuns;
}

const deliverySchema = z
  .object({
    batter: nameSchema,
    non_striker: nameSchema,
    bowler: nameSchema,
    runs: z.object({
      batter: ballRunsSchema,
      extras: createIntegerSchema({ min: 0, max: 50 }),
      total: createIntegerSchema({ min: 0, max: 50 }),
      non_boundary: withFallback(z.boolean(), false),
    }),
    extras: withFallback(
      z.object({
        wides: optionalRunsSchema,
        noballs: optionalRunsSchema,
        byes: optionalRunsSchema,
        legbyes: optionalRunsSchema,
        penalty: optionalRunsSchema,
      }),
      {},
    ),
    wickets: withFallback(z.array(wicketSchema).max(10), []),
  })
  .refine(
    doRunsAddUp,
    withMessages({ en: 'The runs off the bat and the extras do not make the total.' }, ['runs']),
  );

const overSchema = z.object({
  over: createIntegerSchema({ min: 0, max: MAX_OVERS - 1 }),
  deliveries: z.array(deliverySchema).max(MAX_DELIVERIES_PER_OVER),
});

const inningsSchema = z.object({
  team: nameSchema,
  overs: withFallback(z.array(overSchema).max(MAX_OVERS), []),
  absent_hurt: withFallback(z.array(nameSchema).max(10), []),
  penalty_runs: withFallback(z.object({ pre: optionalRunsSchema, post: optionalRunsSchema }), {}),
  miscounted_overs: withFallback(z.record(z.string(), z.object({ balls: ballRunsSchema })), {}),
  // 12.3 overs are 12 overs and 3 balls.
  target: z
    .object({ overs: z.coerce.number().min(1).max(MAX_OVERS), runs: runTotalSchema })
    .nullish(),
});

const outcomeSchema = z
  .object({
    winner: nameSchema.nullish(),
    by: withFallback(
      z.object({ runs: runTotalSchema.nullish(), wickets: runTotalSchema.nullish() }),
      {},
    ),
    result: z.enum(['tie', 'no result']).nullish(),
    eliminator: nameSchema.nullish(),
    bowl_out: nameSchema.nullish(),
    method: createTextSchema({ max: 30 }).nullish(),
  })
  .refine(
    ({ winner, result }) => Boolean(winner ?? result),
    withMessages({ en: 'Give a winner or a result.' }),
  );

/** Read first, so that a file of another kind gets one clear message. */
export const matchFormatSchema = z.object({
  info: z
    .object({ match_type: z.string().nullish(), balls_per_over: withFallback(ballRunsSchema, 6) })
    .refine(
      (info) => !['Test', 'MDM'].includes(info.match_type) && info.balls_per_over === 6,
      withMessages({ en: 'Only limited-overs matches with six-ball overs can be imported.' }),
    ),
});

export const cricsheetSchema = z.object({
  info: z.object({
    teams: teamsSchema,
    players: z.record(nameSchema, squadSchema),
    dates: z.array(matchDateSchema).min(1),
    overs: oversSchema,
    toss: z.object({ winner: nameSchema, decision: tossDecisionSchema }),
    outcome: outcomeSchema,
    event: withFallback(
      z.object({ name: captionSchema, match_number: runTotalSchema.nullish() }),
      {},
    ),
    gender: captionSchema,
    city: captionSchema,
    venue: captionSchema,
  }),
  innings: z.array(inningsSchema).max(MAX_INNINGS),
});
