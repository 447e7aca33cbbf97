import { useNavigation } from '@react-navigation/native';
import { formatSign } from '@sarsarti/rules/signs.js';
import DiscoverTile from '../../../components/DiscoverTile.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useOwnSign } from '../../../state/horoscope.js';
import { useReadingStatus } from './useReadingStatus.js';

export default function HoroscopeTile() {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const ownSign = useOwnSign();
  const { statusText } = useReadingStatus(ownSign);
  return (
    <DiscoverTile
      icon={ownSign ? `zodiac-${ownSign}` : 'star-four-points-outline'}
      title={t('horoscope.title')}
      value={ownSign ? formatSign(ownSign, language) : t('horoscope.chooseSign')}
      caption={statusText}
      onPress={() => navigation.navigate('Horoscope')}
    />
  );
}
