// The log of staff actions.
import { z } from 'zod';
import { allowBlank, cursorSchema, dateSchema, idSchema } from './common.js';

const actionSchema = z.string().regex(/^\w{1,40}\.\w{1,40}$/);

export const auditQuerySchema = z
  .object({
    actorId: allowBlank(idSchema),
    action: allowBlank(actionSchema),
    from: allowBlank(dateSchema).describe('The first day, in Nepal time.'),
    to: allowBlank(dateSchema).describe('The last day, in Nepal time.'),
    cursor: cursorSchema,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose a day that is not before the first.',
  });

const accountSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  address: z.string().nullable().describe('Null once the account is deleted.'),
});

export const auditEntrySchema = z.object({
  id: z.string(),
  actor: accountSchema
    .nullable()
    .describe('Null for the command line, scheduled work and erased accounts.'),
  action: actionSchema,
  targetId: z.string().nullable(),
  label: z.string(),
  createdAt: z.iso.datetime(),
});

export const auditFilterOptionsSchema = z.object({
  actors: z.array(accountSchema),
  actions: z.array(actionSchema),
});
