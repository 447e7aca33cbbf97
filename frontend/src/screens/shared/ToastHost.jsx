// Shows the current toast at the top of the screen.
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import Typography from '../../components/Typography.jsx';
import { dismissToast, useToasts } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;

export default function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToasts((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function runAction() {
    dismissToast();
    toast.action.onPress();
  }

  return (
    <View
      role="status"
      style={[styles.toast, !toast.action && styles.passive, { top: insets.top + 6 }]}
    >
      <Icon
        name={toast.tone === 'error' ? 'alert-circle' : 'check-circle'}
        size={20}
        color="page"
      />
      <Typography variant="label" color="page" style={styles.message}>
        {toast.message}
      </Typography>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Typography variant="bodyStrong" color="accentTint">
            {toast.action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter, touchSize }) => ({
  toast: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    minHeight: 48,
    paddingHorizontal: gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.medium,
    backgroundColor: colors.text,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 8 },
  action: { minHeight: touchSize, minWidth: touchSize, justifyContent: 'center' },
}));
