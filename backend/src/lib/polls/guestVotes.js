export async function moveGuestVotes() {}
