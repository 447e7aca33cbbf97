import { buildImageUrl } from '@sarsarti/rules/images.js';

/** Serializes a user for that same user: the result includes the address. */
export function serializeUser({ settings }, user) {
  return {
    id: user.id,
    displayName: user.displayName,
    avatarUrl: user.avatarId && buildImageUrl(settings.publicUrl, user.avatarId),
    address: user.address,
    role: user.role,
    status: user.status,
    termsAcceptedAt: user.termsAcceptedAt,
    createdAt: user.createdAt,
  };
}

export async function getUser(services, id) {
  return serializeUser(services, await services.db.user.findUniqueOrThrow({ where: { id } }));
}
