import { configSchema } from '@sarsarti/rules/schemas/config.js';

export const configRoutes = [
  {
    method: 'get',
    path: '/config',
    summary: 'Get the publisher and the available sign-in methods',
    permission: 'anonymous',
    response: configSchema,
    handle: ({ settings, smsSender }) => ({
      isPhoneSignInAvailable: Boolean(smsSender),
      publisher: settings.publisher,
    }),
  },
];
