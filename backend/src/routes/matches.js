import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  matchDetailQuerySchema,
  matchDetailSchema,
  matchListQuerySchema,
  matchListSchema,
} from '@sarsarti/rules/schemas/match.js';
import { getMatchDetail, listMatches } from '../lib/matches/matchQueries.js';

export const matchRoutes = [
  {
    method: 'get',
    path: '/matches',
    summary: 'List live and upcoming matches, then results, newest first',
    permission: 'anonymous',
    query: matchListQuerySchema,
    response: matchListSchema,
    handle: (services, { query }) => listMatches(services, query),
  },
  {
    method: 'get',
    path: '/matches/:id',
    summary: 'Get a match with its scorecard',
    permission: 'anonymous',
    params: idParamsSchema,
    query: matchDetailQuerySchema,
    response: matchDetailSchema,
    handle: (services, { params, query }) => getMatchDetail(services, { ...params, ...query }),
  },
];
