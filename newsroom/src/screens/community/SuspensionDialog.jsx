import { Button, Group, Modal, Text } from '@mantine/core';
import { formatMemberName } from './labels.js';

export default function SuspensionDialog({ member, confirmLabel, onConfirm, onClose }) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Modal opened title={`Suspend ${formatMemberName(member)}?`} onClose={onClose}>
      <Text c="secondary">
        They can still read and can delete their account, but nothing else. You can reinstate them
        under Members.
      </Text>
      <Group justify="end" mt="md">
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        <Button color="red" data-autofocus onClick={handleConfirm}>
          {confirmLabel}
        </Button>
      </Group>
    </Modal>
  );
}
