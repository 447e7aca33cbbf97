import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../services/api/account.js';

/** Returns `{ isPhoneSignInAvailable, publisher }`, or undefined until it has loaded once. */
export function useServerConfig() {
  return useQuery({ queryKey: ['config'], queryFn: fetchConfig, meta: { persist: true } }).data;
}
