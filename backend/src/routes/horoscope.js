import {
  compatibilityOverrideListSchema,
  compatibilityQuerySchema,
  compatibilitySchema,
  dailyHoroscopesSchema,
  horoscopeQuerySchema,
  horoscopeSchema,
} from '@sarsarti/rules/schemas/horoscope.js';
import { getPairCompatibility, listOverrides } from '../lib/horoscopes/compatibility.js';
import { getTodayHoroscopes, getTodayReading } from '../lib/horoscopes/readings.js';
import { toSinglePage } from '../lib/pagination.js';

export const horoscopeRoutes = [
  {
    method: 'get',
    path: '/horoscope',
    summary: "Get today's reading of a sign, in the given language if it has one",
    permission: 'anonymous',
    query: horoscopeQuerySchema,
    response: horoscopeSchema,
    handle: (services, { query }) => getTodayReading(services, query),
  },
  {
    method: 'get',
    path: '/horoscope/today',
    summary: "List today's readings of every sign, in both languages",
    permission: 'anonymous',
    response: dailyHoroscopesSchema,
    handle: getTodayHoroscopes,
  },
  {
    method: 'get',
    path: '/compatibility',
    summary: 'Get the compatibility of two signs',
    permission: 'anonymous',
    query: compatibilityQuerySchema,
    response: compatibilitySchema,
    handle: (services, { query }) => getPairCompatibility(services, query),
  },
  {
    method: 'get',
    path: '/compatibility/overrides',
    summary: 'List the pairs whose default score and notes editors replaced',
    permission: 'anonymous',
    response: compatibilityOverrideListSchema,
    handle: async (services) => toSinglePage(await listOverrides(services)),
  },
];
