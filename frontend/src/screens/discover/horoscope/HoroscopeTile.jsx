import { useNavigation } from '@react-navigation/native';
import { formatSign, SIGN_DETAILS } from '@sarsarti/rules/signs.js';
import DiscoverTile from '../../../components/DiscoverTile.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useOwnSign } from '../../../state/horoscope.js';
import { useReadingStatus } from './useReadingStatus.js';

// A longer name wraps in a half-width tile on a small phone.
const MAX_NAME_LENGTH = 14;

function formatTileSign(sign, language) {
  const fullName = formatSign(sign, language);
  return fullName.length <= MAX_NAME_LENGTH ? fullName : SIGN_DETAILS[sign][language];
}

export default function HoroscopeTile() {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const ownSign = useOwnSign();
  const { statusText } = useReadingStatus(ownSign);
  return (
    <DiscoverTile
      icon={ownSign ? `zodiac-${ownSign}` : 'star-four-points-outline'}
      title={t('horoscope.title')}
      value={ownSign ? formatTileSign(ownSign, language) : t('horoscope.chooseSign')}
      caption={statusText}
      onPress={() => navigation.navigate('Horoscope')}
    />
  );
}
