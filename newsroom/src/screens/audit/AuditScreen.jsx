import { Button } from '@mantine/core';
import { z } from 'zod';
import { auditQuerySchema } from '@sarsarti/rules/schemas/audit.js';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import DeskPage from '../../components/DeskPage.jsx';
import { useUrlParams } from '../../utils/useUrlParams.js';
import AuditEntries from './AuditEntries.jsx';
import AuditFilters from './AuditFilters.jsx';

const EMPTY_FILTER = { actorId: '', action: '', from: '', to: '' };

export default function AuditScreen() {
  const [params, updateParams] = useUrlParams();
  const { data: filter, error } = auditQuerySchema.safeParse(params, getParseOptions('en'));
  const isFiltered = Object.keys(EMPTY_FILTER).some((name) => params[name]);
  return (
    <DeskPage
      title="Audit log"
      description="Every staff action, newest first, in Nepal time."
      actions={
        isFiltered && (
          <Button variant="light" onClick={() => updateParams(EMPTY_FILTER)}>
            Clear filters
          </Button>
        )
      }
    >
      <AuditFilters
        filter={params}
        errors={error ? z.flattenError(error).fieldErrors : {}}
        onChange={updateParams}
      />
      {filter && <AuditEntries filter={filter} />}
    </DeskPage>
  );
}
