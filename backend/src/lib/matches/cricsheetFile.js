import { hash } from 'node:crypto';
import { buildMatchReport } from '@sarsarti/rules/cricket/matchReport.js';
import { ScoringError } from '@sarsarti/rules/cricket/scoringError.js';
import { fromNepalTime } from '@sarsarti/rules/nepalTime.js';
import { ValidationError } from '../errors.js';
import { createProblem } from '../imports/problems.js';
import { decodeText } from '../imports/table.js';
import { parseInput } from '../validation.js';
import { convertCricsheet } from './cricsheetEvents.js';
import { cricsheetSchema, matchFormatSchema } from './cricsheetSchema.js';

/** The same match always gets the same id, so importing it again replaces it. */
function computeMatchId({ dates, teams, gender, event }) {
  const identity = [dates[0], teams.toSorted(), gender, event.name, event.match_number];
  return hash('sha256', JSON.stringify(identity)).slice(0, 32);
}

function readMatch(file) {
  const json = JSON.parse(decodeText(file));
  parseInput(matchFormatSchema, json, 'file');
  const { info, innings } = parseInput(cricsheetSchema, json, 'file');
  const { setup, events, state } = convertCricsheet({ info, innings });
  const { scores, status, statusText } = buildMatchReport(state);
  return {
    id: computeMatchId(info),
    teams: info.teams,
    scores,
    status,
    statusText,
    // The file gives no time of day.
    startsAt: fromNepalTime(info.dates[0], '12:00').toISOString(),
    title: info.event.name,
    venue: info.city ?? info.venue,
    setup,
    events,
  };
}

function listProblemMessages(error) {
  if (error instanceof SyntaxError) return [`The file is not valid JSON: ${error.message}`];
  if (error instanceof ScoringError) return [error.message];
  if (!(error instanceof ValidationError)) throw error;
  return Object.entries(error.fields).map(([path, message]) => `${path}: ${message}`);
}

export function parseCricsheetFile(file) {
  try {
    return { items: [readMatch(file)], problems: [] };
  } catch (error) {
    const problems = listProblemMessages(error).map((message) => createProblem({ message }));
    return { items: [], problems };
  }
}
