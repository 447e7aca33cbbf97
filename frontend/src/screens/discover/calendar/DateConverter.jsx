// Converts between BS and AD as the reader types.
import { useState } from 'react';
import { View } from 'react-native';
import { convertDateParts } from '@sarsarti/rules/calendar.js';
import {
  formatAdDate,
  formatBsDate,
  formatWeekday,
  splitDate,
} from '@sarsarti/rules/dateFormats.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { datePartsSchema } from '@sarsarti/rules/schemas/calendar.js';
import ActionButton from '../../../components/ActionButton.jsx';
import FormField from '../../../components/form/FormField.jsx';
import SegmentedChoice from '../../../components/form/SegmentedChoice.jsx';
import Notice from '../../../components/Notice.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useBsCorrections } from '../../../state/calendar.js';
import { createStyleHook } from '../../../theme/theme.js';
import { useIosLiveRegion } from '../../../utils/useAnnouncement.js';
import { describeCalendarRange } from './calendarLabels.js';
import ProvisionalNotice from './ProvisionalNotice.jsx';

const CALENDARS = ['bs', 'ad'];
const PART_NAMES = ['year', 'month', 'day'];

function toFieldValues(parts, language) {
  return Object.fromEntries(
    PART_NAMES.map((name) => [name, localizeDigits(parts[name], language)]),
  );
}

function ConversionProblem({ result, corrections }) {
  const { t } = useLocale();
  if (!result) return <Notice>{t('calendar.converter.incomplete')}</Notice>;
  const messages = {
    year: describeCalendarRange(corrections),
    month: t('calendar.converter.invalidMonth'),
    day: t('calendar.converter.invalidDay', { count: result.dayCount }),
  };
  return <Notice tone="error">{messages[result.invalidPart]}</Notice>;
}

function ConvertedDate({ result: { adDate, bsDate }, calendar }) {
  const styles = useStyles();
  const { language } = useLocale();
  const texts = { ad: formatAdDate(adDate, language), bs: formatBsDate(bsDate, language) };
  const weekday = formatWeekday(adDate, language);
  const convertedText = calendar === 'bs' ? texts.ad : texts.bs;
  useIosLiveRegion([weekday, convertedText]);
  return (
    <>
      <View role="status" aria-live="polite" style={styles.result}>
        <Typography variant="caption" color="secondary">
          {weekday}, {texts[calendar]}
        </Typography>
        <Typography variant="title" align="center" color="accent">
          {convertedText}
        </Typography>
      </View>
      <ProvisionalNotice year={bsDate.year} />
    </>
  );
}

export default function DateConverter({ initialBsDate, onShow }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const corrections = useBsCorrections();
  const [calendar, setCalendar] = useState('bs');
  const [values, setValues] = useState(() => toFieldValues(initialBsDate, language));
  const parts = datePartsSchema.safeParse(values).data;
  const result = parts && convertDateParts(calendar, parts, corrections);

  function switchCalendar(newCalendar) {
    setCalendar(newCalendar);
    if (!result?.adDate) return;
    setValues(
      toFieldValues(newCalendar === 'bs' ? result.bsDate : splitDate(result.adDate), language),
    );
  }

  return (
    <>
      <SegmentedChoice
        label={t('calendar.title')}
        options={CALENDARS.map((value) => ({ value, label: t(`calendar.converter.${value}`) }))}
        value={calendar}
        onChange={switchCalendar}
      />
      <View style={styles.row}>
        {PART_NAMES.map((name) => (
          <FormField
            key={name}
            label={t(`calendar.converter.${name}`)}
            value={values[name]}
            inputMode="numeric"
            maxLength={name === 'year' ? 4 : 2}
            selectTextOnFocus
            onChangeText={(text) => setValues({ ...values, [name]: text })}
            style={styles.field}
          />
        ))}
      </View>
      <View style={styles.outcome}>
        {result?.adDate ? (
          <ConvertedDate result={result} calendar={calendar} />
        ) : (
          <ConversionProblem result={result} corrections={corrections} />
        )}
      </View>
      <ActionButton
        label={t('calendar.converter.show')}
        disabled={!result?.adDate}
        onPress={() => onShow(result.adDate)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  // The minimum height keeps the fields still while a half-typed date is invalid.
  outcome: { minHeight: 82, marginVertical: 4, justifyContent: 'center', gap: 8 },
  result: {
    padding: 12,
    alignItems: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.accentTint,
  },
}));
