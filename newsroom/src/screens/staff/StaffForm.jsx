import { Button, Group, Radio, Stack, TextInput } from '@mantine/core';
import { Controller } from 'react-hook-form';
import { newStaffMemberSchema, roleChangeSchema } from '@sarsarti/rules/schemas/staff.js';
import { useAddStaffMember, useChangeRole } from '../../state/staff.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import { ROLE_LABELS } from './roleLabels.js';

function renderRoleField({ field }) {
  return (
    <Radio.Group label="Role" {...field}>
      <Stack gap="sm" mt={6}>
        {Object.entries(ROLE_LABELS).map(([role, labels]) => (
          <Radio key={role} value={role} {...labels} />
        ))}
      </Stack>
    </Radio.Group>
  );
}

/** Changes the role of `member` or, without one, adds someone to the staff. */
export default function StaffForm({ member, onDone }) {
  const addition = useAddStaffMember();
  const roleChange = useChangeRole();
  const mutation = member ? roleChange : addition;
  const form = useSchemaForm(member ? roleChangeSchema : newStaffMemberSchema, {
    defaultValues: { address: '', role: member?.role ?? 'editor' },
  });
  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(
      { ...values, id: member?.id },
      { onSuccess: onDone, onError: form.showServerErrors },
    ),
  );

  return (
    <Stack component="form" noValidate onSubmit={submitForm}>
      {!member && (
        <TextInput
          type="email"
          label="E-mail address"
          description="They sign in here with a code sent to it. No invitation is sent."
          autoComplete="off"
          data-autofocus
          error={form.formState.errors.address?.message}
          {...form.register('address')}
        />
      )}
      <Controller name="role" control={form.control} render={renderRoleField} />
      <Group justify="end" gap="xs">
        <Button variant="default" onClick={onDone}>
          Cancel
        </Button>
        <Button type="submit" loading={mutation.isPending}>
          {member ? 'Save' : 'Add'}
        </Button>
      </Group>
    </Stack>
  );
}
