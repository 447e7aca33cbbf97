import { Button } from '@mantine/core';
import { askToConfirm } from './confirmation.jsx';

/** A button that asks first. It takes the `question`, `consequence` and `onConfirm` of askToConfirm. */
export default function DestructiveButton({ label = 'Delete', isLoading, ...confirmation }) {
  return (
    <Button
      variant="subtle"
      color="red"
      px="sm"
      flex="none"
      loading={isLoading}
      onClick={() => askToConfirm({ confirmLabel: label, ...confirmation })}
    >
      {label}
    </Button>
  );
}
