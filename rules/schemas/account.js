// Sign-in requests and the member's own account record.
import { z } from 'zod';
import { toAsciiDigits } from '../numbers.js';
import { STAFF_ROLES } from '../roles.js';
import { timestampSchema } from './common.js';
import { withMessages } from './messages.js';

export const SIGN_IN_CODE_LENGTH = 6;

const NEPAL_MOBILE_PATTERN = /^(?:\+977|00977|977|0)?(9[6-8]\d{8})$/;
const FOREIGN_PHONE_PATTERN = /^(?:\+|00)(?!977)([1-9]\d{7,14})$/;

export const isPhoneNumber = (address) => !address.includes('@');

/** Returns a lower-case e-mail address or an E.164 phone number, or null if `input` is neither. */
export function normalizeAddress(input) {
  const address = toAsciiDigits(input).replace(/\s/g, '').toLowerCase();
  if (!isPhoneNumber(address)) return z.email().max(254).safeParse(address).data ?? null;

  const digits = address.replace(/[-–().]/g, '');
  const nepalNumber = NEPAL_MOBILE_PATTERN.exec(digits)?.[1];
  if (nepalNumber) return `+977${nepalNumber}`;
  const foreignNumber = FOREIGN_PHONE_PATTERN.exec(digits)?.[1];
  return foreignNumber ? `+${foreignNumber}` : null;
}

export const addressSchema = z
  .string()
  .refine(
    (input) => normalizeAddress(input) !== null,
    withMessages({
      en: 'Check this address: it does not look right.',
      ne: 'यो ठेगाना मिलेन, फेरि जाँच्नुहोस्।',
    }),
  )
  .transform(normalizeAddress);

const signInCodeSchema = z
  .string()
  .overwrite((code) => toAsciiDigits(code).replace(/[\s-]/g, ''))
  .refine(
    (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
    withMessages({ en: 'Enter the six-digit code.', ne: 'छ अङ्कको कोड लेख्नुहोस्।' }),
  );

export const codeRequestSchema = z.object({ address: addressSchema });

export const credentialSchema = z.object({ address: addressSchema, code: signInCodeSchema });

export const signInRequestSchema = z.object({
  credential: credentialSchema,
  termsAcceptedAt: timestampSchema,
});

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string().describe('Empty until a new member chooses a name.'),
  avatarUrl: z.string().nullable(),
  address: z.string(),
  role: z.enum(['member', ...STAFF_ROLES]),
  status: z.enum(['active', 'suspended']),
  termsAcceptedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
