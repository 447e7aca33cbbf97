// A vote is one statement, and a trigger on "Vote" maintains "PollOption"."voteCount", so the counts
// stay exact under concurrent votes and cascading deletes.
import { randomUUID } from 'node:crypto';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { ConflictError, ValidationError } from '../errors.js';
import { getPublishedPoll } from './polls.js';

/**
 * Does nothing unless the poll is open, has the option and lacks a vote by `voter`. A member's vote
 * also marks the device, so that signing out does not allow a second vote. The row lock waits for
 * an editor who is changing the poll.
 */
function insertVote({ db }, { voter: { viewer, deviceId }, pollId, optionId, now }) {
  const isMember = viewer !== null;
  return db.$executeRaw`
    WITH choice AS (
      SELECT poll.id AS "pollId", option.id AS "optionId"
      FROM "Poll" poll JOIN "PollOption" option ON option."pollId" = poll.id
      WHERE poll.id = ${pollId} AND poll.date = ${toNepalDate(now)}::date AND option.id = ${optionId}
      FOR KEY SHARE
    ), "newDevice" AS (
      INSERT INTO "VotingDevice" ("pollId", "deviceId")
      SELECT "pollId", ${deviceId} FROM choice WHERE ${deviceId !== null}
      ON CONFLICT DO NOTHING RETURNING "deviceId"
    )
    INSERT INTO "Vote" (id, "pollId", "optionId", "userId", "deviceId", "createdAt")
    SELECT ${randomUUID()}, "pollId", "optionId", ${isMember ? viewer.id : null},
      ${isMember ? null : deviceId}, ${now}
    FROM choice WHERE ${isMember} OR EXISTS (SELECT FROM "newDevice")
    ON CONFLICT DO NOTHING`;
}

/** Returns the poll with its results. Repeating the same vote succeeds, so a retry is safe. */
export async function castVote(services, { voter, pollId, optionId }) {
  const now = services.clock.now();
  await insertVote(services, { voter, pollId, optionId, now });

  const poll = await getPublishedPoll(services, { voter, id: pollId });
  if (poll.myOptionId === optionId) return poll;
  if (now >= poll.closesAt) throw new ConflictError('poll_closed', 'This poll has closed.');
  if (!poll.options.some((option) => option.id === optionId)) {
    throw new ValidationError({ optionId: 'Choose one of the options of this poll.' });
  }
  throw new ConflictError('already_voted', 'This account or device has already voted.');
}
