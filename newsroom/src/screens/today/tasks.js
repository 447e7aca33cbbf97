// Turns the overview into tasks: { title, detail, isDone, path, actionLabel }.
import { SIGNS } from '@sarsarti/rules/signs.js';
import { formatCount } from '../../utils/countLabels.js';
import { KIND_LABELS } from '../rates/rateLabels.js';

const PACK_DETAILS = {
  none: 'Not chosen yet',
  automatic: 'Readers have an automatic pack',
  published: 'Published',
};

function buildStoriesTask({ publishedStoryCount, waitingWireItemCount }) {
  const hasWireItems = waitingWireItemCount > 0;
  const wireDetail = hasWireItems
    ? `${formatCount(waitingWireItemCount, 'item')} on the wire`
    : 'the wire is clear';
  return {
    title: 'Stories',
    detail: `${publishedStoryCount || 'None'} published · ${wireDetail}`,
    isDone: publishedStoryCount > 0,
    path: hasWireItems ? '/wire' : '/stories/new',
    actionLabel: hasWireItems ? 'Review' : 'Write',
  };
}

function buildPackTask({ date, packStatus }) {
  return {
    title: 'Daily pack',
    detail: PACK_DETAILS[packStatus],
    isDone: packStatus === 'published',
    path: `/pack?date=${date}`,
    actionLabel: 'Choose',
  };
}

function buildPollTask({ date, pollQuestion }) {
  return {
    title: 'Poll',
    detail: pollQuestion ?? 'No question yet',
    isDone: pollQuestion !== null,
    path: `/polls?date=${date}`,
    actionLabel: 'Write',
  };
}

function buildHoroscopesTask({ date, horoscopeSignCount }) {
  return {
    title: 'Horoscopes',
    detail: `${horoscopeSignCount} of ${SIGNS.length} signs`,
    isDone: horoscopeSignCount === SIGNS.length,
    path: `/horoscopes?date=${date}`,
    actionLabel: 'Add',
  };
}

function buildRateTask(date, { kind, isConfirmed, heldCount }) {
  const isHeld = heldCount > 0;
  const confirmationDetail = isConfirmed ? 'Confirmed' : 'Not confirmed yet';
  return {
    title: KIND_LABELS[kind],
    detail: isHeld ? `${formatCount(heldCount, 'unusual reading')} held` : confirmationDetail,
    isDone: isConfirmed && !isHeld,
    path: `/rates?kind=${kind}&date=${date}`,
    actionLabel: isHeld ? 'Review' : 'Confirm',
  };
}

function buildCalendarTask({ year, startsOn, isConfirmed, eventCount }) {
  const eventDetail = eventCount > 0 ? formatCount(eventCount, 'event') : 'no holidays yet';
  const isDone = isConfirmed && eventCount > 0;
  const missingTab = isConfirmed ? 'import' : 'monthLengths';
  return {
    title: `Calendar for ${year}`,
    detail: `Month lengths ${isConfirmed ? 'confirmed' : 'provisional'} · ${eventDetail}`,
    isDone,
    path: `/calendar?date=${startsOn}&tab=${isDone ? 'events' : missingTab}`,
    actionLabel: isConfirmed ? 'Import' : 'Confirm',
  };
}

function buildModerationTask(waitingPostCount) {
  const isDone = waitingPostCount === 0;
  return {
    title: 'Community posts',
    detail: isDone ? 'Nothing is waiting' : `${formatCount(waitingPostCount, 'post')} waiting`,
    isDone,
    path: '/moderation',
    actionLabel: 'Review',
  };
}

function buildDatedTasks(day) {
  return [
    buildPackTask(day),
    buildPollTask(day),
    buildHoroscopesTask(day),
    ...day.rates.map((rateStatus) => buildRateTask(day.date, rateStatus)),
  ];
}

/** Returns today's tasks in working order. */
export function buildTodayTasks({ editorial, waitingPostCount }) {
  const moderationTask = buildModerationTask(waitingPostCount);
  if (!editorial) return [moderationTask];
  return [
    buildStoriesTask(editorial),
    ...buildDatedTasks(editorial.today),
    moderationTask,
    ...(editorial.calendar ? [buildCalendarTask(editorial.calendar)] : []),
  ];
}

export function buildTomorrowTasks({ tomorrow }) {
  // A held reading is today's work, whatever its date.
  const rates = tomorrow.rates.map((rateStatus) => ({ ...rateStatus, heldCount: 0 }));
  return buildDatedTasks({ ...tomorrow, rates });
}
