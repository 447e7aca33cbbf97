import { useMutation } from '@tanstack/react-query';
import { patchAccount } from '../services/api/account.js';
import { uploadPhoto } from './photos.js';
import { updateStoredUser } from './session.js';

/** `photo` is a result of pickPhoto, null to remove the avatar, or undefined to keep it. */
async function updateProfile({ displayName, photo }) {
  const avatarUrl = photo && (await uploadPhoto(photo));
  updateStoredUser(await patchAccount({ displayName, avatarUrl }));
}

export const useUpdateProfile = () => useMutation({ mutationFn: updateProfile });
