import { View } from 'react-native';
import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import {
  formatAdDate,
  formatBsDate,
  SHORT_WEEKDAY_NAMES,
  WEEKDAY_NAMES,
} from '@sarsarti/rules/dateFormats.js';
import { getWeekday } from '@sarsarti/rules/nepalTime.js';
import BrandMark from '../../components/BrandMark.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useBsCorrections } from '../../state/calendar.js';
import { useToday } from '../../state/clock.js';
import { createStyleHook } from '../../theme/theme.js';
import MatchesButton from '../matches/MatchesButton.jsx';
import PackButton from '../pack/PackButton.jsx';

const HEADER_WEEKDAY_NAMES = { en: SHORT_WEEKDAY_NAMES.en, ne: WEEKDAY_NAMES.ne };

export default function HomeHeader() {
  const styles = useStyles();
  const { t, language } = useLocale();
  const today = useToday();
  const bsDate = convertAdToBs(today, useBsCorrections());
  const dateText = bsDate ? formatBsDate(bsDate, language) : formatAdDate(today, language);

  return (
    <View style={styles.header}>
      <BrandMark />
      <View style={styles.titles}>
        <Typography role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </Typography>
        <Typography
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.date}
        >
          {`${HEADER_WEEKDAY_NAMES[language][getWeekday(today)]}, ${dateText}`}
        </Typography>
      </View>
      <PackButton />
      <MatchesButton />
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  header: {
    paddingHorizontal: gutter,
    paddingTop: 8,
    paddingBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  titles: { flex: 1 },
  date: { marginTop: -6 },
}));
