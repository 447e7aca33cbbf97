import { NativeSelect, SimpleGrid } from '@mantine/core';
import DateField from '../../components/DateField.jsx';
import { useAuditFilterOptions } from '../../state/audit.js';
import { formatAction, formatActor } from './auditLabels.js';

export default function AuditFilters({ filter, errors, onChange }) {
  const { actors = [], actions = [] } = useAuditFilterOptions().data ?? {};
  const actorOptions = actors.map((actor) => ({ value: actor.id, label: formatActor(actor) }));
  const actionOptions = actions
    .map((action) => ({ value: action, label: formatAction(action) }))
    .sort((first, second) => first.label.localeCompare(second.label));

  const renderSelect = (name, label, data) => (
    <NativeSelect
      label={label}
      data={data}
      value={filter[name] ?? ''}
      error={errors[name]?.[0]}
      onChange={(event) => onChange({ [name]: event.currentTarget.value })}
    />
  );
  const renderDateField = (name, label) => (
    <DateField
      isOptional
      label={label}
      value={filter[name] ?? ''}
      error={errors[name]?.[0]}
      onChange={(date) => onChange({ [name]: date })}
    />
  );

  return (
    <SimpleGrid role="search" cols={{ base: 2, md: 4 }} spacing="xs">
      {renderSelect('actorId', 'Who', [{ value: '', label: 'Anyone' }, ...actorOptions])}
      {renderSelect('action', 'Action', [{ value: '', label: 'Any action' }, ...actionOptions])}
      {renderDateField('from', 'First day')}
      {renderDateField('to', 'Last day')}
    </SimpleGrid>
  );
}
