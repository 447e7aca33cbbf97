import { TextInput } from '@mantine/core';
import { get } from 'react-hook-form';

/** A Mantine input, large enough for a thumb, bound to the field `name` of `form`. */
export default function MatchField({ form, name, Input = TextInput, ...props }) {
  const error = get(form.formState.errors, name);
  // A list typed into one field reports its errors by item.
  const firstError = Array.isArray(error) ? error.find(Boolean) : error;
  return <Input error={firstError?.message} {...form.register(name)} {...props} />;
}
