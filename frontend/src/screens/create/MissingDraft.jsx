import { useIsFocused, useNavigation } from '@react-navigation/native';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import Screen from '../shared/Screen.jsx';

/** Replaces the form or preview after its member has left the device, which clears their drafts. */
export default function MissingDraft() {
  const { t } = useLocale();
  const navigation = useNavigation();
  // A screen whose draft was just published or discarded stays blank while it closes.
  if (!useIsFocused()) return <Screen />;

  return (
    <Screen>
      <StatusMessage
        icon="file-remove-outline"
        title={t('community.missingDraft')}
        action={{ label: t('common.close'), onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
