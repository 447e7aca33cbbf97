// One row of bars for each kind of activity. Each has its own scale, because reactions outnumber
// the others many times over.
import { Box, Text, Tooltip } from '@mantine/core';
import { formatWeekday, SHORT_WEEKDAY_NAMES } from '@sarsarti/rules/dateFormats.js';
import { getWeekday } from '@sarsarti/rules/nepalTime.js';
import { formatNumber } from '@sarsarti/rules/numbers.js';
import { ACTIVITY_KINDS } from '@sarsarti/rules/schemas/today.js';
import Section from './Section.jsx';
import classes from './today.module.css';

const KIND_LABELS = { reactions: 'Reactions', votes: 'Votes', packCompletions: 'Packs finished' };
const MAX_BAR_HEIGHT = 36;
const TOOLTIP_EVENTS = { hover: true, touch: true };

function ActivityRow({ kind, days }) {
  const counts = days.map((day) => day[kind]);
  const total = counts.reduce((sum, count) => sum + count);
  const maxCount = Math.max(1, ...counts);
  const describeDay = (day) => `${formatWeekday(day.date, 'en')} ${formatNumber(day[kind], 'en')}`;
  return (
    <>
      <div>
        <Text size="lg" fw={700} lh={1.2}>
          {formatNumber(total, 'en')}
        </Text>
        <Text size="xs" c="secondary">
          {KIND_LABELS[kind]}
        </Text>
      </div>
      <div
        role="img"
        aria-label={`${KIND_LABELS[kind]}: ${days.map(describeDay).join(', ')}`}
        className={classes.bars}
      >
        {days.map((day) => (
          <Tooltip key={day.date} label={describeDay(day)} events={TOOLTIP_EVENTS}>
            <Box className={classes.bar} h={(day[kind] / maxCount) * MAX_BAR_HEIGHT} />
          </Tooltip>
        ))}
      </div>
    </>
  );
}

export default function WeekChart({ days }) {
  return (
    <Section title="Readers this week" note="The last seven days">
      <div className={classes.chart}>
        {ACTIVITY_KINDS.map((kind) => (
          <ActivityRow key={kind} kind={kind} days={days} />
        ))}
        <Box aria-hidden className={classes.bars} fz={12} c="dimmed" style={{ gridColumn: 2 }}>
          {days.map(({ date }) => (
            <span key={date}>{SHORT_WEEKDAY_NAMES.en[getWeekday(date)]}</span>
          ))}
        </Box>
      </div>
    </Section>
  );
}
