import { Alert, Button, FileInput, Stack, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useImport, useImportPreview } from '../../state/imports.js';

function FeedPreview({ file, result: { items, problems }, onImported }) {
  const [sourceName, setSourceName] = useState(items[0].sourceName);
  const feedImport = useImport('feed', { sourceName });
  const newItems = items.filter((item) => !item.isDuplicate);
  return (
    <>
      <TextInput
        label="Source name"
        description="Readers see it under each story."
        value={sourceName}
        error={feedImport.error?.fields?.sourceName}
        onChange={(event) => setSourceName(event.target.value)}
      />
      <Text role="status" fw={700}>
        {newItems.length} new, {items.length - newItems.length} seen before
      </Text>
      <Stack
        role="region"
        aria-label="Items to import"
        tabIndex={0}
        gap="xs"
        mah={280}
        style={{ overflowY: 'auto' }}
      >
        {problems.map(({ row, message }) => (
          <Alert key={row} color="flame" py={6} flex="none">
            Item {row} is skipped. {message}
          </Alert>
        ))}
        {newItems.map(({ row, title, summary }) => (
          <div key={row}>
            <Text fw={500}>{title}</Text>
            <Text size="sm" c="secondary">
              {summary}
            </Text>
          </div>
        ))}
      </Stack>
      <Button
        disabled={newItems.length === 0}
        loading={feedImport.isPending}
        onClick={() => feedImport.mutate(file, { onSuccess: onImported })}
      >
        Add to the wire
      </Button>
    </>
  );
}

export default function FeedImportForm({ onImported }) {
  const preview = useImportPreview('feed');
  return (
    <Stack>
      <FileInput
        label="RSS or Atom file"
        placeholder="Choose a file"
        loading={preview.isPending}
        error={preview.error?.fields?.file ?? preview.error?.message}
        onChange={(file) => (file ? preview.mutate(file) : preview.reset())}
      />
      {preview.data && (
        <FeedPreview file={preview.variables} result={preview.data} onImported={onImported} />
      )}
    </Stack>
  );
}
