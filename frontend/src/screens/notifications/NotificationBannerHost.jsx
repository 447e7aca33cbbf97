// Shows a notification that arrives while the app is open, and opens one that was tapped outside.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconAction from '../../components/IconAction.jsx';
import NotificationRow from '../../components/NotificationRow.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { dismissIncomingMessage, useIncomingMessage } from '../../state/notifications.js';
import { createStyleHook } from '../../theme/theme.js';
import { useIosLiveRegion } from '../../utils/useAnnouncement.js';
import { openNotification } from './openNotification.js';

const BANNER_DURATION_MS = 10_000;

function openMessage(navigation, message) {
  dismissIncomingMessage();
  openNotification(navigation, message.notification);
}

export default function NotificationBannerHost() {
  const styles = useStyles();
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const message = useIncomingMessage((state) => state.message);
  const bannerText = message && !message.wasOpened ? message.notification.text[language] : null;
  useIosLiveRegion([bannerText?.title, bannerText?.body]);

  useEffect(() => {
    if (message?.wasOpened) openMessage(navigation, message);
    const timer = message && setTimeout(dismissIncomingMessage, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);

  if (!bannerText) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { top: insets.top + 6 }]}>
      <NotificationRow
        notification={message.notification}
        onPress={() => openMessage(navigation, message)}
        style={styles.row}
      />
      <IconAction
        icon="close"
        label={t('common.close')}
        color="muted"
        onPress={dismissIncomingMessage}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  banner: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  row: { flex: 1, paddingLeft: 12, paddingVertical: 10 },
}));
