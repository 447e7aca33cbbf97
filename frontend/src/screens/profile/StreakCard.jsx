import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useStreak } from '../../state/pack.js';
import { createStyleHook } from '../../theme/theme.js';

export default function StreakCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { current, best } = useStreak();
  return (
    <Touchable pressedScale={0.98} onPress={() => navigation.navigate('Pack')} style={styles.card}>
      <Icon name="fire" size={36} color="flame" />
      <View style={styles.text}>
        <Typography variant="subtitle">
          {current > 0 ? t('pack.streak', { days: current }) : t('profile.startStreak')}
        </Typography>
        <Typography variant="caption" color="secondary">
          {best > 0 ? t('pack.best', { count: best }) : t('profile.startStreakHint')}
        </Typography>
      </View>
      <Icon name="chevron-right" color="flame" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  card: {
    paddingHorizontal: gutter,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.medium,
    backgroundColor: colors.flameTint,
  },
  text: { flex: 1 },
}));
