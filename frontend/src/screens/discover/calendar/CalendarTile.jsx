import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getEventName } from '@sarsarti/rules/calendar.js';
import { formatAdDate, formatBsMonth, formatWeekday } from '@sarsarti/rules/dateFormats.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useBsToday, useUpcomingHolidays } from '../../../state/calendar.js';
import { useToday } from '../../../state/clock.js';
import { createStyleHook } from '../../../theme/theme.js';

function describeHoliday(holiday, { t, language }) {
  // "Prithvi Jayanti / National Unity Day" is too long for the tile.
  const [name] = getEventName(holiday, language).split(' / ');
  if (holiday.daysToGo === 0) return t('calendar.holidayToday', { name });
  if (holiday.daysToGo === 1) return t('calendar.holidayTomorrow', { name });
  return t('calendar.holidayInDays', { name, count: holiday.daysToGo });
}

export default function CalendarTile() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const today = useToday();
  const bsToday = useBsToday();
  const [nextHoliday] = useUpcomingHolidays();

  return (
    <Touchable
      pressedScale={0.98}
      onPress={() => navigation.navigate('Calendar')}
      style={styles.tile}
    >
      {bsToday && (
        <Typography
          variant="display"
          color="onAccent"
          maxFontSizeMultiplier={1.2}
          style={styles.day}
        >
          {localizeDigits(bsToday.day, language)}
        </Typography>
      )}
      <View style={styles.text}>
        <Typography variant="subtitle" color="onAccent">
          {bsToday && `${formatBsMonth(bsToday, language)} · `}
          {t('calendar.title')}
        </Typography>
        <Typography variant="caption" color="onAccent">
          {formatWeekday(today, language)}, {formatAdDate(today, language)}
        </Typography>
        {nextHoliday && (
          <Typography variant="caption" color="onAccent">
            {describeHoliday(nextHoliday, { t, language })}
          </Typography>
        )}
      </View>
      <Icon name="chevron-right" color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  tile: {
    paddingLeft: gutter,
    paddingRight: 12,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.accent,
  },
  day: { marginRight: gutter, fontSize: 52, lineHeight: 72 },
  text: { flex: 1 },
}));
