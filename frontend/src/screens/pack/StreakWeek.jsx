import { View } from 'react-native';
import { SHORT_WEEKDAY_NAMES, WEEKDAY_NAMES } from '@sarsarti/rules/dateFormats.js';
import { addDays, getWeekday } from '@sarsarti/rules/nepalTime.js';
import Icon from '../../components/Icon.jsx';
import Panel from '../../components/Panel.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function StreakDay({ date, isCompleted }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const weekday = WEEKDAY_NAMES[language][getWeekday(date)];
  const label = isCompleted ? t('pack.dayRead', { weekday }) : t('pack.dayNotRead', { weekday });
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View style={[styles.circle, isCompleted && styles.completedCircle]}>
        {isCompleted && <Icon name="check" size={20} color="onAccent" />}
      </View>
      <Typography variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {SHORT_WEEKDAY_NAMES[language][getWeekday(date)]}
      </Typography>
    </View>
  );
}

/** The seven days that end with `today`, each ticked if its pack was read. */
export default function StreakWeek({ today, completedDates }) {
  const styles = useStyles();
  const dates = DAY_OFFSETS.map((offset) => addDays(today, offset));
  return (
    <Panel style={styles.week}>
      {dates.map((date) => (
        <StreakDay key={date} date={date} isCompleted={completedDates.includes(date)} />
      ))}
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  week: { marginTop: 24, paddingHorizontal: 8, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  completedCircle: { backgroundColor: colors.accent },
}));
