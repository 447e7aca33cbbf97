import { createListSchema, idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  newStaffMemberSchema,
  roleChangeSchema,
  staffMemberSchema,
} from '@sarsarti/rules/schemas/staff.js';
import { addStaffMember, changeStaffRole, listStaff } from '../../lib/staff.js';

export const deskStaffRoutes = [
  {
    method: 'get',
    path: '/desk/staff',
    summary: 'List the staff',
    permission: 'admin',
    response: createListSchema(staffMemberSchema),
    handle: (services) => listStaff(services),
  },
  {
    method: 'post',
    path: '/desk/staff',
    summary: 'Add someone to the staff',
    permission: 'admin',
    body: newStaffMemberSchema,
    response: staffMemberSchema,
    status: 201,
    handle: (services, { viewer, body }) => addStaffMember(services, { actor: viewer, ...body }),
  },
  {
    method: 'patch',
    path: '/desk/staff/:id',
    summary: 'Change a role',
    permission: 'admin',
    params: idParamsSchema,
    body: roleChangeSchema,
    response: staffMemberSchema,
    handle: (services, { viewer, params, body }) =>
      changeStaffRole(services, { actor: viewer, id: params.id, role: body.role }),
  },
  {
    method: 'delete',
    path: '/desk/staff/:id',
    summary: 'Remove someone from the staff; the account remains as a member',
    permission: 'admin',
    params: idParamsSchema,
    handle: (services, { viewer, params }) =>
      changeStaffRole(services, { actor: viewer, id: params.id, role: 'member' }),
  },
];
