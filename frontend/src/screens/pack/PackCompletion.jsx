import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import Icon from '../../components/Icon.jsx';
import Notice from '../../components/Notice.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useToday } from '../../state/clock.js';
import { useStreak } from '../../state/pack.js';
import { useIsSuspended } from '../../state/session.js';
import { createStyleHook } from '../../theme/theme.js';
import StreakWeek from './StreakWeek.jsx';

/** `date` is the date of the pack that was just read. */
export default function PackCompletion({ date }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useToday();
  const { current, best, completedDates } = useStreak();
  const isSuspended = useIsSuspended();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isSuspended && !completedDates.includes(date) && (
        <Notice tone="warning">{t('pack.suspended')}</Notice>
      )}
      <View style={styles.summary}>
        <View style={styles.flame}>
          <View style={[styles.halo, styles.outerHalo]} />
          <View style={styles.halo} />
          <Icon name="fire" size={104} color="flameBright" />
        </View>
        <Typography role="heading" variant="display" align="center">
          {t('pack.streak', { days: current })}
        </Typography>
        <Typography color="secondary" align="center">
          {date < today ? t('pack.readYesterday') : t('pack.readToday')}
        </Typography>
        <Typography color="secondary" align="center">
          {t('pack.best', { count: best })}
        </Typography>
        <StreakWeek today={today} completedDates={completedDates} />
      </View>
      <ActionButton
        label={t('home.backToFeed')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      {!isSuspended && (
        <ActionButton
          variant="secondary"
          label={t('pack.openPoll')}
          onPress={() => navigation.replace('Polls')}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  content: { flexGrow: 1, padding: gutter, paddingTop: 0, gap: 12 },
  summary: { flexGrow: 1, justifyContent: 'center' },
  flame: {
    width: 188,
    height: 188,
    marginBottom: 8,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.flameTint,
  },
  outerHalo: { inset: 0, opacity: 0.5 },
}));
