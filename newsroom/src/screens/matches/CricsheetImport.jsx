import { Alert, Button, FileInput, List, Paper, Stack } from '@mantine/core';
import { useRef } from 'react';
import { useImport, useImportPreview } from '../../state/imports.js';
import MatchSummary from './MatchSummary.jsx';

export default function CricsheetImport({ onDone }) {
  const resetFileInputRef = useRef(null);
  const preview = useImportPreview('cricsheet');
  const importFile = useImport('cricsheet');
  const match = preview.data?.items[0];
  const problems = preview.error ? [preview.error] : (preview.data?.problems ?? []);

  function previewFile(file) {
    if (file) preview.mutate(file);
    resetFileInputRef.current();
  }

  return (
    <Stack>
      <FileInput
        label="Cricsheet file"
        description="One T20 or one-day match in JSON. The scorecard credits Cricsheet, and importing a match again replaces it."
        placeholder="Choose a .json file"
        accept=".json,application/json"
        value={preview.variables ?? null}
        resetRef={resetFileInputRef}
        onChange={previewFile}
      />
      {problems.length > 0 && (
        <Alert color="red" title="This file cannot be imported">
          <List size="sm">
            {problems.map(({ message }) => (
              <List.Item key={message}>{message}</List.Item>
            ))}
          </List>
        </Alert>
      )}
      {match && (
        <Paper p="md">
          <MatchSummary match={match} />
        </Paper>
      )}
      <Button
        disabled={!match}
        loading={preview.isPending || importFile.isPending}
        onClick={() => importFile.mutate(preview.variables, { onSuccess: onDone })}
      >
        Import match
      </Button>
    </Stack>
  );
}
