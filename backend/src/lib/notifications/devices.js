// Device registrations, and push delivery to them through the optional `pushSender` service.
import { HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { signOutDevice } from '../auth/signOut.js';
import { ValidationError } from '../errors.js';
import { enqueueJob } from '../jobQueue.js';
import { findVisibleStoriesByIds } from '../stories/visibleStories.js';

const PUSH_BATCH_SIZE = 500;
const MAX_PUSH_AGE_MS = 2 * HOUR_MS;

function clearPushTokens(db, tokens) {
  return db.device.updateMany({ where: { pushToken: { in: tokens } }, data: { pushToken: null } });
}

export async function registerDevice(services, { viewer, deviceId, ...fields }) {
  const { db } = services;
  if (!deviceId) throw new ValidationError({ 'X-Device-Id': 'This header is required.' });
  if (!viewer) await signOutDevice(services, deviceId);
  // A reinstall can bring the same token under a new device id, which would double every push.
  if (fields.pushToken) await clearPushTokens(db, [fields.pushToken]);
  const columns = { ...fields, userId: viewer?.id ?? null };
  await db.device.upsert({
    where: { id: deviceId },
    create: { id: deviceId, ...columns },
    update: columns,
  });
}

/** A failed batch is retried for days, by which time its news may be old or withdrawn. */
async function isObsolete(services, { topic, targetId, createdAt }) {
  if (services.clock.now() - new Date(createdAt) > MAX_PUSH_AGE_MS) return true;
  if (topic !== 'breaking') return false;
  const stories = await findVisibleStoriesByIds(services, { viewer: null, ids: [targetId] });
  return stories.length === 0;
}

/** Pushes to one batch of devices and queues the next, so a retry repeats one batch at most. */
export async function sendPushBatch(services, { notification, afterDeviceId = '' }) {
  if (await isObsolete(services, notification)) return;

  const { db, pushSender } = services;
  const devices = await db.device.findMany({
    where: {
      id: { gt: afterDeviceId },
      pushToken: { not: null },
      topics: { has: notification.topic },
    },
    orderBy: { id: 'asc' },
    take: PUSH_BATCH_SIZE,
  });

  for (const language of LANGUAGES) {
    const tokens = devices
      .filter((device) => device.language === language)
      .map((device) => device.pushToken);
    if (tokens.length === 0) continue;
    const { invalidTokens } = await pushSender.send({
      tokens,
      notification,
      ...notification.text[language],
    });
    await clearPushTokens(db, invalidTokens);
  }
  if (devices.length === PUSH_BATCH_SIZE) {
    await enqueueJob(services, 'sendPushBatch', { notification, afterDeviceId: devices.at(-1).id });
  }
}
