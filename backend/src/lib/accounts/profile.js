import { parseMediaId } from '@sarsarti/rules/images.js';
import { ValidationError } from '../errors.js';
import { serializeUser } from '../users.js';

async function resolveAvatarId({ db }, { userId, avatarUrl }) {
  const id = parseMediaId(avatarUrl);
  const isOwnUpload =
    id && (await db.media.count({ where: { id, uploaderId: userId, isEditorial: false } })) === 1;
  if (!isOwnUpload) throw new ValidationError({ avatarUrl: 'Use an image that you uploaded.' });
  return id;
}

/** An undefined field is left unchanged, and a null `avatarUrl` removes the avatar. */
export async function updateProfile(services, { userId, displayName, avatarUrl }) {
  const avatarId =
    typeof avatarUrl === 'string'
      ? await resolveAvatarId(services, { userId, avatarUrl })
      : avatarUrl;
  const user = await services.db.user.update({
    where: { id: userId },
    data: { displayName, avatarId },
  });
  return serializeUser(services, user);
}
