// A month grid in Bikram Sambat or Gregorian. Values are always Gregorian YYYY-MM-DD.
import { useState } from 'react';
import { View } from 'react-native';
import { SHORT_WEEKDAY_NAMES } from '@sarsarti/rules/dateFormats.js';
import { addDays, getWeekday } from '@sarsarti/rules/nepalTime.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import { getPickerMonth } from '../../utils/pickerMonth.js';
import SegmentedChoice from '../form/SegmentedChoice.jsx';
import IconAction from '../IconAction.jsx';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';

const CALENDARS = ['bs', 'ad'];
const MIN_DATE = '1950-01-01';
const MID_MONTH_INDEX = 14;
const MAX_WEEK_COUNT = 6;
// Counted from the middle of a month, each offset lands in the intended month of either calendar.
const STEPS = {
  previousYear: { icon: 'chevron-double-left', dayOffset: -365 },
  previousMonth: { icon: 'chevron-left', dayOffset: -30 },
  nextMonth: { icon: 'chevron-right', dayOffset: 30 },
  nextYear: { icon: 'chevron-double-right', dayOffset: 365 },
};

function DayGrid({ month, value, today, onChange }) {
  const styles = useStyles();
  const { language } = useLocale();
  return (
    <View style={styles.grid}>
      {Array.from({ length: getWeekday(month.dates[0]) }, (_, index) => (
        <View key={index} style={styles.column} />
      ))}
      {month.dates.map((date, index) => (
        <Touchable
          key={date}
          role="radio"
          aria-label={`${localizeDigits(index + 1, language)} ${month.title}`}
          aria-checked={date === value}
          disabled={date > today}
          onPress={() => onChange(date)}
          style={[
            styles.column,
            styles.day,
            date === today && styles.today,
            date === value && styles.selected,
            date > today && styles.disabled,
          ]}
        >
          <Typography
            variant="label"
            color={date === value ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {localizeDigits(index + 1, language)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

export default function PastDatePicker({ value, today, bsCorrections, onChange }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const [calendar, setCalendar] = useState('bs');
  const [visibleDate, setVisibleDate] = useState(value || today);
  const month = getPickerMonth(visibleDate, { calendar, language, bsCorrections });

  function renderStep(name) {
    const { icon, dayOffset } = STEPS[name];
    const date = addDays(month.dates[MID_MONTH_INDEX], dayOffset);
    const isDisabled = dayOffset > 0 ? month.dates.includes(today) : date < MIN_DATE;
    return (
      <IconAction
        icon={icon}
        label={t(`calendar.${name}`)}
        disabled={isDisabled}
        style={isDisabled && styles.disabled}
        onPress={() => setVisibleDate(date > today ? today : date)}
      />
    );
  }

  return (
    <>
      <SegmentedChoice
        label={t('calendar.title')}
        options={CALENDARS.map((name) => ({
          value: name,
          label: t(`community.datePicker.${name}`),
        }))}
        value={calendar}
        onChange={setCalendar}
      />
      <View style={styles.row}>
        {renderStep('previousYear')}
        {renderStep('previousMonth')}
        <Typography variant="bodyStrong" align="center" aria-live="polite" style={styles.title}>
          {month.title}
        </Typography>
        {renderStep('nextMonth')}
        {renderStep('nextYear')}
      </View>
      <View aria-hidden style={styles.row}>
        {SHORT_WEEKDAY_NAMES[language].map((name) => (
          <Typography
            key={name}
            variant="small"
            maxFontSizeMultiplier={1.4}
            color="muted"
            align="center"
            style={styles.column}
          >
            {name}
          </Typography>
        ))}
      </View>
      <DayGrid month={month} value={value} today={today} onChange={onChange} />
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii, touchSize }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // A fixed height keeps the arrows under the thumb from month to month.
  grid: { height: MAX_WEEK_COUNT * touchSize, flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  day: {
    height: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
}));
