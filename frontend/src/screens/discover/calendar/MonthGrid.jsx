import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { splitIntoWeeks } from '@sarsarti/rules/calendar.js';
import { SHORT_WEEKDAY_NAMES } from '@sarsarti/rules/dateFormats.js';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';
import DayCell, { MAX_GRID_FONT_SCALE } from './DayCell.jsx';

const ACTIVATION_RANGE = [-16, 16];
const MIN_SWIPE_DISTANCE = 48;

/** `onSwipe` receives 1 for a swipe to the next month and -1 for one to the previous month. */
export default function MonthGrid({ days, weekdaysOff, today, selectedDate, onSelect, onSwipe }) {
  const styles = useStyles();
  const { t, language } = useLocale();

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });

  function renderDay(day, weekday) {
    if (!day) return <View key={weekday} style={styles.column} />;
    return (
      <DayCell
        key={day.adDate}
        day={day}
        isToday={day.adDate === today}
        isSelected={day.adDate === selectedDate}
        onPress={() => onSelect(day.adDate)}
      />
    );
  }

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        role="radiogroup"
        aria-label={t('calendar.title')}
        collapsable={false}
        style={styles.grid}
      >
        <View aria-hidden style={styles.week}>
          {SHORT_WEEKDAY_NAMES[language].map((name, weekday) => (
            <Typography
              key={name}
              variant="caption"
              color={weekdaysOff.includes(weekday) ? 'red' : 'muted'}
              align="center"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.column}
            >
              {name}
            </Typography>
          ))}
        </View>
        {splitIntoWeeks(days).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(() => ({
  grid: { gap: 2 },
  week: { flexDirection: 'row', gap: 2 },
  column: { flex: 1 },
}));
