import { Linking } from 'react-native';
import { NOTIFICATION_TOPICS } from '@sarsarti/rules/schemas/notification.js';
import ActionButton from '../../components/ActionButton.jsx';
import MenuGroup from '../../components/MenuGroup.jsx';
import Notice from '../../components/Notice.jsx';
import { TOPIC_BADGES } from '../../components/NotificationRow.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import {
  setTopicEnabled,
  useNotificationSettings,
  usePushPermission,
} from '../../state/notifications.js';

export default function NotificationSettings() {
  const { t } = useLocale();
  const topics = useNotificationSettings((settings) => settings.topics);
  const isDenied = usePushPermission((state) => state.permission === 'denied');
  return (
    <>
      <MenuGroup title={t('notifications.title')}>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_BADGES[topic].icon}
            label={t(`notifications.topics.${topic}`)}
            isOn={topics.includes(topic)}
            onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
          />
        ))}
      </MenuGroup>
      {isDenied && (
        <>
          <Notice tone="warning">{t('notifications.permissionDenied')}</Notice>
          <ActionButton
            variant="secondary"
            label={t('notifications.openSystemSettings')}
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}
