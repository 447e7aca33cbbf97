import { create } from 'zustand';
import { persist } from 'zustand/middleware';

// A user without a token is one whose session expired: the screen stays mounted while they sign in.
export const useSessionStore = create(
  persist(() => ({ token: null, user: null }), { name: 'newsroom:session' }),
);
