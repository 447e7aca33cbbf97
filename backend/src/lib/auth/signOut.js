import { markDeviceAsVoted } from '../polls/guestVotes.js';
import { deleteSession } from './sessions.js';

export async function signOut(services, { viewer, deviceId }) {
  await deleteSession(services, viewer.sessionId);
  if (deviceId) await markDeviceAsVoted(services, { deviceId, userId: viewer.id });
}
