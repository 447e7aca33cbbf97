import { modals } from '@mantine/modals';

export function confirmDeletion(name, onConfirm) {
  modals.openConfirmModal({
    title: `Delete ${name}?`,
    children: 'It leaves every reader’s calendar.',
    labels: { confirm: 'Delete', cancel: 'Cancel' },
    confirmProps: { color: 'red' },
    onConfirm,
  });
}
