import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';

/** Asks `question` in a dialog. The confirm button has the focus, so Enter answers yes. */
export function askToConfirm({
  question,
  consequence,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
}) {
  modals.openConfirmModal({
    title: question,
    children: (
      <Text component="div" c="secondary">
        {consequence}
      </Text>
    ),
    labels: { confirm: confirmLabel, cancel: cancelLabel },
    confirmProps: { color: isDestructive ? 'red' : 'accent', 'data-autofocus': true },
    onConfirm,
  });
}
