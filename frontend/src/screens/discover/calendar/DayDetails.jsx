import { View } from 'react-native';
import { getEventName, HOLIDAY_SCOPE_NAMES } from '@sarsarti/rules/calendar.js';
import {
  formatAdDate,
  formatBsDate,
  splitDate,
  formatWeekday,
} from '@sarsarti/rules/dateFormats.js';
import { formatTithi } from '@sarsarti/rules/tithi.js';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';
import { useIosLiveRegion } from '../../../utils/useAnnouncement.js';

/** `status` comes from useCalendarMonth. A day whose events are unknown never says it has none. */
export default function DayDetails({ day, status }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const bsDate = formatBsDate(splitDate(day.bsDate), language);
  const emptyText = { loaded: t('calendar.noEvents'), unpublished: t('calendar.unpublished') }[
    status
  ];
  const dateText = `${formatWeekday(day.adDate, language)}, ${bsDate} · ${formatAdDate(day.adDate, 'en')}`;
  const isEmpty = !day.isHoliday && day.events.length === 0;
  const tithiText = day.tithi !== null && formatTithi(day.tithi, language);
  useIosLiveRegion([
    dateText,
    ...day.events.map((event) => getEventName(event, language)),
    day.events.some((event) => event.isHoliday) && t('calendar.publicHoliday'),
    day.isWeeklyDayOff && t('calendar.weeklyDayOff'),
    isEmpty && emptyText,
    tithiText,
  ]);
  return (
    <View testID="day-details" aria-live="polite" style={styles.panel}>
      <Typography variant="caption" color="muted">
        {dateText}
      </Typography>
      {day.events.map((event) => (
        <View key={event.id}>
          <Typography variant="subtitle">{getEventName(event, language)}</Typography>
          {event.isHoliday && (
            <Typography variant="label" color="red">
              {t('calendar.publicHoliday')} · {HOLIDAY_SCOPE_NAMES[event.scope][language]}
            </Typography>
          )}
        </View>
      ))}
      {day.isWeeklyDayOff && (
        <Typography variant="label" color="red">
          {t('calendar.weeklyDayOff')}
        </Typography>
      )}
      {isEmpty && emptyText && <Typography variant="label">{emptyText}</Typography>}
      {tithiText && (
        <Typography variant="label" color="secondary">
          {tithiText}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  panel: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    gap: 2,
    borderRadius: radii.medium,
    backgroundColor: colors.fill,
  },
}));
