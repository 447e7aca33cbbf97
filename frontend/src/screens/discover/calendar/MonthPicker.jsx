import { useState } from 'react';
import { View } from 'react-native';
import { getMonthLengths } from '@sarsarti/rules/bikramSambat.js';
import { BS_MONTH_NAMES } from '@sarsarti/rules/dateFormats.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Pill from '../../../components/Pill.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';
import Stepper from './Stepper.jsx';

export default function MonthPicker({ bsMonth, onSelect }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const [year, setYear] = useState(bsMonth.year);

  function stepYear(step) {
    if (getMonthLengths(year + step)) setYear(year + step);
  }

  return (
    <>
      <Stepper
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        onStep={stepYear}
      >
        <Typography variant="title" aria-live="polite">
          {localizeDigits(year, language)}
        </Typography>
      </Stepper>
      <View role="radiogroup" aria-label={t('calendar.converter.month')} style={styles.months}>
        {BS_MONTH_NAMES[language].map((name, index) => {
          const isSelected = year === bsMonth.year && index + 1 === bsMonth.month;
          return (
            <View key={name} style={styles.month}>
              <Pill
                role="radio"
                aria-checked={isSelected}
                label={name}
                isSelected={isSelected}
                onPress={() => onSelect({ year, month: index + 1 })}
              />
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook(() => ({
  months: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  month: { flexBasis: '30%', flexGrow: 1 },
}));
