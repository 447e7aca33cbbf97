// Accounts of the development database. Each signs in with the code that reaches the mailbox.
export const TEST_LOGINS = [
  { address: 'admin@sarsarti.test', role: 'admin', displayName: 'Demo Admin' },
  { address: 'editor@sarsarti.test', role: 'editor', displayName: 'Demo Editor' },
  { address: 'moderator@sarsarti.test', role: 'moderator', displayName: 'Demo Moderator' },
  { address: 'reader@sarsarti.test', role: 'member', displayName: 'Demo Reader' },
];
