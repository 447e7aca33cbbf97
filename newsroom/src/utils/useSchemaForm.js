import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';

/** A form validated by the API's own schema. `showServerErrors(error)` marks the rejected fields. */
export function useSchemaForm(schema, options) {
  const form = useForm({ resolver: zodResolver(schema, getParseOptions('en')), ...options });
  function showServerErrors(error) {
    for (const [name, message] of Object.entries(error.fields ?? {}))
      form.setError(name, { message });
  }
  return { ...form, showServerErrors };
}
