import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { MAX_DISPLAY_NAME_LENGTH, nameFormSchema } from '@sarsarti/rules/schemas/account.js';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { useLocale } from '../../i18n/useLocale.js';
import FormField from '../form/FormField.jsx';

export function useNameForm(displayName) {
  const { language } = useLocale();
  return useForm({
    defaultValues: { displayName },
    resolver: zodResolver(nameFormSchema, getParseOptions(language)),
  });
}

/** The display name input. `control` comes from useNameForm. */
export default function NameField({ control, ...inputProps }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'displayName' });
  return (
    <FormField
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      value={field.value}
      error={fieldState.error?.message}
      maxCharacters={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={field.onChange}
      {...inputProps}
    />
  );
}
