import { upperFirst } from '@mantine/hooks';

const IRREGULAR_ACTION_LABELS = {
  'match.undo': 'Undo ball',
  'staff.assign': 'Assign role',
  'wire.dismiss': 'Dismiss wire item',
  'wire.import': 'Import feed file',
  'wire.restore': 'Restore wire item',
};

/** Formats "calendar_year.confirm" as "Confirm calendar year". */
export function formatAction(action) {
  const [subject, verb] = action.split('.');
  return IRREGULAR_ACTION_LABELS[action] ?? upperFirst(`${verb} ${subject.replaceAll('_', ' ')}`);
}

export function formatActor(actor) {
  if (!actor) return 'System or erased account';
  return actor.address ?? 'Deleted account';
}
