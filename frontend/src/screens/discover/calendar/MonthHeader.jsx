import { View } from 'react-native';
import { formatAdMonthRange, formatBsMonth } from '@sarsarti/rules/dateFormats.js';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';
import Stepper from './Stepper.jsx';

const CARET_SIZE = 24;

export default function MonthHeader({ bsMonth, days, onStep, onPress }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const title = formatBsMonth(bsMonth, language);
  return (
    <Stepper
      previousLabel={t('calendar.previousMonth')}
      nextLabel={t('calendar.nextMonth')}
      onStep={onStep}
    >
      <Touchable aria-label={`${title}, ${t('calendar.chooseMonth')}`} onPress={onPress}>
        <View style={styles.title}>
          <Typography variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </Typography>
          <Icon name="menu-down" size={CARET_SIZE} color="muted" />
        </View>
        <Typography variant="caption" color="muted" align="center">
          {formatAdMonthRange(days[0].adDate, days.at(-1).adDate)}
        </Typography>
      </Touchable>
    </Stepper>
  );
}

const useStyles = createStyleHook(() => ({
  // The padding balances the caret, so the title stays centred.
  title: {
    paddingLeft: CARET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
