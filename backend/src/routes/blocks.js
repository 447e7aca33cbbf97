import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { blockedAccountListSchema } from '@sarsarti/rules/schemas/report.js';
import { blockAccount, listBlockedAccounts, unblockAccount } from '../lib/community/blocks.js';
import { toSinglePage } from '../lib/pagination.js';

export const blockRoutes = [
  {
    method: 'get',
    path: '/blocks',
    summary: 'List the accounts that you have blocked',
    permission: 'account',
    response: blockedAccountListSchema,
    handle: async (services, { viewer }) =>
      toSinglePage(await listBlockedAccounts(services, { viewer })),
  },
  {
    method: 'put',
    path: '/blocks/:id',
    summary: 'Block an account',
    permission: 'member',
    params: idParamsSchema,
    handle: (services, { viewer, params }) => blockAccount(services, { viewer, id: params.id }),
  },
  {
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Unblock an account',
    permission: 'member',
    params: idParamsSchema,
    handle: (services, { viewer, params }) => unblockAccount(services, { viewer, id: params.id }),
  },
];
