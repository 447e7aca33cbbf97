// Sign-in requests and the member's own account record.
import { z } from 'zod';
import { toAsciiDigits } from '../numbers.js';
import { STAFF_ROLES } from '../roles.js';
import { createTextSchema, timestampSchema } from './common.js';
import { withMessages } from './messages.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_DISPLAY_NAME_LENGTH = 40;

const NEPAL_MOBILE_PATTERN = /^(?:\+977|00977|977|0)?(9[6-8]\d{8})$/;
const FOREIGN_PHONE_PATTERN = /^(?:\+|00)(?!977)([1-9]\d{7,14})$/;

export const isPhoneNumber = (address) => !address.includes('@');

/** Mail to maya+news@example.com reaches the owner of maya@example.com. */
export const removeSubaddress = (address) => address.replace(/\+.*@/, '@');

/** Returns a lower-case e-mail address or an E.164 phone number, or null if `input` is neither. */
export function normalizeAddress(input) {
  // Text copied from Contacts or a chat can carry invisible format characters (Cf).
  const address = toAsciiDigits(input)
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase();
  if (!isPhoneNumber(address)) return z.email().max(254).safeParse(address).data ?? null;

  const digits = address.replace(/[\p{Pd}().]/gu, '');
  const nepalNumber = NEPAL_MOBILE_PATTERN.exec(digits)?.[1];
  if (nepalNumber) return `+977${nepalNumber}`;
  const foreignNumber = FOREIGN_PHONE_PATTERN.exec(digits)?.[1];
  return foreignNumber ? `+${foreignNumber}` : null;
}

/** Returns the code typed so far, or the one inside a pasted message, in ASCII digits. */
export function extractSignInCode(input) {
  const digitGroups = toAsciiDigits(input).match(/\d+/g) ?? [];
  const completeCode = digitGroups.find((group) => group.length === SIGN_IN_CODE_LENGTH);
  return completeCode ?? digitGroups.join('').slice(0, SIGN_IN_CODE_LENGTH);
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

const displayNameSchema = createTextSchema({ max: MAX_DISPLAY_NAME_LENGTH })
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .refine(
    (name) => /\p{L}/u.test(name),
    withMessages({ en: 'Use at least one letter.', ne: 'कम्तीमा एउटा अक्षर लेख्नुहोस्।' }),
  );

export const nameFormSchema = z.object({ displayName: displayNameSchema });

export const accountUpdateSchema = nameFormSchema
  .extend({
    avatarUrl: z.string().max(2000).nullable().describe('An `imageUrl` from POST /media, or null.'),
  })
  .partial();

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
