import { useState } from 'react';
import {
  addBsMonths,
  convertAdToBs,
  convertBsToAd,
  LAST_SETTLED_BS_YEAR,
} from '@sarsarti/rules/bikramSambat.js';
import BottomSheet from '../../../components/BottomSheet.jsx';
import Notice from '../../../components/Notice.jsx';
import Pill from '../../../components/Pill.jsx';
import SkeletonBlock from '../../../components/SkeletonBlock.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useBsCorrections, useCalendarMonth } from '../../../state/calendar.js';
import { useToday } from '../../../state/clock.js';
import { showToast } from '../../../state/toasts.js';
import Screen from '../../shared/Screen.jsx';
import { describeCalendarRange } from './calendarLabels.js';
import DateConverter from './DateConverter.jsx';
import DayDetails from './DayDetails.jsx';
import MonthGrid from './MonthGrid.jsx';
import MonthHeader from './MonthHeader.jsx';
import MonthPicker from './MonthPicker.jsx';
import ProvisionalNotice from './ProvisionalNotice.jsx';
import UpcomingHolidays from './UpcomingHolidays.jsx';

// Shown when the device's clock is outside the table and the server has not corrected it.
const FALLBACK_BS_DATE = { year: LAST_SETTLED_BS_YEAR, month: 1, day: 1 };

export default function CalendarScreen() {
  const { t } = useLocale();
  const today = useToday();
  const corrections = useBsCorrections();
  // null follows today.
  const [selectedDate, setSelectedDate] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const bsDate = convertAdToBs(selectedDate ?? today, corrections) ?? FALLBACK_BS_DATE;
  const { days, weekdaysOff, status } = useCalendarMonth(bsDate);
  const selectedDay = days[bsDate.day - 1];

  const closeSheet = () => setOpenSheet(null);

  function selectDate(adDate) {
    setSelectedDate(adDate);
    closeSheet();
  }

  function selectMonth(bsMonth) {
    if (bsMonth) selectDate(convertBsToAd({ ...bsMonth, day: 1 }, corrections));
    else showToast(describeCalendarRange(corrections), { tone: 'error' });
  }

  const stepMonth = (step) => selectMonth(addBsMonths(bsDate, step));

  return (
    <Screen
      title={t('calendar.title')}
      isScrollable
      actions={
        <>
          <Pill label={t('calendar.converter.open')} onPress={() => setOpenSheet('converter')} />
          <Pill label={t('common.today')} onPress={() => selectDate(null)} />
        </>
      }
    >
      <MonthHeader
        bsMonth={bsDate}
        days={days}
        onStep={stepMonth}
        onPress={() => setOpenSheet('months')}
      />
      <MonthGrid
        days={days}
        weekdaysOff={weekdaysOff}
        today={today}
        selectedDate={selectedDay.adDate}
        onSelect={selectDate}
        onSwipe={stepMonth}
      />
      <ProvisionalNotice year={bsDate.year} />
      <DayDetails day={selectedDay} status={status} />
      {status === 'error' && <Notice tone="warning">{t('calendar.unavailable')}</Notice>}
      {status === 'loading' && <SkeletonBlock height={120} />}
      <UpcomingHolidays onSelect={selectDate} />

      <BottomSheet
        isOpen={openSheet === 'months'}
        title={t('calendar.chooseMonth')}
        onClose={closeSheet}
      >
        <MonthPicker bsMonth={bsDate} onSelect={selectMonth} />
      </BottomSheet>
      <BottomSheet
        isOpen={openSheet === 'converter'}
        title={t('calendar.converter.title')}
        onClose={closeSheet}
      >
        <DateConverter initialBsDate={bsDate} onShow={selectDate} />
      </BottomSheet>
    </Screen>
  );
}
