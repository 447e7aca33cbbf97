import { getToday } from '../currentDate.js';

/**
 * Moves a device's guest votes to the account that signs in on it. Where the account has voted
 * already, its own vote stands and the guest vote is deleted. The VotingDevice rows remain, so the
 * device cannot vote again as a guest.
 */
export async function moveGuestVotes({ db }, { deviceId, userId }) {
  await db.vote.deleteMany({ where: { deviceId, poll: { votes: { some: { userId } } } } });
  await db.vote.updateMany({ where: { deviceId }, data: { userId, deviceId: null } });
}

/** If the member has voted in today's poll on any device, `deviceId` cannot vote as a guest. */
export async function markDeviceAsVoted({ db, clock }, { deviceId, userId }) {
  await db.$executeRaw`
    INSERT INTO "VotingDevice" ("pollId", "deviceId")
    SELECT poll.id, ${deviceId} FROM "Poll" poll JOIN "Vote" vote ON vote."pollId" = poll.id
    WHERE poll.date = ${getToday(clock)}::date AND vote."userId" = ${userId}
    ON CONFLICT DO NOTHING`;
}
