import NotificationRow from '../../components/NotificationRow.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { formatTimeAgo } from '../../i18n/relativeTime.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useNowMs } from '../../state/clock.js';
import { useInbox } from '../../state/notifications.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';
import { openNotification } from './openNotification.js';

export default function InboxScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useLocale();
  const inbox = useInbox();
  const nowMs = useNowMs();

  function renderNotifications(notifications) {
    if (notifications.length === 0) {
      return (
        <StatusMessage
          icon="bell-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
          action={{
            label: t('notifications.chooseTopics'),
            onPress: () => navigation.navigate('Settings'),
          }}
        />
      );
    }
    return notifications.map((notification) => (
      <NotificationRow
        key={notification.id}
        notification={notification}
        timeText={formatTimeAgo(notification.createdAt, nowMs)}
        onPress={() => openNotification(navigation, notification)}
        style={styles.row}
      />
    ));
  }

  return (
    <Screen title={t('notifications.title')} isScrollable>
      <QueryContent query={inbox}>{renderNotifications}</QueryContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingBottom: 12, borderBottomWidth: 1, borderBottomColor: colors.hairline },
}));
