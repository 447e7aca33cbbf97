import { HOLIDAY_SCOPE_NAMES } from '@sarsarti/rules/calendar.js';

export function describeEventKind({ isHoliday, scope }) {
  return isHoliday ? `Public holiday · ${HOLIDAY_SCOPE_NAMES[scope].en}` : 'Not a holiday';
}
