import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  deskMemberListSchema,
  deskMemberQuerySchema,
  deskMemberSchema,
  memberStatusRequestSchema,
} from '@sarsarti/rules/schemas/moderation.js';
import { listMembers, setMemberStatus } from '../../lib/community/members.js';

export const deskMemberRoutes = [
  {
    method: 'get',
    path: '/desk/members',
    summary: 'List members, newest first',
    permission: 'staff',
    query: deskMemberQuerySchema,
    response: deskMemberListSchema,
    handle: (services, { query }) => listMembers(services, query),
  },
  {
    method: 'patch',
    path: '/desk/members/:id',
    summary: 'Suspend or reinstate a member',
    permission: 'staff',
    params: idParamsSchema,
    body: memberStatusRequestSchema,
    response: deskMemberSchema,
    handle: (services, { viewer, params, body }) =>
      setMemberStatus(services, { actor: viewer, id: params.id, ...body }),
  },
];
