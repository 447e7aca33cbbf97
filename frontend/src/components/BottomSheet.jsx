import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import { useIsMotionReduced } from '../utils/motion.js';
import IconAction from './IconAction.jsx';
import Typography from './Typography.jsx';

/** A modal sheet. The backdrop, the close button and Android's back button call `onClose`. */
export default function BottomSheet({ isOpen, title, onClose, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top }]}
      >
        <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Typography role="heading" variant="subtitle" style={styles.title}>
              {title}
            </Typography>
            <IconAction
              icon="close"
              label={t('common.close')}
              color="secondary"
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, minHeight: 24 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colors.card,
  },
  header: {
    paddingLeft: gutter,
    paddingRight: 6,
    paddingTop: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  content: { padding: gutter, paddingTop: 4, gap: 8 },
}));
