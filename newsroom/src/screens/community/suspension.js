import { askToConfirm } from '../../components/confirmation.jsx';
import { formatMemberName } from './labels.js';

export function askToSuspend(member, { confirmLabel, onConfirm }) {
  askToConfirm({
    question: `Suspend ${formatMemberName(member)}?`,
    consequence:
      'They can still read and can delete their account, but nothing else. You can reinstate them under Members.',
    confirmLabel,
    isConfirmFocused: true,
    onConfirm,
  });
}
