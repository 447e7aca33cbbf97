import { StyleSheet } from 'react-native';
import { translateError } from '../i18n/errors.js';
import { useLocale } from '../i18n/useLocale.js';
import ActionButton from './ActionButton.jsx';
import BottomSheet from './BottomSheet.jsx';
import Notice from './Notice.jsx';
import Typography from './Typography.jsx';

/** The content of a ConfirmSheet. A request's `error` is shown inline, since a sheet covers toasts. */
export function Confirmation({ message, confirmLabel, isLoading, error, onConfirm, onCancel }) {
  const { t } = useLocale();
  return (
    <>
      <Typography color="secondary" style={styles.message}>
        {message}
      </Typography>
      {error && <Notice tone="error">{translateError(error)}</Notice>}
      <ActionButton
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

/** Asks before a destructive action. */
export default function ConfirmSheet({ isOpen, title, onClose, ...confirmationProps }) {
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <Confirmation {...confirmationProps} onCancel={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 8 } });
