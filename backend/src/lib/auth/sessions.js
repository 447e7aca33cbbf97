// A token is a JWT that names a Session row, so deleting the row revokes the token at once.
import jwt from 'jsonwebtoken';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { createBatchLoader } from '../batchLoader.js';
import { ApiError } from '../errors.js';

const MEMBER_SESSION_DAYS = 180;
const STAFF_SESSION_DAYS = 14;

class InvalidTokenError extends ApiError {
  constructor() {
    super(401, 'invalid_token', 'The session has ended. Sign in again.');
  }
}

const computeExpiry = (clock, dayCount) => new Date(clock.now().getTime() + dayCount * DAY_MS);

/** Returns the token of a new session. */
export async function createSession({ db, clock, secretKey }, user, deviceId = null) {
  const lifetimeDays = user.role === 'member' ? MEMBER_SESSION_DAYS : STAFF_SESSION_DAYS;
  const expiresAt = computeExpiry(clock, lifetimeDays);
  const session = await db.session.create({ data: { userId: user.id, deviceId, expiresAt } });
  return jwt.sign({ sid: session.id }, secretKey, { algorithm: 'HS256', noTimestamp: true });
}

/** Shortens the sessions that `userId` opened as a member to the staff lifetime, from now. */
export async function applyStaffSessionLifetime({ db, clock }, userId) {
  const expiresAt = computeExpiry(clock, STAFF_SESSION_DAYS);
  await db.session.updateMany({
    where: { userId, expiresAt: { gt: expiresAt } },
    data: { expiresAt },
  });
}

function verifyToken({ secretKey }, token) {
  try {
    return jwt.verify(token, secretKey, { algorithms: ['HS256'] });
  } catch {
    throw new InvalidTokenError();
  }
}

// Only the signature check is cached. The session is still read on every request.
function readSessionId(services, token) {
  const { sessionIdsByToken } = services;
  if (!sessionIdsByToken.has(token)) sessionIdsByToken.set(token, verifyToken(services, token).sid);
  return sessionIdsByToken.get(token);
}

const loadViewer = createBatchLoader(async ({ db, clock }, sessionIds) => {
  const viewers = await db.$queryRaw`
    SELECT account.id, account.role, account.status, session.id AS "sessionId"
    FROM "Session" session
    JOIN "User" account ON account.id = session."userId"
    WHERE session.id = ANY(${sessionIds}::text[])
      AND session."expiresAt" > ${clock.now()}
      AND account."deletedAt" IS NULL`;
  const viewersBySessionId = new Map(viewers.map((viewer) => [viewer.sessionId, viewer]));
  return sessionIds.map((sessionId) => viewersBySessionId.get(sessionId));
});

/** Returns the viewer `{ id, role, status, sessionId }` that `token` identifies. */
export async function authenticateToken(services, token) {
  const viewer = await loadViewer(services, readSessionId(services, token));
  if (!viewer) throw new InvalidTokenError();
  return viewer;
}

export async function deleteSession({ db }, sessionId) {
  await db.session.deleteMany({ where: { id: sessionId } });
}
