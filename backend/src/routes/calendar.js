import {
  bsYearParamsSchema,
  calendarDayListSchema,
  calendarIndexSchema,
  calendarQuerySchema,
  calendarYearSchema,
} from '@sarsarti/rules/schemas/calendar.js';
import { getCalendarIndex, listCalendarDays } from '../lib/calendar/months.js';
import { getCalendarYear } from '../lib/calendar/years.js';
import { toSinglePage } from '../lib/pagination.js';

export const calendarRoutes = [
  {
    method: 'get',
    path: '/calendar',
    summary: 'List the days of a Bikram Sambat month',
    permission: 'anonymous',
    query: calendarQuerySchema,
    response: calendarDayListSchema,
    handle: async (services, { query }) => toSinglePage(await listCalendarDays(services, query)),
  },
  {
    method: 'get',
    path: '/calendar/index',
    summary: 'Get the confirmed month lengths, the weekly days off and the years that have entries',
    permission: 'anonymous',
    response: calendarIndexSchema,
    handle: getCalendarIndex,
  },
  {
    method: 'get',
    path: '/calendar/years/:year',
    summary: 'Get the events and tithis of a Bikram Sambat year',
    permission: 'anonymous',
    params: bsYearParamsSchema,
    response: calendarYearSchema,
    handle: (services, { params }) => getCalendarYear(services, params),
  },
];
