import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import i18n from './index.js';

const UNITS = [
  { name: 'days', durationMs: DAY_MS },
  { name: 'hours', durationMs: HOUR_MS },
  { name: 'minutes', durationMs: MINUTE_MS },
];

function translateDuration(keyPrefix, durationMs) {
  const unit = UNITS.find((candidate) => durationMs >= candidate.durationMs);
  if (!unit) return i18n.t(`${keyPrefix}.underMinute`);
  return i18n.t(`${keyPrefix}.${unit.name}`, { count: Math.floor(durationMs / unit.durationMs) });
}

/** Formats a past instant as "12 min ago". */
export function formatTimeAgo(instant, nowMs) {
  return translateDuration('common.timeAgo', nowMs - new Date(instant).getTime());
}

/** Formats a duration as "6 h". */
export function formatDuration(durationMs) {
  return translateDuration('common.duration', durationMs);
}
