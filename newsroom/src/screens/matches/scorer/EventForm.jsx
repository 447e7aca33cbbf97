import { Alert, Button, Checkbox, Grid, Group, NativeSelect, Stack, Text } from '@mantine/core';
import { useId } from 'react';
import { getCurrentInnings } from '@sarsarti/rules/cricket/matchState.js';
import { useSchemaForm } from '../../../utils/useSchemaForm.js';
import MatchField from '../MatchField.jsx';
import { EVENT_FORMS } from './eventForms.js';

function EventField({ form, field: { name, label, kind, options, suggestions }, isFirst }) {
  const listId = useId();
  const props = { form, name, label, 'data-autofocus': isFirst || undefined };
  if (options) return <MatchField {...props} Input={NativeSelect} data={options} />;
  if (kind === 'checkbox') return <Checkbox label={label} {...form.register(name)} />;
  if (kind !== 'text') return <MatchField {...props} inputMode="numeric" autoComplete="off" />;
  return (
    <>
      <MatchField {...props} list={listId} autoComplete="off" />
      <datalist id={listId}>
        {suggestions.map((suggestion) => (
          <option key={suggestion} value={suggestion} />
        ))}
      </datalist>
    </>
  );
}

/**
 * Enters or corrects one event. `state` is the match just before it. `onSave(event)` and the
 * optional `onRemove()` return null, or the reason why the change is impossible.
 */
export default function EventForm({ state, event, onSave, onRemove }) {
  const { schema, hint, defaultValues, listFields } = EVENT_FORMS[event.type];
  const form = useSchemaForm(schema, { defaultValues: { ...defaultValues, ...event } });
  const { teams, squads } = state.setup;
  const { teamIndex } = getCurrentInnings(state);
  const fields = listFields({
    teams,
    batters: squads[teamIndex],
    bowlers: squads[1 - teamIndex],
    values: form.watch(),
  }).filter(Boolean);
  const showRefusal = (message) => message && form.setError('root', { message });
  const refusal = form.formState.errors.root;

  return (
    <Stack
      component="form"
      noValidate
      onSubmit={form.handleSubmit((values) => showRefusal(onSave(values)))}
    >
      {hint && (
        <Text size="sm" c="secondary">
          {hint}
        </Text>
      )}
      <Grid gap="xs">
        {fields.map((field, index) => (
          <Grid.Col key={field.name} span={field.span ?? 6}>
            <EventField form={form} field={field} isFirst={index === 0} />
          </Grid.Col>
        ))}
      </Grid>
      {refusal && <Alert color="red">{refusal.message}</Alert>}
      <Group grow>
        {onRemove && (
          <Button variant="light" color="red" onClick={() => showRefusal(onRemove())}>
            Remove
          </Button>
        )}
        <Button type="submit">Save</Button>
      </Group>
    </Stack>
  );
}
