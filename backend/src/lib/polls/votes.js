// A trigger on "Vote" maintains "PollOption"."voteCount", so the counts stay exact under
// concurrent votes and cascading deletes.
import { randomUUID } from 'node:crypto';
import { Prisma } from '@prisma/client';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { ConflictError, ValidationError } from '../errors.js';
import { createGroupWriter } from '../groupWriter.js';
import { buildDeviceVotedCondition, getPublishedPoll } from './polls.js';

/**
 * Inserts votes in one poll, and returns the poll with the ids of the votes that counted. A vote
 * counts if the poll is open, has the option and lacks a vote by that voter. A member's vote also
 * marks the device, so that signing out does not allow a second vote. The row lock waits for an
 * editor who is changing the poll, and the advisory lock keeps two groups from deadlocking.
 */
async function insertVotes(services, votes) {
  const [{ pollId, now }] = votes;
  const hasDeviceVoted = buildDeviceVotedCondition(Prisma.sql`vote."deviceId"`);
  const rows = await services.db.$queryRaw`
    WITH choice AS (
      SELECT vote.*
      FROM json_to_recordset(${JSON.stringify(votes)}::json)
          vote(id text, "pollId" text, "optionId" text, "userId" text, "deviceId" text),
        "Poll" poll, "PollOption" option, pg_advisory_xact_lock(hashtext(${pollId}))
      WHERE poll.id = ${pollId} AND poll.date = ${toNepalDate(now)}::date
        AND option."pollId" = poll.id AND option.id = vote."optionId"
        AND (vote."userId" IS NOT NULL OR NOT (${hasDeviceVoted}))
      FOR KEY SHARE OF poll, option
    ), "newDevice" AS (
      INSERT INTO "VotingDevice" ("pollId", "deviceId")
      SELECT "pollId", "deviceId" FROM choice WHERE "deviceId" IS NOT NULL
      ON CONFLICT DO NOTHING RETURNING "deviceId"
    )
    INSERT INTO "Vote" (id, "pollId", "optionId", "userId", "deviceId", "createdAt")
    SELECT id, "pollId", "optionId", "userId", CASE WHEN "userId" IS NULL THEN "deviceId" END, ${now}
    FROM choice WHERE "userId" IS NOT NULL OR "deviceId" IN (SELECT "deviceId" FROM "newDevice")
    ON CONFLICT DO NOTHING RETURNING id`;
  const poll = await getPublishedPoll(services, { id: pollId });
  return { poll, countedIds: rows.map((row) => row.id) };
}

const insertVote = createGroupWriter((vote) => vote.pollId, insertVotes);

/** Returns the poll with its results. Repeating the same vote succeeds, so a retry is safe. */
export async function castVote(services, { voter, pollId, optionId }) {
  const now = services.clock.now();
  const vote = {
    id: randomUUID(),
    pollId,
    optionId,
    userId: voter.viewer?.id,
    deviceId: voter.deviceId,
    now,
  };
  const result = await insertVote(services, vote);
  if (result.countedIds.includes(vote.id)) {
    return { ...result.poll, hasVoted: true, myOptionId: optionId };
  }

  const poll = await getPublishedPoll(services, { voter, id: pollId });
  if (poll.myOptionId === optionId) return poll;
  if (now >= poll.closesAt) throw new ConflictError('poll_closed', 'This poll has closed.');
  if (!poll.options.some((option) => option.id === optionId)) {
    throw new ValidationError({ optionId: 'Choose one of the options of this poll.' });
  }
  throw new ConflictError('already_voted', 'This account or device has already voted.');
}
