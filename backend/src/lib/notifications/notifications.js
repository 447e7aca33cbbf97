// Records notifications, sends them to open apps, and lists them for the inbox.
import { NOTIFICATION_TOPICS } from '@sarsarti/rules/schemas/notification.js';
import { enqueueJob } from '../jobQueue.js';
import { publishLiveMessage } from '../liveMessages.js';
import { findVisibleStoriesByIds } from '../stories/visibleStories.js';
import { runInTransaction } from '../transaction.js';

const INBOX_COUNT_PER_TOPIC = 10;

function serializeNotification({ id, topic, targetId, text, createdAt }) {
  return { id, topic, targetId, text, createdAt };
}

/** Does nothing if a notification with the same `eventKey` was already published. */
export function publishNotification(services, columns) {
  return runInTransaction(services, async (transaction) => {
    const [row] = await transaction.db.notification.createManyAndReturn({
      data: { ...columns, createdAt: services.clock.now() },
      skipDuplicates: true,
    });
    if (!row) return;
    const notification = serializeNotification(row);
    await publishLiveMessage(transaction, 'notifications', notification);
    if (services.pushSender) await enqueueJob(transaction, 'sendPushBatch', { notification });
  });
}

export function buildBreakingNewsText(story) {
  return {
    en: { title: 'Breaking news', body: story.title },
    ne: { title: 'ब्रेकिङ न्युज', body: story.title },
  };
}

/** Breaking news follows its story: it shows a corrected headline and is omitted once withdrawn. */
export async function listRecentNotifications(services) {
  const findNewest = (topic) =>
    services.db.notification.findMany({
      where: { topic },
      orderBy: { createdAt: 'desc' },
      take: INBOX_COUNT_PER_TOPIC,
    });
  const rows = (await Promise.all(NOTIFICATION_TOPICS.map(findNewest))).flat();

  const breakingRows = rows.filter((row) => row.topic === 'breaking');
  const stories = await findVisibleStoriesByIds(services, {
    viewer: null,
    ids: breakingRows.map((row) => row.targetId),
  });
  const currentBreakingRows = stories.map((story) => ({
    ...breakingRows.find((row) => row.targetId === story.id),
    text: buildBreakingNewsText(story),
  }));

  return [...currentBreakingRows, ...rows.filter((row) => row.topic !== 'breaking')]
    .sort((left, right) => right.createdAt - left.createdAt || right.id.localeCompare(left.id))
    .map(serializeNotification);
}
