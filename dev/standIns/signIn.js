// A sign-in that returns one fixed User for any credential, once the terms are accepted.

export const FIXED_USER = {
  id: 'stand-in-member',
  displayName: 'Sita Rai',
  avatarUrl: null,
  address: 'sita@sarsarti.test',
  role: 'member',
  status: 'active',
  termsAcceptedAt: '2027-01-01T00:00:00.000Z',
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** Returns the session, or null without `termsAcceptedAt`. */
export function signIn({ termsAcceptedAt }) {
  return termsAcceptedAt ? { token: 'stand-in-token', user: FIXED_USER } : null;
}
