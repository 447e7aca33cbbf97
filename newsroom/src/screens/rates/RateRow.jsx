import { Table, Text, TextInput } from '@mantine/core';
import { useWatch } from 'react-hook-form';
import { KIND_RULES } from '@sarsarti/rules/rates/catalog.js';
import { computeChange, findEntryAnomaly, formatPrice } from '@sarsarti/rules/rates/prices.js';
import { createRateEntrySchema } from '@sarsarti/rules/schemas/rate.js';
import { FIELD_LABELS } from './rateLabels.js';

const entrySchema = createRateEntrySchema();

/** Says how the prices being typed differ from the ones in force. */
function EditNote({ values, rateInForce }) {
  const { data: entry } = entrySchema.safeParse(values);
  if (!entry) return null;
  const anomaly = findEntryAnomaly(entry, rateInForce);
  if (anomaly) {
    return (
      <Text size="xs" c="flame">
        {anomaly.message}
      </Text>
    );
  }
  const change = Number(computeChange(entry, rateInForce));
  if (change === 0) return null;
  return (
    <Text size="xs" c="accent">
      {change > 0 ? 'Up' : 'Down'} {formatPrice(Math.abs(change), rateInForce.kind, 'en')}
    </Text>
  );
}

export default function RateRow({ item, index, rateInForce, form }) {
  const values = useWatch({ control: form.control, name: `rates.${index}` });
  const errors = form.formState.errors.rates?.[index];
  const unit = item.kind === 'forex' ? `${item.unit} ${item.code}` : item.unit;
  return (
    <Table.Tr>
      <Table.Th scope="row" fw={500}>
        {item.label}{' '}
        <Text span size="xs" c="dimmed" display="inline-block">
          per {unit}
        </Text>
        <EditNote values={values} rateInForce={rateInForce} />
      </Table.Th>
      {KIND_RULES[item.kind].priceFields.map((field) => (
        <Table.Td key={field} valign="top">
          <TextInput
            {...form.register(`rates.${index}.${field}`)}
            aria-label={`${item.label} ${FIELD_LABELS[field].toLowerCase()}`}
            placeholder={item.isOptional ? 'Not published' : undefined}
            inputMode="decimal"
            autoComplete="off"
            error={errors?.[field]?.message}
            // The margin keeps a focused field clear of the sticky buttons.
            styles={{ input: { textAlign: 'right', scrollMarginBottom: 96 } }}
          />
        </Table.Td>
      ))}
    </Table.Tr>
  );
}
