import { z } from 'zod';

export const configSchema = z.object({
  isPhoneSignInAvailable: z.boolean(),
  publisher: z.object({ name: z.string(), email: z.string() }),
});
