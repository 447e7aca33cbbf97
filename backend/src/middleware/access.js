// Identifies the caller and enforces a route's permission and write rate limit.
import { hasPermission } from '@sarsarti/rules/roles.js';
import { idSchema } from '@sarsarti/rules/schemas/common.js';
import { authenticateToken } from '../lib/auth/sessions.js';
import { ApiError, ValidationError } from '../lib/errors.js';
import { computeKeyedHash } from '../lib/keyedHash.js';
import { parseInput } from '../lib/validation.js';

export const PERMISSIONS = {
  anonymous: 'Anyone. A token is ignored.',
  public: 'Anyone. A token, if sent, must be valid.',
  reader: 'A guest who sends X-Device-Id, or an active member.',
  account: 'A signed-in member, active or suspended.',
  member: 'An active member.',
  staff: 'A moderator, editor or admin.',
  editor: 'An editor or admin.',
  admin: 'An admin.',
};

const READER_WRITE_LIMIT = { name: 'write', maxCount: 300, windowSeconds: 60 };
const STAFF_WRITE_LIMIT = { name: 'write-staff', maxCount: 12_000, windowSeconds: 60 };
const GUEST_IP_WRITE_LIMIT = { name: 'write-ip', maxCount: 12_000, windowSeconds: 60 };

export async function identifyCaller(services, request, permission) {
  const { authorization, 'x-device-id': deviceHeader } = request.headers;
  const deviceId = deviceHeader ? parseInput(idSchema, deviceHeader, 'X-Device-Id') : null;
  const viewer =
    authorization && permission !== 'anonymous'
      ? await authenticateToken(services, authorization.replace(/^Bearer /i, ''))
      : null;
  return { viewer, deviceId };
}

export function enforcePermission(permission, { viewer, deviceId }) {
  if (permission === 'anonymous' || permission === 'public') return;
  if (!viewer) {
    if (permission !== 'reader') throw new ApiError(401, 'sign_in_required', 'Sign in first.');
    if (!deviceId) throw new ValidationError({ 'X-Device-Id': 'A guest must send this header.' });
    return;
  }
  if (permission === 'account') return;
  if (viewer.status === 'suspended') {
    throw new ApiError(403, 'account_suspended', 'This account is suspended.');
  }
  if (permission === 'reader' || permission === 'member') return;
  if (!hasPermission(viewer.role, permission)) {
    throw new ApiError(403, 'forbidden', `This requires the ${permission} permission.`);
  }
}

export async function enforceWriteLimit(services, { viewer, deviceId }, ip) {
  const { rateLimiter } = services;
  if (viewer) {
    const isStaff = hasPermission(viewer.role, 'staff');
    await rateLimiter.consume(isStaff ? STAFF_WRITE_LIMIT : READER_WRITE_LIMIT, viewer.id);
    return;
  }
  await rateLimiter.consume(GUEST_IP_WRITE_LIMIT, computeKeyedHash(services, 'ip', ip));
  if (deviceId) await rateLimiter.consume(READER_WRITE_LIMIT, `device:${deviceId}`);
}
