import { Linking } from 'react-native';
import { PRIVACY_POLICY } from '@sarsarti/rules/legal/privacy.js';
import { TERMS } from '@sarsarti/rules/legal/terms.js';
import MenuGroup from '../../components/MenuGroup.jsx';
import MenuRow from '../../components/MenuRow.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useServerConfig } from '../../state/serverConfig.js';
import { useMember } from '../../state/session.js';
import { showToast } from '../../state/toasts.js';
import NotificationSettings from '../notifications/NotificationSettings.jsx';
import Screen from '../shared/Screen.jsx';
import DeleteAccountRow from './DeleteAccountRow.jsx';
import ReadingSettings from './ReadingSettings.jsx';

export default function SettingsScreen({ navigation }) {
  const { t, language } = useLocale();
  const member = useMember();
  const publisher = useServerConfig()?.publisher;

  function openMailApp() {
    Linking.openURL(`mailto:${publisher.email}`).catch(() =>
      showToast(t('legal.noMailApp', { email: publisher.email }), { tone: 'error' }),
    );
  }

  return (
    <Screen title={t('profile.settings')} isScrollable>
      <ReadingSettings />
      <NotificationSettings />
      <MenuGroup title={t('legal.about')}>
        <MenuRow
          icon="file-document-outline"
          label={TERMS[language].title}
          onPress={() => navigation.navigate('Terms')}
        />
        <MenuRow
          icon="shield-lock-outline"
          label={PRIVACY_POLICY[language].title}
          onPress={() => navigation.navigate('Privacy')}
        />
        {publisher && (
          <MenuRow
            icon="email-outline"
            label={t('legal.contact')}
            description={`${publisher.name} · ${publisher.email}`}
            onPress={openMailApp}
          />
        )}
      </MenuGroup>
      {member && (
        <MenuGroup title={t('profile.groups.account')}>
          <MenuRow
            icon="account-cancel-outline"
            label={t('community.blockedAccounts')}
            onPress={() => navigation.navigate('BlockedAccounts')}
          />
          <DeleteAccountRow />
        </MenuGroup>
      )}
    </Screen>
  );
}
