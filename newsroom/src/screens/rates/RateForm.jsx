// One kind's prices for a date, prefilled with the ones in force.
import { Alert, Button, Group, List, Paper, Stack, Table, Text } from '@mantine/core';
import { findRateItem, KIND_RULES, listRateItems } from '@sarsarti/rules/rates/catalog.js';
import {
  findEntryAnomaly,
  findLastCheckedRate,
  formatPrice,
} from '@sarsarti/rules/rates/prices.js';
import { ratePublicationSchema } from '@sarsarti/rules/schemas/rate.js';
import { askToConfirm } from '../../components/confirmation.jsx';
import { getToday } from '../../state/clock.js';
import { useConfirmRates, usePublishRates } from '../../state/rates.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import { FIELD_LABELS } from './rateLabels.js';
import RateRow from './RateRow.jsx';

const findRate = (desk, code) => desk.items.find((rate) => rate.code === code);

function buildFormValues(kind, desk) {
  const rates = listRateItems(kind).map(({ code }) => {
    const rate = findRate(desk, code);
    const priceEntries = KIND_RULES[kind].priceFields.map((field) => [
      field,
      rate?.[field] ? formatPrice(rate[field], kind, 'en') : '',
    ]);
    return { code, ...Object.fromEntries(priceEntries) };
  });
  return { date: desk.date, rates };
}

function listAnomalyMessages(entries, desk) {
  return entries.flatMap((entry) => {
    const anomaly = findEntryAnomaly(entry, findRate(desk, entry.code));
    return anomaly ? `${findRateItem(entry.code).label}: ${anomaly.message}` : [];
  });
}

function askToConfirmAnomalies(messages, onConfirm) {
  askToConfirm({
    question: 'Are these prices right?',
    consequence: (
      <List>
        {messages.map((message) => (
          <List.Item key={message}>{message}</List.Item>
        ))}
      </List>
    ),
    confirmLabel: 'Publish anyway',
    cancelLabel: 'Go back',
    isDestructive: false,
    onConfirm,
  });
}

function describeLastCheck(rates) {
  if (rates.length === 0) return 'No prices yet. Fill in the ones you have, or import them.';
  const { checkedAt } = findLastCheckedRate(rates);
  return `Last confirmed ${formatTimestamp(checkedAt, getToday())}`;
}

export default function RateForm({ kind, desk }) {
  const confirmation = useConfirmRates();
  const form = useSchemaForm(ratePublicationSchema, {
    values: buildFormValues(kind, desk),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { discardEdits } = useUnsavedFields(form, `rates:${kind}:${desk.date}`);
  const publication = usePublishRates({ onSaved: discardEdits });
  const { errors, dirtyFields } = form.formState;
  const isEdited = Boolean(dirtyFields.rates?.some(Boolean));
  const formError = errors.rates?.root ?? errors.rates;

  const sendRates = (request) => publication.mutate(request, { onError: form.showServerErrors });

  function submitRates(request) {
    const messages = listAnomalyMessages(request.rates, desk);
    if (messages.length === 0) sendRates(request);
    else askToConfirmAnomalies(messages, () => sendRates({ ...request, allowAnomalies: true }));
  }

  return (
    <Stack component="form" gap={0} onSubmit={form.handleSubmit(submitRates)}>
      {desk.hasSourceWarning && desk.heldReadings.length === 0 && (
        <Alert color="flame" mb="md">
          The source of these prices is failing. Readers see a warning until it recovers or an admin
          pauses it.
        </Alert>
      )}
      <Paper px={4}>
        <Table verticalSpacing={6} horizontalSpacing={8}>
          <Table.Thead>
            <Table.Tr>
              <Table.Th>Item</Table.Th>
              {KIND_RULES[kind].priceFields.map((field) => (
                <Table.Th
                  key={field}
                  ta="right"
                  w={{ base: kind === 'forex' ? 104 : 148, sm: 180 }}
                >
                  {FIELD_LABELS[field]} (Rs)
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {listRateItems(kind).map((item, index) => (
              <RateRow
                key={item.code}
                item={item}
                index={index}
                rateInForce={findRate(desk, item.code)}
                form={form}
              />
            ))}
          </Table.Tbody>
        </Table>
      </Paper>
      <Group justify="space-between" gap="xs" py="sm" pos="sticky" bottom={0} bg="var(--page)">
        <Text role="status" size="sm" c={formError?.message ? 'red' : 'dimmed'}>
          {formError?.message ?? describeLastCheck(desk.items)}
        </Text>
        <Group gap="xs" ml="auto">
          {isEdited && (
            <Button variant="subtle" onClick={discardEdits}>
              Discard
            </Button>
          )}
          <Button
            variant="light"
            disabled={isEdited || desk.items.length === 0}
            loading={confirmation.isPending}
            onClick={() => confirmation.mutate({ kind, date: desk.date })}
          >
            No change
          </Button>
          <Button type="submit" loading={publication.isPending}>
            Publish
          </Button>
        </Group>
      </Group>
    </Stack>
  );
}
