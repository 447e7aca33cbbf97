// What is done and what is missing across the desks.
import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { addDays, fromNepalTime } from '@sarsarti/rules/nepalTime.js';
import { hasPermission } from '@sarsarti/rules/roles.js';
import { loadBsCorrections } from '../calendar/corrections.js';
import { countWaitingPosts } from '../community/moderationQueue.js';
import { getToday } from '../currentDate.js';
import { toDateColumn } from '../dateColumns.js';
import { countSignsWithReading } from '../horoscopes/readings.js';
import { findMatchesByStatus } from '../matches/matchQueries.js';
import { getPackStatus } from '../packs/packRecords.js';
import { getRateStatuses } from '../rates/desk.js';
import { getWeekActivity } from './activity.js';
import { getCalendarStatus } from './calendarStatus.js';

async function getDayStatus(services, date) {
  const poll = await services.db.poll.findUnique({ where: { date: toDateColumn(date) } });
  return {
    date,
    packStatus: await getPackStatus(services, date),
    pollQuestion: poll?.question ?? null,
    horoscopeSignCount: await countSignsWithReading(services, { date }),
    rates: await getRateStatuses(services, { date }),
  };
}

function countPublishedStories({ db, clock }, date) {
  const publishedAt = { gte: fromNepalTime(date), lte: clock.now() };
  return db.story.count({ where: { status: 'published', kind: 'editorial', publishedAt } });
}

// A source's URL and last error can hold an access key, so only admins' endpoints return them.
function listFailingSources({ db }) {
  return db.source.findMany({
    where: { isEnabled: true, failureCount: { gt: 0 } },
    select: { id: true, kind: true, name: true, lastSuccessAt: true },
    orderBy: { name: 'asc' },
  });
}

async function getEditorialOverview(services, { date, bsDate, corrections }) {
  return {
    today: await getDayStatus(services, date),
    tomorrow: await getDayStatus(services, addDays(date, 1)),
    publishedStoryCount: await countPublishedStories(services, date),
    waitingWireItemCount: await services.db.wireItem.count({ where: { status: 'pending' } }),
    calendar:
      bsDate && (await getCalendarStatus(services, { date, year: bsDate.year, corrections })),
    failingSources: await listFailingSources(services),
    liveMatches: await findMatchesByStatus(services, 'live'),
    activity: await getWeekActivity(services),
  };
}

export async function getOverview(services, { viewer }) {
  const date = getToday(services.clock);
  const corrections = await loadBsCorrections(services);
  const bsDate = convertAdToBs(date, corrections);
  return {
    date,
    bsDate,
    waitingPostCount: await countWaitingPosts(services),
    editorial: hasPermission(viewer.role, 'editor')
      ? await getEditorialOverview(services, { date, bsDate, corrections })
      : null,
  };
}
