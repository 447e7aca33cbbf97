// A suspension outlives its account as a keyed hash of the address, so deletion does not lift it.
import { SUSPENSION_RETENTION_DAYS } from '@sarsarti/rules/moderation.js';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { removeSubaddress } from '@sarsarti/rules/schemas/account.js';
import { computeKeyedHash } from '../keyedHash.js';

const hashAddress = (services, address) =>
  computeKeyedHash(services, 'suspension', removeSubaddress(address));

function buildUnexpiredFilter(services, address) {
  return { addressHash: hashAddress(services, address), expiresAt: { gt: services.clock.now() } };
}

export async function addSuspendedAddress(services, address) {
  const addressHash = hashAddress(services, address);
  const expiresAt = new Date(services.clock.now().getTime() + SUSPENSION_RETENTION_DAYS * DAY_MS);
  await services.db.suspendedAddress.upsert({
    where: { addressHash },
    create: { addressHash, expiresAt },
    update: { expiresAt },
  });
}

export async function isSuspendedAddress(services, address) {
  const where = buildUnexpiredFilter(services, address);
  return (await services.db.suspendedAddress.count({ where })) > 0;
}

/** Returns whether `address` was suspended. */
export async function deleteSuspendedAddress(services, address) {
  const where = buildUnexpiredFilter(services, address);
  const { count } = await services.db.suspendedAddress.deleteMany({ where });
  return count > 0;
}

/** Whether a suspended account has `address`, with any subaddress or none. */
export async function hasSuspendedAccount({ db }, address) {
  const baseAddress = removeSubaddress(address);
  const [localPart] = baseAddress.split('@');
  const users = await db.user.findMany({
    where: { status: 'suspended', address: { startsWith: localPart } },
    select: { address: true },
  });
  return users.some((user) => removeSubaddress(user.address) === baseAddress);
}
