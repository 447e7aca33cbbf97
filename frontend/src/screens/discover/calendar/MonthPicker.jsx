import { useState } from 'react';
import { getMonthLengths } from '@sarsarti/rules/bikramSambat.js';
import { BS_MONTH_NAMES } from '@sarsarti/rules/dateFormats.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import PillChoice from '../../../components/form/PillChoice.jsx';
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
      <PillChoice
        label={t('calendar.converter.month')}
        options={BS_MONTH_NAMES[language].map((label, index) => ({ value: index + 1, label }))}
        value={year === bsMonth.year ? bsMonth.month : null}
        onChange={(month) => onSelect({ year, month })}
        pillStyle={styles.month}
      />
    </>
  );
}

const useStyles = createStyleHook(() => ({
  month: { flexBasis: '30%', flexGrow: 1 },
}));
