import { useWindowDimensions, View } from 'react-native';
import { getEventName } from '@sarsarti/rules/calendar.js';
import {
  formatAdDate,
  formatAdDay,
  formatBsDate,
  splitDate,
  formatWeekday,
} from '@sarsarti/rules/dateFormats.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Touchable from '../../../components/Touchable.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook, useAppTheme } from '../../../theme/theme.js';

// Seven columns leave no room for larger text.
export const MAX_GRID_FONT_SCALE = 1.3;

// In a shorter window the rows shrink, so the selected day's events stay visible under six weeks.
const MIN_TALL_WINDOW_HEIGHT = 720;

function describeDay(day, { isToday, t, language }) {
  return [
    formatBsDate(splitDate(day.bsDate), language),
    formatWeekday(day.adDate, language),
    formatAdDate(day.adDate, language),
    isToday && t('common.today'),
    day.isWeeklyDayOff && t('calendar.weeklyDayOff'),
    day.events.some((event) => event.isHoliday) && t('calendar.publicHoliday'),
    ...day.events.map((event) => getEventName(event, language)),
  ]
    .filter(Boolean)
    .join(', ');
}

function getColorNames(day, isToday) {
  if (isToday) {
    const foreground = day.isHoliday ? 'onRed' : 'onAccent';
    return {
      background: day.isHoliday ? 'red' : 'accent',
      bsDay: foreground,
      adDay: foreground,
      dot: foreground,
    };
  }
  return {
    bsDay: day.isHoliday ? 'red' : 'text',
    adDay: 'muted',
    dot: day.events.some((event) => event.isHoliday) ? 'red' : 'accent',
  };
}

export default function DayCell({ day, isToday, isSelected, onPress }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t, language } = useLocale();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const colorNames = getColorNames(day, isToday);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeDay(day, { isToday, t, language })}
      pressedScale={0.9}
      onPress={onPress}
      style={[
        styles.cell,
        isTallWindow && styles.tallCell,
        { backgroundColor: colors[colorNames.background] },
      ]}
    >
      {isSelected && !isToday && <View style={styles.outline} />}
      <Typography
        variant="subtitle"
        color={colorNames.bsDay}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.bsDay}
      >
        {localizeDigits(splitDate(day.bsDate).day, language)}
      </Typography>
      <Typography
        variant="small"
        color={colorNames.adDay}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {formatAdDay(day.adDate)}
      </Typography>
      {day.events.length > 0 && (
        <View style={[styles.dot, { backgroundColor: colors[colorNames.dot] }]} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  cell: { flex: 1, minHeight: 51, alignItems: 'center', borderRadius: radii.small },
  tallCell: { minHeight: 58, paddingTop: 4 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radii.small,
    borderColor: colors.accent,
  },
  bsDay: { fontSize: 20, marginBottom: -2 },
  dot: { width: 5, height: 5, marginTop: -1, marginBottom: 4, borderRadius: radii.pill },
}));
