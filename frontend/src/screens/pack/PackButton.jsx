import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '@sarsarti/rules/numbers.js';
import HeaderButton from '../../components/HeaderButton.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useStreak } from '../../state/pack.js';

export default function PackButton() {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const { current } = useStreak();
  return (
    <HeaderButton
      icon="fire"
      iconColor="flame"
      text={formatNumber(current, language)}
      label={t('pack.buttonLabel', { days: current })}
      onPress={() => navigation.navigate('Pack')}
    />
  );
}
