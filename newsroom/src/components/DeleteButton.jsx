import { Button, Text } from '@mantine/core';
import { modals } from '@mantine/modals';

/** A Delete button that first asks `question` and states the `consequence`. */
export default function DeleteButton({ question, consequence, isLoading, onConfirm }) {
  function openConfirmation() {
    modals.openConfirmModal({
      title: question,
      children: <Text>{consequence}</Text>,
      labels: { confirm: 'Delete', cancel: 'Cancel' },
      confirmProps: { color: 'red' },
      onConfirm,
    });
  }

  return (
    <Button variant="subtle" color="red" loading={isLoading} onClick={openConfirmation}>
      Delete
    </Button>
  );
}
