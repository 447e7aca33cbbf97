import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';

/** Asks `question` in a dialog. Enter cancels unless `isConfirmFocused`. */
export function askToConfirm({
  question,
  consequence,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isConfirmFocused,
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
    confirmProps: { color: isDestructive ? 'red' : 'accent', 'data-autofocus': isConfirmFocused },
    groupProps: { gap: 'xs' },
    onConfirm,
  });
}
