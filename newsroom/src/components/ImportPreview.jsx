import { Alert, Stack, Table, Text } from '@mantine/core';

const MAX_VISIBLE_ROWS = 200;

const ROW_NUMBER_COLUMN = { label: 'Row', render: (item) => item.row };
const PROBLEM_COLUMNS = [
  { label: 'Column', render: (problem) => problem.column },
  { label: 'Problem', render: (problem) => problem.message },
];

function RowTable({ label, columns, rows }) {
  const allColumns = [ROW_NUMBER_COLUMN, ...columns];
  const data = {
    head: allColumns.map((column) => column.label),
    body: rows.slice(0, MAX_VISIBLE_ROWS).map((row) => allColumns.map(({ render }) => render(row))),
    caption: rows.length > MAX_VISIBLE_ROWS && `The first ${MAX_VISIBLE_ROWS} of ${rows.length}`,
  };
  return (
    <div role="region" aria-label={label} tabIndex={0} style={{ maxHeight: 320, overflow: 'auto' }}>
      <Table data={data} />
    </div>
  );
}

/** The problems of an import by row and column or, when it has none, its items. */
export default function ImportPreview({ result: { items, problems }, columns }) {
  if (problems.length > 0) {
    return (
      <Alert color="red" title="Fix these first. Nothing is imported until every row is right.">
        <RowTable label="Problems" columns={PROBLEM_COLUMNS} rows={problems} />
      </Alert>
    );
  }
  return (
    <Stack gap={4}>
      <Text role="status" fw={700} c="green">
        No problems found
      </Text>
      <RowTable label="Rows to import" columns={columns} rows={items} />
    </Stack>
  );
}
