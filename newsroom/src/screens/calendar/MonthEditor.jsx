import { Alert, Button, Grid, Group, NativeSelect, Stack } from '@mantine/core';
import { addBsMonths, convertBsToAd, isYearConfirmed } from '@sarsarti/rules/bikramSambat.js';
import { buildMonthDays } from '@sarsarti/rules/calendar.js';
import { BS_MONTH_NAMES } from '@sarsarti/rules/dateFormats.js';
import QueryContent from '../../components/QueryContent.jsx';
import Stepper from '../../components/Stepper.jsx';
import { useCalendarYear } from '../../state/calendar.js';
import { getToday } from '../../state/clock.js';
import DayEditor from './DayEditor.jsx';
import MonthGrid from './MonthGrid.jsx';
import YearSelect from './YearSelect.jsx';

const MONTH_OPTIONS = BS_MONTH_NAMES.en.map((label, index) => ({
  label,
  value: String(index + 1),
}));

export default function MonthEditor({ index, bsDate, onDateChange, onConfirmYear }) {
  const yearQuery = useCalendarYear(bsDate.year);
  const selectMonth = (changes) =>
    onDateChange(convertBsToAd({ ...bsDate, ...changes, day: 1 }, index.corrections));

  function renderMonth(calendarYear) {
    const days = buildMonthDays(bsDate, { ...index, ...calendarYear });
    const selectedDay = days[bsDate.day - 1];
    return (
      <Grid>
        <Grid.Col span={{ base: 12, md: 8 }}>
          <MonthGrid days={days} selectedDate={selectedDay.adDate} onSelect={onDateChange} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }}>
          <DayEditor day={selectedDay} />
        </Grid.Col>
      </Grid>
    );
  }

  return (
    <Stack>
      <Group gap={6}>
        <Stepper
          unit="month"
          previous={addBsMonths(bsDate, -1)}
          next={addBsMonths(bsDate, 1)}
          onChange={selectMonth}
        >
          <NativeSelect
            aria-label="Month"
            data={MONTH_OPTIONS}
            value={bsDate.month}
            onChange={(event) => selectMonth({ month: Number(event.target.value) })}
          />
          <YearSelect value={bsDate.year} onChange={(year) => selectMonth({ year })} />
        </Stepper>
        <Button variant="subtle" px="xs" onClick={() => onDateChange(getToday())}>
          Today
        </Button>
      </Group>
      {!isYearConfirmed(bsDate.year, index.corrections) && (
        <Alert color="flame" py="xs">
          <Group justify="space-between">
            Readers see {bsDate.year} as provisional until its month lengths are confirmed.
            <Button variant="default" onClick={onConfirmYear}>
              Review month lengths
            </Button>
          </Group>
        </Alert>
      )}
      <QueryContent query={yearQuery}>{renderMonth}</QueryContent>
    </Stack>
  );
}
