import { markDeviceAsVoted } from '../polls/guestVotes.js';
import { deleteSession } from './sessions.js';

export async function signOut(services, { viewer, deviceId }) {
  await deleteSession(services, viewer.sessionId);
  if (deviceId) await markDeviceAsVoted(services, { deviceId, userId: viewer.id });
}

/**
 * Signs out the member whom `deviceId` last registered, once the device acts as someone else. This
 * covers what never calls signOut: an offline sign-out, an expired token and a reinstall.
 */
export async function signOutDevice(services, deviceId) {
  const { db } = services;
  const device = await db.device.findUnique({ where: { id: deviceId } });
  if (!device?.userId) return;

  const { userId } = device;
  await markDeviceAsVoted(services, { deviceId, userId });
  await db.session.deleteMany({ where: { userId, deviceId } });
  await db.device.updateMany({ where: { id: deviceId, userId }, data: { userId: null } });
}
