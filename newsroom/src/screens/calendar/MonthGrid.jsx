import { Flex, Paper, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import { splitIntoWeeks } from '@sarsarti/rules/calendar.js';
import {
  formatAdDay,
  formatBsDate,
  SHORT_WEEKDAY_NAMES,
  splitDate,
} from '@sarsarti/rules/dateFormats.js';

function DayButton({ day, isSelected, onClick }) {
  const bsDate = splitDate(day.bsDate);
  const eventNames = day.events.map((event) => event.nameEn);
  return (
    <UnstyledButton
      aria-label={[formatBsDate(bsDate, 'en'), ...eventNames].join(', ')}
      aria-pressed={isSelected}
      bdrs="md"
      onClick={onClick}
    >
      <Paper
        h="100%"
        mih={{ base: 52, sm: 88 }}
        px={{ base: 0, sm: 8 }}
        py={4}
        radius="md"
        bg={isSelected ? 'var(--accentTint)' : 'var(--card)'}
        style={isSelected ? { borderColor: 'var(--accent)' } : undefined}
      >
        <Flex direction={{ base: 'column', sm: 'row' }} align="center" justify="space-between">
          <Text size="lg" lh={1.4} fw={700} c={day.isHoliday ? 'red' : undefined}>
            {bsDate.day}
          </Text>
          <Text size="xs" c="secondary">
            {formatAdDay(day.adDate)}
          </Text>
        </Flex>
        <Text size="xs" lh={1.25} lineClamp={3} visibleFrom="sm">
          {eventNames.join(', ')}
        </Text>
        {eventNames.length > 0 && (
          <Text lh={0.6} ta="center" c="accent" hiddenFrom="sm">
            •
          </Text>
        )}
      </Paper>
    </UnstyledButton>
  );
}

export default function MonthGrid({ days, selectedDate, onSelect }) {
  function renderDay(day, index) {
    if (!day) return <div key={index} />;
    return (
      <DayButton
        key={index}
        day={day}
        isSelected={day.adDate === selectedDate}
        onClick={() => onSelect(day.adDate)}
      />
    );
  }

  return (
    <SimpleGrid cols={7} spacing={{ base: 2, sm: 4 }}>
      {SHORT_WEEKDAY_NAMES.en.map((name) => (
        <Text key={name} size="xs" c="dimmed" ta="center">
          {name}
        </Text>
      ))}
      {splitIntoWeeks(days).flat().map(renderDay)}
    </SimpleGrid>
  );
}
