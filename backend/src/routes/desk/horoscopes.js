import { allowBlank, dateSchema } from '@sarsarti/rules/schemas/common.js';
import {
  compatibilityRequestSchema,
  dailyHoroscopesSchema,
  horoscopeDateParamsSchema,
  horoscopeImportItemSchema,
  readingsRequestSchema,
  signPairSchema,
} from '@sarsarti/rules/schemas/horoscope.js';
import { deleteOverride, setOverride } from '../../lib/horoscopes/compatibility.js';
import { parseHoroscopeImport } from '../../lib/horoscopes/horoscopeImport.js';
import {
  getDailyHoroscopes,
  publishReadings,
  storeReadings,
} from '../../lib/horoscopes/readings.js';
import { createImportRoute } from './importRoute.js';

export const deskHoroscopeRoutes = [
  {
    method: 'get',
    path: '/desk/horoscopes/:date',
    summary: 'List the readings of a date',
    permission: 'editor',
    params: horoscopeDateParamsSchema,
    response: dailyHoroscopesSchema,
    handle: (services, { params }) => getDailyHoroscopes(services, params),
  },
  {
    method: 'patch',
    path: '/desk/horoscopes/:date',
    summary: 'Publish readings for a date; one with blank text is removed',
    permission: 'editor',
    params: horoscopeDateParamsSchema,
    body: readingsRequestSchema,
    response: dailyHoroscopesSchema,
    handle: (services, { viewer, params, body }) =>
      publishReadings(services, { actor: viewer, ...params, ...body }),
  },
  {
    method: 'put',
    path: '/desk/compatibility/:signA/:signB',
    summary: 'Replace the score and notes of a pair',
    permission: 'editor',
    params: signPairSchema,
    body: compatibilityRequestSchema,
    handle: (services, { viewer, params, body }) =>
      setOverride(services, { actor: viewer, pair: params, fields: body }),
  },
  {
    method: 'delete',
    path: '/desk/compatibility/:signA/:signB',
    summary: 'Restore the default score and notes of a pair',
    permission: 'editor',
    params: signPairSchema,
    handle: (services, { viewer, params }) =>
      deleteOverride(services, { actor: viewer, pair: params }),
  },
  createImportRoute({
    name: 'horoscopes',
    summary: 'Import readings from a spreadsheet',
    itemSchema: horoscopeImportItemSchema,
    queryShape: { date: allowBlank(dateSchema) },
    parse: parseHoroscopeImport,
    store: storeReadings,
  }),
];
