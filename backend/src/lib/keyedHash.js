import { createHmac } from 'node:crypto';

/** An HMAC under APP_SECRET. `purpose` keeps hashes of the same value unrelated across uses. */
export function computeKeyedHash({ secretKey }, purpose, value) {
  return createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest('base64url');
}
