/** Moves a device's pack completions to the member who signs in on it. */
export async function moveGuestCompletions({ db }, { deviceId, userId }) {
  await db.$executeRaw`
    WITH moved AS (DELETE FROM "PackCompletion" WHERE "deviceId" = ${deviceId} RETURNING id, date)
    INSERT INTO "PackCompletion" (id, "userId", date) SELECT id, ${userId}, date FROM moved
    ON CONFLICT ("userId", date) DO NOTHING`;
}
