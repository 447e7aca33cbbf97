// The fields of each post type, bound to the enclosing FormProvider.
import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { OCCASIONS, POST_TEXT_LIMITS } from '@sarsarti/rules/schemas/post.js';
import { STORY_CATEGORIES } from '@sarsarti/rules/schemas/story.js';
import ChoiceField from '../../components/form/ChoiceField.jsx';
import FormField from '../../components/form/FormField.jsx';
import PastDateField from '../../components/post/PastDateField.jsx';
import PhotoField from '../../components/post/PhotoField.jsx';
import { translateError } from '../../i18n/errors.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useBsCorrections } from '../../state/calendar.js';
import { useToday } from '../../state/clock.js';
import { pickDraftPhoto } from '../../state/postDrafts.js';

function useField(name, { path = `fields.${name}`, labelName = name } = {}) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ name: path, defaultValue: '' });
  const label = t(`community.fields.${labelName}`);
  return [{ label, value: field.value, error: fieldState.error?.message }, field];
}

function TextControl({ name, labelName, ...inputProps }) {
  const { t } = useLocale();
  const [fieldProps, { ref, onChange, onBlur }] = useField(name, { labelName });
  const { min, max } = POST_TEXT_LIMITS[name] ?? {};
  return (
    <FormField
      ref={ref}
      hint={min && t('community.minLengthHint', { min })}
      maxCharacters={max}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
      {...inputProps}
    />
  );
}

function ChoiceControl({ name, path, ...choiceProps }) {
  const [fieldProps, { onChange }] = useField(name, { path });
  return <ChoiceField onChange={onChange} {...fieldProps} {...choiceProps} />;
}

function DateControl({ name }) {
  const [fieldProps, { onChange }] = useField(name);
  const today = useToday();
  const bsCorrections = useBsCorrections();
  return (
    <PastDateField
      today={today}
      bsCorrections={bsCorrections}
      onChange={onChange}
      {...fieldProps}
    />
  );
}

function PhotoControl({ draftKey }) {
  const [{ value, error }, { onChange }] = useField('photo', { path: 'imageUrl' });
  const picker = useMutation({
    mutationFn: () => pickDraftPhoto(draftKey),
    onSuccess: (uri) => uri && onChange(uri),
  });
  return (
    <PhotoField
      uri={getRenditionUrl(value, 'small')}
      error={picker.error ? translateError(picker.error) : error}
      isLoading={picker.isPending}
      onPress={picker.mutate}
    />
  );
}

const CONTROLS_BY_TYPE = {
  condolence: (
    <>
      <TextControl name="name" labelName="deceasedName" autoCapitalize="words" />
      <TextControl name="age" inputMode="numeric" />
      <DateControl name="dateOfPassing" />
      <TextControl name="place" autoCapitalize="words" />
      <TextControl name="message" multiline />
    </>
  ),
  congratulations: (
    <>
      <TextControl name="name" labelName="honoreeName" autoCapitalize="words" />
      <ChoiceControl name="occasion" options={OCCASIONS} labelKeyPrefix="community.occasions" />
      <TextControl name="message" multiline />
    </>
  ),
  brief_news: (
    <>
      <TextControl name="title" />
      <TextControl name="summary" multiline />
      <ChoiceControl
        name="category"
        path="category"
        options={STORY_CATEGORIES}
        labelKeyPrefix="common.categories"
      />
    </>
  ),
};

export default function PostFields({ draftKey, type }) {
  return (
    <>
      <PhotoControl draftKey={draftKey} />
      {CONTROLS_BY_TYPE[type]}
    </>
  );
}
