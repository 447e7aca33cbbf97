/**
 * Moves a device's guest votes to the account that signs in on it. Where the account has voted
 * already, its own vote stands and the guest vote is deleted. The VotingDevice rows remain, so the
 * device cannot vote again as a guest.
 */
export async function moveGuestVotes({ db }, { deviceId, userId }) {
  await db.vote.deleteMany({ where: { deviceId, poll: { votes: { some: { userId } } } } });
  await db.vote.updateMany({ where: { deviceId }, data: { userId, deviceId: null } });
}
