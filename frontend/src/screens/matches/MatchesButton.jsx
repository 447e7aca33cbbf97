import { useNavigation } from '@react-navigation/native';
import HeaderButton from '../../components/HeaderButton.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useIsOffline } from '../../state/connectivity.js';
import { useHasLiveMatch } from '../../state/matches.js';

export default function MatchesButton() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasLiveMatch = useHasLiveMatch();
  // Offline, the cached match may have ended long ago.
  const isLive = !useIsOffline() && hasLiveMatch;
  return (
    <HeaderButton
      icon="cricket"
      iconColor={isLive ? 'red' : 'text'}
      text={isLive && t('matches.liveBadge')}
      textColor="red"
      label={isLive ? t('matches.liveButtonLabel') : t('matches.title')}
      onPress={() => navigation.navigate('Matches')}
    />
  );
}
