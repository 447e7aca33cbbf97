import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportRequestSchema,
} from '@sarsarti/rules/schemas/report.js';
import ActionButton from '../../components/ActionButton.jsx';
import CheckboxRow from '../../components/form/CheckboxRow.jsx';
import ChoiceField from '../../components/form/ChoiceField.jsx';
import FormField from '../../components/form/FormField.jsx';
import Notice from '../../components/Notice.jsx';
import { translateError } from '../../i18n/errors.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useReportPost } from '../../state/posts.js';

/** The caller owns the form's state, so that closing the sheet does not lose a typed note. */
export function useReportForm(postId) {
  const { language } = useLocale();
  return useForm({
    resolver: zodResolver(reportRequestSchema, getParseOptions(language)),
    defaultValues: { postId, reason: null, note: '', isAboutAuthor: false },
  });
}

export default function ReportForm({ form: { control, handleSubmit }, onSent }) {
  const { t } = useLocale();
  const report = useReportPost();
  const reason = useController({ control, name: 'reason' });
  const note = useController({ control, name: 'note' });
  const isAboutAuthor = useController({ control, name: 'isAboutAuthor' });
  return (
    <>
      <ChoiceField
        label={t('community.reportQuestion')}
        options={REPORT_REASONS}
        labelKeyPrefix="community.reportReasons"
        value={reason.field.value}
        error={reason.fieldState.error?.message}
        onChange={reason.field.onChange}
      />
      <FormField
        label={t('community.reportNote')}
        hint={t('community.reportIsAnonymous')}
        multiline
        maxCharacters={MAX_REPORT_NOTE_LENGTH}
        value={note.field.value}
        error={note.fieldState.error?.message}
        onChangeText={note.field.onChange}
      />
      <CheckboxRow
        label={t('community.reportAuthor')}
        isChecked={isAboutAuthor.field.value}
        onChange={isAboutAuthor.field.onChange}
      />
      {report.error && <Notice tone="error">{translateError(report.error)}</Notice>}
      <ActionButton
        label={t('community.sendReport')}
        isLoading={report.isPending}
        onPress={handleSubmit((values) => report.mutate(values, { onSuccess: onSent }))}
      />
    </>
  );
}
