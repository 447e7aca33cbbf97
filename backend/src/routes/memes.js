import { z } from 'zod';
import { cursorSchema } from '@sarsarti/rules/schemas/common.js';
import { memeListSchema } from '@sarsarti/rules/schemas/meme.js';
import { listMemes } from '../lib/memes.js';

export const memeRoutes = [
  {
    method: 'get',
    path: '/memes',
    summary: 'List memes, newest first',
    permission: 'anonymous',
    query: z.object({ cursor: cursorSchema }),
    response: memeListSchema,
    handle: (services, { query }) => listMemes(services, query),
  },
];
