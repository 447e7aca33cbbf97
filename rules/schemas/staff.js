// The newsroom's staff and their roles.
import { z } from 'zod';
import { STAFF_ROLES } from '../roles.js';
import { addressSchema, isPhoneNumber, userSchema } from './account.js';
import { withMessages } from './messages.js';

export const roleChangeSchema = z.object({ role: z.enum(STAFF_ROLES) });

export const newStaffMemberSchema = roleChangeSchema.extend({
  address: addressSchema.refine(
    (address) => !isPhoneNumber(address),
    withMessages({ en: 'Enter an e-mail address.', ne: 'इमेल ठेगाना लेख्नुहोस्।' }),
  ),
});

export const staffMemberSchema = userSchema
  .pick({ id: true, displayName: true, address: true, role: true })
  .extend({ hasSignedIn: z.boolean() });
