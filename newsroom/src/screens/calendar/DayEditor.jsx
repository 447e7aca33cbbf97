import { useState } from 'react';
import { Button, Group, Modal, NativeSelect, Paper, Stack, Text, Title } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { formatBsDate, splitDate } from '@sarsarti/rules/dateFormats.js';
import { formatTithi, TITHI_NUMBERS } from '@sarsarti/rules/tithi.js';
import DestructiveButton from '../../components/DestructiveButton.jsx';
import Icon from '../../components/Icon.jsx';
import { useDeleteEvent, useSaveTithi } from '../../state/calendar.js';
import { formatDay } from '../../utils/timestampLabels.js';
import EventForm from './EventForm.jsx';
import { describeEventKind } from './eventLabels.js';

const NEW_EVENT = { nameEn: '', nameNe: '', scope: 'national', isHoliday: false };
const TITHI_OPTIONS = [
  { value: '', label: 'Not published' },
  ...TITHI_NUMBERS.map((number) => ({
    value: String(number),
    label: `${number}. ${formatTithi(number, 'en')}`,
  })),
];

function EventRow({ event, onEdit }) {
  const deleteEvent = useDeleteEvent();
  return (
    <Paper p="sm" pb={4} radius="md">
      <Stack gap={0} style={{ overflowWrap: 'anywhere' }}>
        <Text fw={700}>{event.nameEn}</Text>
        {event.nameNe !== event.nameEn && <Text lang="ne">{event.nameNe}</Text>}
        <Text size="xs" c={event.isHoliday ? 'red' : 'dimmed'}>
          {describeEventKind(event)}
        </Text>
      </Stack>
      <Group gap={0} justify="flex-end">
        <Button variant="subtle" aria-label={`Edit ${event.nameEn}`} onClick={onEdit}>
          Edit
        </Button>
        <DestructiveButton
          question={`Delete ${event.nameEn}?`}
          consequence="It leaves every reader’s calendar."
          isLoading={deleteEvent.isPending}
          onConfirm={() => deleteEvent.mutate(event.id)}
        />
      </Group>
    </Paper>
  );
}

function TithiSelect({ day }) {
  const saveTithi = useSaveTithi();
  return (
    <NativeSelect
      label="Tithi"
      data={TITHI_OPTIONS}
      value={saveTithi.isPending ? saveTithi.variables.number : (day.tithi ?? '')}
      onChange={(event) => saveTithi.mutate({ bsDate: day.bsDate, number: event.target.value })}
    />
  );
}

export default function DayEditor({ day }) {
  const [editedEvent, setEditedEvent] = useState(null);
  const closeForm = () => setEditedEvent(null);
  return (
    <Paper p="md">
      <Stack>
        <div>
          <Title order={2}>{formatBsDate(splitDate(day.bsDate), 'en')}</Title>
          <Text size="sm" c="dimmed">
            {formatDay(day.adDate)}
          </Text>
        </div>
        {day.events.map((event) => (
          <EventRow key={event.id} event={event} onEdit={() => setEditedEvent(event)} />
        ))}
        {day.events.length === 0 && <Text c="secondary">No events on this day.</Text>}
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => setEditedEvent({ ...NEW_EVENT, bsDate: day.bsDate })}
        >
          Add event
        </Button>
        <TithiSelect key={day.bsDate} day={day} />
      </Stack>
      <Modal
        opened={editedEvent !== null}
        title={editedEvent?.id ? 'Edit event' : 'Add event'}
        onClose={closeForm}
      >
        {editedEvent && <EventForm event={editedEvent} onSaved={closeForm} />}
      </Modal>
    </Paper>
  );
}
