import { z } from 'zod';
import {
  codeRequestSchema,
  sessionSchema,
  signInRequestSchema,
} from '@sarsarti/rules/schemas/account.js';
import { signIn } from '../lib/auth/signIn.js';
import { sendSignInCode } from '../lib/auth/signInCodes.js';
import { signOut } from '../lib/auth/signOut.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code',
    permission: 'anonymous',
    body: codeRequestSchema,
    response: z.object({ sent: z.literal(true) }),
    async handle(services, { body, deviceId, request }) {
      await sendSignInCode(services, { address: body.address, deviceId, ip: request.ip });
      return { sent: true };
    },
  },
  {
    method: 'post',
    path: '/auth/signin',
    summary: 'Exchange a code for a session token',
    permission: 'anonymous',
    body: signInRequestSchema,
    response: sessionSchema,
    handle: (services, { body, deviceId }) => signIn(services, { ...body, deviceId }),
  },
  {
    method: 'post',
    path: '/auth/signout',
    summary: 'End the current session',
    permission: 'account',
    handle: (services, { viewer, deviceId }) => signOut(services, { viewer, deviceId }),
  },
];
