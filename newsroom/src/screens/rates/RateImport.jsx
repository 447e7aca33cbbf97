import { Button, Checkbox, Divider, FileButton, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { RATE_ITEMS } from '@sarsarti/rules/rates/catalog.js';
import { MAX_CHANGE_PERCENT } from '@sarsarti/rules/rates/prices.js';
import { useImport } from '../../state/imports.js';
import ImportPanel from '../shared/ImportPanel.jsx';
import { formatPrices } from './rateLabels.js';

const OUTCOME_LABELS = {
  published: 'New',
  unchanged: 'No change',
  held: 'Held',
  skipped: 'Skipped',
};

const PREVIEW_COLUMNS = [
  { label: 'Date', render: (item) => item.date },
  { label: 'Item', render: (item) => item.label },
  { label: 'Price', render: formatPrices },
  {
    label: 'Result',
    render: (item) => [OUTCOME_LABELS[item.outcome], item.message].filter(Boolean).join(': '),
  },
];

function buildTemplateRows(date) {
  return [
    ['Date', 'Item', 'Unit', 'Buy', 'Sell', 'Price'],
    ...RATE_ITEMS.map(({ label, unit }) => [date, label, unit, '', '', '']),
  ];
}

// It needs no preview, because an unusual price in a source's file is held.
function SourceFileUpload({ onImported }) {
  const upload = useImport('rates');
  return (
    <Group justify="space-between" gap="xs">
      <Text size="sm" c="secondary">
        A JSON file from Nepal Rastra Bank, the gold dealers or Nepal Oil Corporation?
      </Text>
      <FileButton
        key={upload.submittedAt}
        accept=".json"
        onChange={(file) => upload.mutate(file, { onSuccess: onImported })}
      >
        {(props) => (
          <Button {...props} variant="default" loading={upload.isPending}>
            Upload a source file
          </Button>
        )}
      </FileButton>
    </Group>
  );
}

export default function RateImport({ date, onImported }) {
  const [allowAnomalies, setAllowAnomalies] = useState(false);
  return (
    <Stack>
      <Checkbox
        label="Allow unusual prices"
        description={`A change of over ${MAX_CHANGE_PERCENT}%, or a buy above a sell.`}
        checked={allowAnomalies}
        onChange={(event) => setAllowAnomalies(event.currentTarget.checked)}
      />
      <ImportPanel
        name="rates"
        description="One row per item: Buy and Sell for a currency, Price for a metal or fuel. Dates may be BS or AD. Rows without a price are left out."
        templateRows={buildTemplateRows(date)}
        columns={PREVIEW_COLUMNS}
        query={{ date, allowAnomalies }}
        onImported={onImported}
      />
      <Divider />
      <SourceFileUpload onImported={onImported} />
    </Stack>
  );
}
