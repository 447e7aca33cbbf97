import { z } from 'zod';
import {
  MAX_EDITOR_IMAGE_BYTES,
  MAX_MEMBER_IMAGE_BYTES,
  RENDITION_FILE_NAMES,
} from '@sarsarti/rules/images.js';
import { hasPermission } from '@sarsarti/rules/roles.js';
import { idSchema } from '@sarsarti/rules/schemas/common.js';
import { authorizeImage } from '../lib/media/access.js';
import { storeImage } from '../lib/media/uploads.js';

const MEMBER_UPLOAD_LIMIT = { name: 'upload', maxCount: 40, windowSeconds: 3600 };

const isEditor = (viewer) => hasPermission(viewer.role, 'editor');

export const mediaRoutes = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG or PNG image',
    permission: 'member',
    getMaxFileBytes: (viewer) =>
      isEditor(viewer) ? MAX_EDITOR_IMAGE_BYTES : MAX_MEMBER_IMAGE_BYTES,
    status: 201,
    response: z.object({ imageUrl: z.string() }),
    async handle(services, { viewer, file }) {
      if (!isEditor(viewer)) await services.rateLimiter.consume(MEMBER_UPLOAD_LIMIT, viewer.id);
      const { imageUrl } = await storeImage(services, { buffer: file, uploaderId: viewer.id });
      return { imageUrl };
    },
  },
  {
    method: 'get',
    path: '/media/:id/:fileName',
    summary: 'Download a rendition of an image',
    permission: 'anonymous',
    params: z.object({ id: idSchema, fileName: z.enum(Object.values(RENDITION_FILE_NAMES)) }),
    query: z.object({ signature: z.string().max(100).optional() }),
    contentType: 'image/*',
    async handle(services, { params, query, response }) {
      const cacheControl = await authorizeImage(services, { mediaId: params.id, ...query });
      response.setHeader('Cache-Control', cacheControl);
      response.sendFile(params.fileName, { root: services.mediaStore.getDirectory(params.id) });
    },
  },
];
