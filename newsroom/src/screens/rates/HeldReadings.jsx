import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { useDecideHeldReading } from '../../state/rates.js';
import { formatPrices } from './rateLabels.js';

function HeldReading({ reading }) {
  const { mutate, isPending } = useDecideHeldReading();
  const title = `${reading.label}, ${formatAdDate(reading.date, 'en')}`;
  const sendDecision = (decision) => mutate({ id: reading.id, decision });
  return (
    <Group role="group" aria-label={title} justify="space-between" gap="xs">
      <div>
        <Text fw={700}>{title}</Text>
        <Text>{formatPrices(reading)}</Text>
        <Text size="sm">{reading.message}</Text>
      </div>
      <Group gap="xs">
        {reading.canAccept && (
          <Button disabled={isPending} onClick={() => sendDecision('accept')}>
            Accept
          </Button>
        )}
        <Button variant="default" disabled={isPending} onClick={() => sendDecision('dismiss')}>
          Dismiss
        </Button>
      </Group>
    </Group>
  );
}

export default function HeldReadings({ readings }) {
  return (
    <Alert color="flame" title="Held for you to check">
      <Stack gap="sm">
        <Text size="sm" c="secondary">
          Until you decide, readers see the last good price with a warning. Publishing or confirming
          below dismisses these.
        </Text>
        {readings.map((reading) => (
          <HeldReading key={reading.id} reading={reading} />
        ))}
      </Stack>
    </Alert>
  );
}
