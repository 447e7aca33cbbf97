import { createListSchema } from '@sarsarti/rules/schemas/common.js';
import { deviceRequestSchema, notificationSchema } from '@sarsarti/rules/schemas/notification.js';
import { registerDevice } from '../lib/notifications/devices.js';
import { listRecentNotifications } from '../lib/notifications/notifications.js';
import { toSinglePage } from '../lib/pagination.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'List the recent notifications of every topic',
    permission: 'anonymous',
    response: createListSchema(notificationSchema),
    handle: async (services) => toSinglePage(await listRecentNotifications(services)),
  },
  {
    method: 'put',
    path: '/device',
    summary: "Register the calling device's push token and topics",
    permission: 'public',
    body: deviceRequestSchema,
    handle: (services, { viewer, deviceId, body }) =>
      registerDevice(services, { viewer, deviceId, ...body }),
  },
];
