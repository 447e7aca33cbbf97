// Device registrations, and push delivery to them through the optional `pushSender` service.
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { ValidationError } from '../errors.js';
import { enqueueJob } from '../jobQueue.js';

const PUSH_BATCH_SIZE = 500;

function clearPushTokens(db, tokens) {
  return db.device.updateMany({ where: { pushToken: { in: tokens } }, data: { pushToken: null } });
}

export async function registerDevice({ db }, { viewer, deviceId, ...fields }) {
  if (!deviceId) throw new ValidationError({ 'X-Device-Id': 'This header is required.' });
  // A reinstall can bring the same token under a new device id, which would double every push.
  if (fields.pushToken) await clearPushTokens(db, [fields.pushToken]);
  const columns = { ...fields, userId: viewer?.id ?? null };
  await db.device.upsert({
    where: { id: deviceId },
    create: { id: deviceId, ...columns },
    update: columns,
  });
}

/** Pushes to one batch of devices and queues the next, so a retry repeats one batch at most. */
export async function sendPushBatch(services, { notification, afterDeviceId = '' }) {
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
