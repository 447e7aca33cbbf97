import { z } from 'zod';
import { DatabaseUnavailableError } from '../lib/errors.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    permission: 'anonymous',
    response: z.object({ status: z.literal('ok') }),
    async handle({ db, logger }) {
      try {
        await db.$queryRaw`SELECT 1`;
      } catch (error) {
        logger.error({ error }, 'Health check failed');
        throw new DatabaseUnavailableError();
      }
      return { status: 'ok' };
    },
  },
];
