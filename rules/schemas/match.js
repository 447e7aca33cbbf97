// A match as readers receive it, and the newsroom's requests to create and change one.
import { z } from 'zod';
import { DISMISSALS, EXTRA_TYPES, RETIREMENTS } from '../cricket/balls.js';
import { formatScore, MAX_WICKETS, parseScore } from '../cricket/scores.js';
import { SITUATION_KINDS } from '../cricket/statusText.js';
import {
  allowBlank,
  allowDevanagariDigits,
  createIntegerSchema,
  createLineSchema,
  createListSchema,
  createTextSchema,
  cursorSchema,
  timestampSchema,
} from './common.js';
import { matchEventSchema, matchSetupSchema, nameSchema } from './matchEvent.js';
import { withMessages } from './messages.js';

export const MATCH_STATUSES = ['live', 'upcoming', 'finished'];

const rateSchema = z.number().nullable();
const runsAndBalls = { runs: z.int(), balls: z.int() };

const bowlerSchema = z.object({
  name: z.string(),
  overs: z.string(),
  maidens: z.int(),
  runs: z.int(),
  wickets: z.int(),
  economy: rateSchema,
});

const batterSchema = z.object({
  name: z.string(),
  ...runsAndBalls,
  fours: z.int(),
  sixes: z.int(),
  strikeRate: rateSchema,
  dismissal: z
    .object({
      kind: z.enum(Object.keys({ ...DISMISSALS, ...RETIREMENTS })),
      bowler: z.string().nullable(),
      fielders: z.array(z.string()),
    })
    .nullable(),
});

const inningsSchema = z.object({
  teamIndex: z.int(),
  isSuperOver: z.boolean(),
  score: z.string(),
  runs: z.int(),
  wickets: z.int(),
  overLimit: z.int(),
  runRate: rateSchema,
  extras: z.record(z.enum([...EXTRA_TYPES, 'total']), z.int()),
  batters: z.array(batterSchema),
  yetToBat: z.array(z.string()),
  bowlers: z.array(bowlerSchema),
  fallOfWickets: z.array(z.object({ batter: z.string(), runs: z.int(), overs: z.string() })),
  partnerships: z.array(z.object({ batters: z.array(z.string()), ...runsAndBalls })),
  overs: z.array(z.object({ runs: z.int(), wickets: z.int() })),
});

const situationSchema = z.object({
  kind: z.enum(SITUATION_KINDS),
  teamIndex: z.int().nullable(),
  runs: z.int().optional(),
  balls: z.int().optional(),
  margin: z.int().nullish(),
  method: z.string().nullish(),
});

const liveSummarySchema = z.object({
  teamIndex: z.int().describe('The batting team.'),
  runRate: rateSchema,
  requiredRate: rateSchema,
  superOverScore: z.string().nullable(),
  recentBalls: z.array(
    z.object({ label: z.string(), kind: z.enum(['wicket', 'boundary', 'other']) }),
  ),
  batters: z.array(z.object({ name: z.string(), ...runsAndBalls, isOnStrike: z.boolean() })),
  bowler: bowlerSchema.nullable(),
});

export const matchSchema = z.object({
  id: z.string(),
  teams: z.array(z.string()).length(2),
  scores: z.array(z.string()).length(2).describe('Empty for a team that has not batted.'),
  status: z.enum(MATCH_STATUSES),
  statusText: z.string(),
  startsAt: z.iso.datetime(),
  version: z.int().describe('Rises with every change, undo included.'),
  title: z.string().nullable(),
  venue: z.string().nullable(),
  source: z.enum(['newsroom', 'cricsheet']),
  situation: situationSchema.nullable().describe('statusText as data; null if an editor typed it.'),
  liveSummary: liveSummarySchema.nullable(),
});

export const matchListSchema = createListSchema(matchSchema);
export const matchDetailSchema = matchSchema.extend({ innings: z.array(inningsSchema) });
export const scorebookSchema = matchSchema.extend({
  setup: matchSetupSchema.nullable(),
  events: z.array(matchEventSchema),
});
export const importedMatchSchema = scorebookSchema.omit({
  version: true,
  source: true,
  situation: true,
  liveSummary: true,
});

export const matchListQuerySchema = z.object({ cursor: cursorSchema });
export const matchDetailQuerySchema = z.object({
  version: allowBlank(createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER })).describe(
    'Accept a cached answer of this version or a later one.',
  ),
});

function normalizeScore(text) {
  const score = parseScore(text);
  return score ? formatScore(score) : text;
}

// Text that is not a score, such as "Yet to bat", is shown as typed.
function isScorePossible(text) {
  const score = parseScore(text);
  return !score || (score.wickets <= MAX_WICKETS && /^\d*(\.[0-5])?$/.test(score.overs ?? ''));
}

const scoreSchema = allowDevanagariDigits(
  createTextSchema({ min: 0, max: 30 })
    .overwrite(normalizeScore)
    .refine(
      isScorePossible,
      withMessages({ en: 'A score has at most 10 wickets, and its overs end in .0 to .5.' }),
    ),
);

export const teamsSchema = z
  .array(nameSchema)
  .length(2)
  .refine(
    ([first, second]) => !first || first.toLowerCase() !== second?.toLowerCase(),
    withMessages({ en: 'A team cannot play itself.' }, [1]),
  );

export const captionSchema = allowBlank(createLineSchema({ max: 120 }));

export const newMatchSchema = z.object({
  teams: teamsSchema,
  startsAt: timestampSchema,
  title: captionSchema,
  venue: captionSchema,
});

export const quickEntrySchema = z.object({
  scores: z.array(scoreSchema).length(2),
  status: z.enum(MATCH_STATUSES),
  statusText: createTextSchema({ min: 0, max: 140 }),
});

// The captions are unwrapped from their default, so that a field left out keeps its value.
export const matchChangesSchema = newMatchSchema
  .extend({ title: captionSchema.unwrap(), venue: captionSchema.unwrap() })
  .extend(quickEntrySchema.shape)
  .partial();
