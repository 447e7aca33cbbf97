// The roles that hold each staff permission. An editor also moderates, so that one person can
// run the newsroom.

export const STAFF_ROLES = ['admin', 'editor', 'moderator'];

const ROLES_BY_PERMISSION = {
  staff: STAFF_ROLES,
  editor: ['admin', 'editor'],
  admin: ['admin'],
};

export function hasPermission(role, permission) {
  return ROLES_BY_PERMISSION[permission].includes(role);
}
