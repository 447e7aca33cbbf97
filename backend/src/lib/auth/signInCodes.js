// Issues, delivers and verifies one-time sign-in codes.
import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import {
  isPhoneNumber,
  removeSubaddress,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@sarsarti/rules/schemas/account.js';
import { ApiError, ValidationError } from '../errors.js';
import { computeKeyedHash } from '../keyedHash.js';

const MAX_ATTEMPTS = 5;

// Carriers put many readers behind one IP address, so only the other limits are tight.
const IP_LIMIT = { name: 'code-ip', maxCount: 2000, windowSeconds: 3600 };
const DEVICE_LIMIT = { name: 'code-device', maxCount: 20, windowSeconds: 3600 };
const ADDRESS_LIMIT = { name: 'code-address', maxCount: 5, windowSeconds: 900 };
const DAILY_ADDRESS_LIMIT = { name: 'code-address-daily', maxCount: 20, windowSeconds: 86_400 };

const hashAddress = (services, address) => computeKeyedHash(services, 'address', address);
const hashCode = (services, address, code) =>
  computeKeyedHash(services, 'sign-in-code', `${address}:${code}`);

function deliverCode({ mailer, smsSender }, address, code) {
  const subject = `${code} is your Sarsarti code`;
  if (isPhoneNumber(address)) return smsSender.send({ to: address, text: subject });

  const text = [
    `Your Sarsarti code is ${code}. It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this message.',
    '',
    `तपाईंको सरसर्ती कोड ${code} हो। यो ${localizeDigits(SIGN_IN_CODE_LIFETIME_MINUTES, 'ne')} मिनेटभित्र एक पटक मात्र चल्छ।`,
    'तपाईंले मागेको होइन भने यो सन्देशलाई वास्ता नगर्नुहोस्।',
  ].join('\n');
  return mailer.send({ to: address, subject, text });
}

async function storeCode(services, address, code) {
  const addressHash = hashAddress(services, address);
  const record = {
    codeHash: hashCode(services, address, code),
    attemptCount: 0,
    expiresAt: new Date(services.clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await services.db.signInCode.upsert({
    where: { addressHash },
    create: { addressHash, ...record },
    update: record,
  });
}

/** Sends a new code, which replaces any earlier one. It never looks the account up. */
export async function sendSignInCode(services, { address, deviceId, ip }) {
  const { rateLimiter, logger } = services;
  if (isPhoneNumber(address) && !services.smsSender) {
    throw new ValidationError({
      address: 'Sign-in by phone is not available. Use an e-mail address.',
    });
  }

  const addressHash = hashAddress(services, removeSubaddress(address));
  const limitKeyPairs = [
    [IP_LIMIT, computeKeyedHash(services, 'ip', ip)],
    [DEVICE_LIMIT, deviceId],
    [ADDRESS_LIMIT, addressHash],
    [DAILY_ADDRESS_LIMIT, addressHash],
  ].filter(([, key]) => key);
  for (const [limit, key] of limitKeyPairs) await rateLimiter.consume(limit, key);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await deliverCode(services, address, code);
  } catch (error) {
    logger.error({ error }, 'Sign-in code delivery failed');
    // An outage on our side must not lock the reader out once it ends.
    await Promise.all(limitKeyPairs.map(([limit, key]) => rateLimiter.refund(limit, key)));
    throw new ApiError(503, 'code_not_sent', 'The code could not be sent. Try again shortly.');
  }
  // Stored last, so that a failed delivery leaves the earlier code valid.
  await storeCode(services, address, code);
}

/** Deletes the code if it matches; otherwise counts the attempt and throws. */
export async function consumeSignInCode(services, { address, code }) {
  const { db, clock } = services;
  const addressHash = hashAddress(services, address);
  const codeHash = hashCode(services, address, code);

  // The attempt is counted in one statement before the comparison, so concurrent guesses cannot
  // exceed MAX_ATTEMPTS.
  const attempt = await db.signInCode.updateMany({
    where: { addressHash, attemptCount: { lt: MAX_ATTEMPTS }, expiresAt: { gt: clock.now() } },
    data: { attemptCount: { increment: 1 } },
  });
  if (attempt.count === 1) {
    const deletion = await db.signInCode.deleteMany({ where: { addressHash, codeHash } });
    if (deletion.count === 1) return;
  }
  const message = 'The code is wrong or has expired.';
  throw new ApiError(401, 'invalid_code', message, { 'credential.code': message });
}
