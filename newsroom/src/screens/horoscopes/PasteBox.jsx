import { useState } from 'react';
import { Alert, Stack, Textarea } from '@mantine/core';
import { parseReadings } from '@sarsarti/rules/horoscopeParsing.js';
import { SIGN_DETAILS, SIGNS } from '@sarsarti/rules/signs.js';

function PasteSummary({ result: { readings, problems } }) {
  const missingNames = SIGNS.filter(
    (sign) => !readings.some((reading) => reading.sign === sign),
  ).map((sign) => SIGN_DETAILS[sign].en);
  const isPartial = readings.length > 0 && missingNames.length > 0;
  const warnings = isPartial
    ? [...problems, `Not in the pasted text: ${missingNames.join(', ')}.`]
    : problems;
  return (
    <Alert role="status" py="xs" color={warnings.length > 0 ? 'flame' : 'green'}>
      {warnings.join(' ') || 'Found all 12 signs. Check them below, then publish.'}
    </Alert>
  );
}

/** Calls `onChange` with the readings in the text each time it changes. */
export default function PasteBox({ onChange }) {
  const [result, setResult] = useState(null);

  function parseText(text) {
    const newResult = text.trim() ? parseReadings(text) : null;
    onChange(newResult?.readings ?? []);
    setResult(newResult);
  }

  return (
    <Stack gap="xs">
      <Textarea
        label="Paste all 12"
        description="Paragraphs that start with the sign, or spreadsheet cells, in Nepali, English or both."
        placeholder={'मेष: रोकिएको काम अघि बढ्नेछ।\nवृष: खर्चमा ध्यान दिनुहोला।'}
        rows={4}
        autoFocus
        onChange={(event) => parseText(event.target.value)}
      />
      {result && <PasteSummary result={result} />}
    </Stack>
  );
}
