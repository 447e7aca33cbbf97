// Reads polls. A `voter` is `{ viewer, deviceId }`, either of which may be null.
import { Prisma } from '@prisma/client';
import { getDayEnd, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { fromDateColumn } from '../dateColumns.js';
import { NotFoundError } from '../errors.js';
import { buildPage, decodeCursor, PAGE_SIZE } from '../pagination.js';

const { sql } = Prisma;

const buildTodayExpression = ({ clock }) => sql`${toNepalDate(clock.now())}::date`;

// The second condition holds from an offline sign-out until signOutDevice runs.
export function buildDeviceVotedCondition(deviceId) {
  return sql`
    EXISTS (SELECT FROM "VotingDevice" WHERE "pollId" = poll.id AND "deviceId" = ${deviceId})
    OR EXISTS (SELECT FROM "Vote" WHERE "pollId" = poll.id
      AND "userId" = (SELECT "userId" FROM "Device" WHERE id = ${deviceId}))`;
}

// A member votes as an account on any device. A guest votes as the device.
function buildVoterColumns({ viewer = null, deviceId = null }) {
  const ownerFilter = viewer ? sql`"userId" = ${viewer.id}` : sql`"deviceId" = ${deviceId}`;
  return sql`
    (SELECT "optionId" FROM "Vote" WHERE "pollId" = poll.id AND ${ownerFilter}) AS "myOptionId",
    ${deviceId && !viewer ? buildDeviceVotedCondition(deviceId) : sql`FALSE`} AS "hasDeviceVoted"`;
}

function findPollRows({ db }, { voter = {}, where }) {
  return db.$queryRaw`
    SELECT poll.id, poll.date, poll.question, ${buildVoterColumns(voter)},
      (SELECT json_agg(
          json_build_object('id', id, 'label', label, 'votes', "voteCount") ORDER BY position)
        FROM "PollOption" WHERE "pollId" = poll.id) AS options
    FROM "Poll" poll WHERE ${where}
    ORDER BY poll.date DESC LIMIT ${PAGE_SIZE + 1}`;
}

function serializePoll(row) {
  const date = fromDateColumn(row.date);
  return {
    id: row.id,
    date,
    question: row.question,
    options: row.options,
    totalVotes: row.options.reduce((total, option) => total + option.votes, 0),
    closesAt: getDayEnd(date),
    hasVoted: row.myOptionId !== null || row.hasDeviceVoted,
    myOptionId: row.myOptionId,
  };
}

function withholdResults(poll) {
  const options = poll.options.map((option) => ({ ...option, votes: null }));
  return { ...poll, options, totalVotes: null };
}

async function getMatchingPoll(services, criteria) {
  const [row] = await findPollRows(services, criteria);
  if (!row) throw new NotFoundError('Poll');
  return serializePoll(row);
}

/** Returns the poll of any date, with its results. */
export function getPoll(services, { id }) {
  return getMatchingPoll(services, { where: sql`poll.id = ${id}` });
}

/** Returns a poll whose day has begun, with its results. */
export function getPublishedPoll(services, { voter, id }) {
  const where = sql`poll.id = ${id} AND poll.date <= ${buildTodayExpression(services)}`;
  return getMatchingPoll(services, { voter, where });
}

export async function getTodayPoll(services, { voter }) {
  const where = sql`poll.date = ${buildTodayExpression(services)}`;
  const poll = await getMatchingPoll(services, { voter, where });
  return poll.hasVoted ? poll : withholdResults(poll);
}

/** Lists the polls that match the SQL condition `where`, latest date first, with their results. */
export async function listPolls(services, { voter, where = sql`TRUE`, cursor }) {
  const cursorFilter = cursor
    ? sql`poll.date < ${fromDateColumn(decodeCursor(cursor).timestamp)}::date`
    : sql`TRUE`;
  const rows = await findPollRows(services, { voter, where: sql`${where} AND ${cursorFilter}` });
  return buildPage(rows, 'date', serializePoll);
}

export function listClosedPolls(services, { voter, cursor }) {
  const where = sql`poll.date < ${buildTodayExpression(services)}`;
  return listPolls(services, { voter, where, cursor });
}
