export const ROLE_LABELS = {
  moderator: { label: 'Moderator', description: 'Reviews community posts and suspends members.' },
  editor: { label: 'Editor', description: 'Publishes everything that readers see, and moderates.' },
  admin: { label: 'Admin', description: 'An editor who also manages sources and staff.' },
};
