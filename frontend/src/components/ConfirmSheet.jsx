import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import ActionButton from './ActionButton.jsx';
import BottomSheet from './BottomSheet.jsx';
import Notice from './Notice.jsx';
import Typography from './Typography.jsx';

/** Asks before a destructive action. `errorMessage` is shown inline, since a sheet covers toasts. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  isLoading,
  errorMessage,
  onConfirm,
  ...sheetProps
}) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <BottomSheet {...sheetProps}>
      <Typography color="secondary" style={styles.message}>
        {message}
      </Typography>
      {Boolean(errorMessage) && <Notice tone="error">{errorMessage}</Notice>}
      <ActionButton
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}

const useStyles = createStyleHook(() => ({ message: { marginBottom: 8 } }));
