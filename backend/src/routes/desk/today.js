import { overviewSchema } from '@sarsarti/rules/schemas/today.js';
import { getOverview } from '../../lib/today/overview.js';

export const deskTodayRoutes = [
  {
    method: 'get',
    path: '/desk/today',
    summary: 'Get what is done and missing for today and tomorrow',
    permission: 'staff',
    response: overviewSchema,
    handle: (services, { viewer }) => getOverview(services, { viewer }),
  },
];
