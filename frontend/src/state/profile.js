import { useMutation } from '@tanstack/react-query';
import { patchAccount } from '../services/api/account.js';
import { updateStoredUser } from './session.js';

export const useUpdateProfile = () =>
  useMutation({ mutationFn: patchAccount, onSuccess: updateStoredUser });
