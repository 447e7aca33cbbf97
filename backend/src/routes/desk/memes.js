import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { memeRequestSchema, memeSchema, memeTextSchema } from '@sarsarti/rules/schemas/meme.js';
import { deleteMeme, publishMeme, updateMeme } from '../../lib/memes.js';

export const deskMemeRoutes = [
  {
    method: 'post',
    path: '/desk/memes',
    summary: 'Publish an uploaded image as a meme',
    permission: 'editor',
    body: memeRequestSchema,
    status: 201,
    response: memeSchema,
    handle: (services, { viewer, body }) => publishMeme(services, { actor: viewer, ...body }),
  },
  {
    method: 'patch',
    path: '/desk/memes/:id',
    summary: "Change a meme's alt text",
    permission: 'editor',
    params: idParamsSchema,
    body: memeTextSchema,
    response: memeSchema,
    handle: (services, { viewer, params, body }) =>
      updateMeme(services, { actor: viewer, id: params.id, ...body }),
  },
  {
    method: 'delete',
    path: '/desk/memes/:id',
    summary: 'Delete a meme',
    permission: 'editor',
    params: idParamsSchema,
    handle: (services, { viewer, params }) =>
      deleteMeme(services, { actor: viewer, id: params.id }),
  },
];
