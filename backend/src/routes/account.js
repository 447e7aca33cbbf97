import { userSchema } from '@sarsarti/rules/schemas/account.js';
import { getUser } from '../lib/users.js';

export const accountRoutes = [
  {
    method: 'get',
    path: '/account',
    summary: 'Get the signed-in user',
    permission: 'account',
    response: userSchema,
    handle: (services, { viewer }) => getUser(services, viewer.id),
  },
];
