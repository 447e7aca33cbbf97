import { accountUpdateSchema, userSchema } from '@sarsarti/rules/schemas/account.js';
import { deleteAccount } from '../lib/accounts/deletion.js';
import { updateProfile } from '../lib/accounts/profile.js';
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
  {
    method: 'patch',
    path: '/account',
    summary: 'Change the display name or the avatar',
    permission: 'member',
    body: accountUpdateSchema,
    response: userSchema,
    handle: (services, { viewer, body }) => updateProfile(services, { ...body, userId: viewer.id }),
  },
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and end all of its sessions',
    permission: 'account',
    handle: (services, { viewer }) => deleteAccount(services, viewer.id),
  },
];
