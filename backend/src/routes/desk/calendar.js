import {
  bsDateParamsSchema,
  bsYearParamsSchema,
  bsYearRequestSchema,
  calendarEventSchema,
  calendarImportItemSchema,
  dayOffRuleParamsSchema,
  dayOffRuleRequestSchema,
  eventRequestSchema,
  tithiRequestSchema,
} from '@sarsarti/rules/schemas/calendar.js';
import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { parseCalendarImport, storeCalendarImport } from '../../lib/calendar/calendarImport.js';
import { confirmBsYear, resetBsYear } from '../../lib/calendar/corrections.js';
import { deleteDayOffRule, setDayOffRule } from '../../lib/calendar/dayOffRules.js';
import { createEvent, deleteEvent, updateEvent } from '../../lib/calendar/events.js';
import { setTithi } from '../../lib/calendar/tithis.js';
import { createImportRoute } from './importRoute.js';

export const deskCalendarRoutes = [
  {
    method: 'post',
    path: '/desk/calendar/events',
    summary: 'Add an event or a holiday',
    permission: 'editor',
    body: eventRequestSchema,
    status: 201,
    response: calendarEventSchema,
    handle: (services, { viewer, body }) => createEvent(services, { actor: viewer, fields: body }),
  },
  {
    method: 'put',
    path: '/desk/calendar/events/:id',
    summary: 'Replace an event',
    permission: 'editor',
    params: idParamsSchema,
    body: eventRequestSchema,
    response: calendarEventSchema,
    handle: (services, { viewer, params, body }) =>
      updateEvent(services, { actor: viewer, id: params.id, fields: body }),
  },
  {
    method: 'delete',
    path: '/desk/calendar/events/:id',
    summary: 'Delete an event',
    permission: 'editor',
    params: idParamsSchema,
    handle: (services, { viewer, params }) => deleteEvent(services, { actor: viewer, ...params }),
  },
  {
    method: 'put',
    path: '/desk/calendar/tithis/:bsDate',
    summary: 'Set or clear the tithi of a day',
    permission: 'editor',
    params: bsDateParamsSchema,
    body: tithiRequestSchema,
    handle: (services, { viewer, params, body }) =>
      setTithi(services, { actor: viewer, ...params, ...body }),
  },
  {
    method: 'put',
    path: '/desk/calendar/days-off/:startsOn',
    summary: 'Set the weekly days off from a Gregorian date on; 0 is Sunday',
    permission: 'editor',
    params: dayOffRuleParamsSchema,
    body: dayOffRuleRequestSchema,
    handle: (services, { viewer, params, body }) =>
      setDayOffRule(services, { actor: viewer, ...params, ...body }),
  },
  {
    method: 'delete',
    path: '/desk/calendar/days-off/:startsOn',
    summary: 'Delete a change of the weekly days off',
    permission: 'editor',
    params: dayOffRuleParamsSchema,
    handle: (services, { viewer, params }) =>
      deleteDayOffRule(services, { actor: viewer, ...params }),
  },
  {
    method: 'put',
    path: '/desk/calendar/years/:year',
    summary: 'Confirm or correct the month lengths of a year',
    permission: 'editor',
    params: bsYearParamsSchema,
    body: bsYearRequestSchema,
    handle: (services, { viewer, params, body }) =>
      confirmBsYear(services, { actor: viewer, ...params, ...body }),
  },
  {
    method: 'delete',
    path: '/desk/calendar/years/:year',
    summary: 'Restore the default month lengths of a year',
    permission: 'editor',
    params: bsYearParamsSchema,
    handle: (services, { viewer, params }) => resetBsYear(services, { actor: viewer, ...params }),
  },
  createImportRoute({
    name: 'calendar',
    summary: 'Import events and tithis from a spreadsheet',
    itemSchema: calendarImportItemSchema,
    parse: parseCalendarImport,
    store: storeCalendarImport,
  }),
];
