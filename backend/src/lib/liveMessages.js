// Messages for the WebSocket clients of every server process, fanned out through PostgreSQL.

export const LIVE_CHANNELS = ['matches', 'notifications'];
export const LIVE_NOTIFY_CHANNEL = 'live_message';

/**
 * Sends `message` to the subscribers of `channel`. Inside a transaction it is sent at commit.
 * PostgreSQL rejects a payload of 8,000 bytes or more.
 */
export async function publishLiveMessage({ db }, channel, message) {
  const payload = JSON.stringify({ ...message, channel });
  await db.$executeRaw`SELECT pg_notify(${LIVE_NOTIFY_CHANNEL}, ${payload})`;
}
