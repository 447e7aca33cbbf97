import { View } from 'react-native';
import { getEventName, HOLIDAY_SCOPE_NAMES } from '@sarsarti/rules/calendar.js';
import { BS_MONTH_NAMES, splitDate } from '@sarsarti/rules/dateFormats.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Touchable from '../../../components/Touchable.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useUpcomingHolidays } from '../../../state/calendar.js';
import { createStyleHook } from '../../../theme/theme.js';

const MAX_HOLIDAY_COUNT = 6;

function HolidayRow({ holiday, onPress }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { month, day } = splitDate(holiday.bsDate);
  const namedDays = [t('common.today'), t('calendar.tomorrow')];
  return (
    <Touchable pressedScale={0.98} onPress={onPress} style={styles.row}>
      <View style={styles.date}>
        <Typography variant="subtitle" color="red" style={styles.day}>
          {localizeDigits(day, language)}
        </Typography>
        <Typography variant="small" color="red">
          {BS_MONTH_NAMES[language][month - 1]}
        </Typography>
      </View>
      <View style={styles.name}>
        <Typography>{getEventName(holiday, language)}</Typography>
        {holiday.scope !== 'national' && (
          <Typography variant="caption" color="muted">
            {HOLIDAY_SCOPE_NAMES[holiday.scope][language]}
          </Typography>
        )}
      </View>
      <Typography variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {namedDays[holiday.daysToGo] ?? t('calendar.inDays', { count: holiday.daysToGo })}
      </Typography>
    </Touchable>
  );
}

export default function UpcomingHolidays({ onSelect }) {
  const { t } = useLocale();
  const holidays = useUpcomingHolidays().slice(0, MAX_HOLIDAY_COUNT);
  if (holidays.length === 0) return null;
  return (
    <View>
      <Typography role="heading" variant="bodyStrong">
        {t('calendar.upcomingHolidays')}
      </Typography>
      {holidays.map((holiday) => (
        <HolidayRow key={holiday.id} holiday={holiday} onPress={() => onSelect(holiday.adDate)} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: { minHeight: 50, paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 10 },
  date: { minWidth: 46, alignItems: 'center' },
  day: { marginBottom: -4 },
  name: { flex: 1 },
}));
