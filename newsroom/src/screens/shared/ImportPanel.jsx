import { useRef, useState } from 'react';
import { Alert, Button, FileButton, Group, Stack, Text, Textarea } from '@mantine/core';
import { useDebouncedCallback, useDidUpdate } from '@mantine/hooks';
import { mdiDownloadOutline, mdiFileUploadOutline } from '@mdi/js';
import Icon from '../../components/Icon.jsx';
import ImportPreview from '../../components/ImportPreview.jsx';
import { useImport, useImportPreview } from '../../state/imports.js';
import { formatCount } from '../../utils/countLabels.js';

const PREVIEW_DELAY_MS = 300;

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
function createTemplateUrl(rows) {
  const quoteCell = (cell) => `"${String(cell).replaceAll('"', '""')}"`;
  const csv = rows.map((cells) => cells.map(quoteCell).join(',')).join('\r\n');
  return `data:text/csv;charset=utf-8,${encodeURIComponent(`\ufeff${csv}\r\n`)}`;
}

/**
 * Previews and imports a CSV file or pasted cells through `POST /desk/imports/NAME`.
 * `templateRows` are the template's header and example rows, `columns` is the preview's
 * `[{ label, render(item) }]`, and `query` adds query parameters.
 */
export default function ImportPanel({
  name,
  description,
  templateRows,
  columns,
  query,
  onImported,
}) {
  const [pastedText, setPastedText] = useState('');
  const resetFileInputRef = useRef(null);
  const preview = useImportPreview(name, query);
  const importFile = useImport(name, query);
  const previewText = useDebouncedCallback((text) => {
    if (text.trim()) preview.mutate(new Blob([text]));
  }, PREVIEW_DELAY_MS);

  // A preview holds only for the query that it was made with.
  useDidUpdate(() => {
    if (preview.variables) preview.mutate(preview.variables);
  }, [JSON.stringify(query)]);

  function changeText(text) {
    setPastedText(text);
    preview.reset();
    previewText(text);
  }

  function chooseFile(file) {
    changeText('');
    preview.mutate(file);
    // Lets the editor choose the same file again after fixing it.
    resetFileInputRef.current();
  }

  function finishImport(result) {
    changeText('');
    onImported?.(result);
  }

  const validRowCount = preview.data?.problems.length === 0 ? preview.data.items.length : 0;
  return (
    <Stack>
      {description && (
        <Text c="secondary" size="sm">
          {description}
        </Text>
      )}
      <Group gap="xs">
        <FileButton accept=".csv,.tsv,.txt" resetRef={resetFileInputRef} onChange={chooseFile}>
          {(props) => (
            <Button {...props} variant="light" leftSection={<Icon path={mdiFileUploadOutline} />}>
              Choose a CSV file
            </Button>
          )}
        </FileButton>
        <Button
          component="a"
          href={createTemplateUrl(templateRows)}
          download={`${name}-template.csv`}
          variant="subtle"
          leftSection={<Icon path={mdiDownloadOutline} />}
        >
          Download template
        </Button>
        <Text c="dimmed" size="sm">
          {preview.variables?.name}
        </Text>
      </Group>
      <Textarea
        label="Or paste cells"
        description="Copy them from the spreadsheet with their header row."
        placeholder={templateRows
          .slice(0, 3)
          .map((cells) => cells.join('\t'))
          .join('\n')}
        rows={4}
        styles={{ input: { tabSize: 32 } }}
        wrap="off"
        value={pastedText}
        onChange={(event) => changeText(event.target.value)}
      />
      {preview.error && <Alert color="red">{preview.error.message}</Alert>}
      {preview.data && <ImportPreview result={preview.data} columns={columns} />}
      <Group justify="flex-end">
        <Button
          disabled={validRowCount === 0}
          loading={preview.isPending || importFile.isPending}
          onClick={() => importFile.mutate(preview.variables, { onSuccess: finishImport })}
        >
          {validRowCount > 0 ? `Import ${formatCount(validRowCount, 'row')}` : 'Import'}
        </Button>
      </Group>
    </Stack>
  );
}
