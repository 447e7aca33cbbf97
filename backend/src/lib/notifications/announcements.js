// The events that notify readers, and their wording.
import { formatSituation } from '@sarsarti/rules/cricket/statusText.js';
import { localizeTeamName } from '@sarsarti/rules/cricket/teamNames.js';
import { toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { getPackStatus } from '../packs/packRecords.js';
import { getOrCreateTodayPack } from '../packs/todayPack.js';
import { buildBreakingNewsText, publishNotification } from './notifications.js';

// Nepal time. The automatic pack waits longer, so that the editor can still publish one first.
const PREPARED_PACK_TIME = '06:00';
const AUTOMATIC_PACK_TIME = '09:00';

const MATCH_TEXT = {
  en: { versus: 'v', live: 'The match has started', finished: 'The match has ended' },
  ne: { versus: 'विरुद्ध', live: 'खेल सुरु भयो', finished: 'खेल सकियो' },
};

export function announceBreakingNews(services, story) {
  return publishNotification(services, {
    eventKey: `breaking:${story.id}`,
    topic: 'breaking',
    targetId: story.id,
    text: buildBreakingNewsText(story),
  });
}

export function announcePack(services, { date, storyIds }) {
  const count = storyIds.length;
  return publishNotification(services, {
    eventKey: `pack:${date}`,
    topic: 'pack',
    text: {
      en: { title: 'Daily pack', body: `${count} stories are ready for you` },
      ne: { title: 'दैनिक प्याक', body: `तपाईंका लागि ${localizeDigits(count, 'ne')} समाचार तयार छन्` },
    },
  });
}

/** Announces a pack that was prepared on an earlier day or that the server picks. */
export async function announcePackWhenDue(services) {
  const now = services.clock.now();
  const status = await getPackStatus(services, toNepalDate(now));
  const dueTime = status === 'published' ? PREPARED_PACK_TIME : AUTOMATIC_PACK_TIME;
  if (toNepalTime(now) < dueTime) return;
  const pack = await getOrCreateTodayPack(services);
  if (pack.storyIds.length > 0) await announcePack(services, pack);
}

function buildMatchText({ teams, status, statusText, situation }, language) {
  const text = MATCH_TEXT[language];
  const result = situation ? formatSituation(situation, teams, language) : statusText;
  return {
    title: teams.map((team) => localizeTeamName(team, language)).join(` ${text.versus} `),
    body: status === 'finished' && result ? result : text[status],
  };
}

function buildMatchNotification(match) {
  return {
    eventKey: `match:${match.id}:${match.status}`,
    topic: 'matches',
    targetId: match.id,
    text: { en: buildMatchText(match, 'en'), ne: buildMatchText(match, 'ne') },
  };
}

/** Announces that `match` has started or finished. */
export async function announceMatchStatus(services, match) {
  if (match.status === 'upcoming') return;
  await publishNotification(services, buildMatchNotification(match));
}

/** Brings the inbox's entry up to date with `match`, without notifying readers again. */
export async function updateMatchAnnouncement({ db }, match) {
  const { eventKey, text } = buildMatchNotification(match);
  await db.notification.updateMany({ where: { eventKey }, data: { text } });
}

export async function deleteMatchAnnouncements({ db }, matchId) {
  await db.notification.deleteMany({ where: { topic: 'matches', targetId: matchId } });
}
