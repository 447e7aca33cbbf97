// The editor's side of the daily pack.
import { recordAudit } from '../audit.js';
import { getToday } from '../currentDate.js';
import { toDateColumn } from '../dateColumns.js';
import { ValidationError } from '../errors.js';
import { announcePack } from '../notifications/announcements.js';
import { findVisibleStoriesByIds } from '../stories/visibleStories.js';
import { findPackStoryIds, getPackStatus, runWithPackLock, writePack } from './packRecords.js';
import { suggestStoryIds } from './suggestions.js';

const findPublicStories = (services, ids) =>
  findVisibleStoriesByIds(services, { viewer: null, ids });

export async function getDeskPack(services, { date }) {
  return {
    date,
    status: await getPackStatus(services, date),
    items: await findPublicStories(services, await findPackStoryIds(services, date)),
    suggestedItems: await findPublicStories(services, await suggestStoryIds(services, date)),
    completionCount: await services.db.packCompletion.count({
      where: { date: toDateColumn(date) },
    }),
  };
}

async function validatePack(services, { date, storyIds }) {
  if (date < getToday(services.clock)) {
    throw new ValidationError({ date: 'Choose today or a later date.' });
  }
  const stories = await findPublicStories(services, storyIds);
  const editorialIds = stories.filter(({ kind }) => kind === 'editorial').map(({ id }) => id);
  const invalidIndex = storyIds.findIndex((id) => !editorialIds.includes(id));
  if (invalidIndex !== -1) {
    throw new ValidationError({
      storyIds: `Story number ${invalidIndex + 1} is not a published editorial story.`,
    });
  }
}

/** Publishes an editor's pack, replacing any other for `date`. Readers get it on that date. */
export async function publishPack(services, { actor, date, storyIds }) {
  await validatePack(services, { date, storyIds });
  await runWithPackLock(services, date, async (transaction) => {
    await writePack(transaction, { date, storyIds, isAutomatic: false });
    await recordAudit(transaction, {
      actor,
      action: 'pack.publish',
      targetId: date,
      label: `${date}, ${storyIds.length} stories`,
    });
    const isToday = date === getToday(services.clock);
    if (isToday) await announcePack(transaction, { date, storyIds });
  });
  return getDeskPack(services, { date });
}
