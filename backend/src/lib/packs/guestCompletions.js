export async function moveGuestCompletions() {}
