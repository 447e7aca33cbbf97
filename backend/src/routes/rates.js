import {
  rateHistorySchema,
  rateListSchema,
  rateQuerySchema,
} from '@sarsarti/rules/schemas/rate.js';
import { getRateHistory, getRateList } from '../lib/rates/currentRates.js';

export const rateRoutes = [
  {
    method: 'get',
    path: '/rates',
    summary: 'List the current forex, metal or fuel rates',
    permission: 'anonymous',
    query: rateQuerySchema,
    response: rateListSchema,
    handle: (services, { query }) => getRateList(services, query),
  },
  {
    method: 'get',
    path: '/rates/history',
    summary: 'List the recent prices of one kind, oldest first',
    permission: 'anonymous',
    query: rateQuerySchema,
    response: rateHistorySchema,
    handle: (services, { query }) => getRateHistory(services, query),
  },
];
