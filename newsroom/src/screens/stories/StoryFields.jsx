import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { HeadlineField, SummaryField } from '../../components/story/CardTextFields.jsx';
import { CATEGORY_OPTIONS } from '../../components/story/categoryOptions.js';
import { LANGUAGE_NAMES } from '../../utils/languageNames.js';
import GalleryField from './GalleryField.jsx';
import { detectStoryLanguage, getFieldProps } from './storyForm.js';

export default function StoryFields({ form, upload }) {
  const values = form.watch();
  const languageOptions = [
    { value: 'auto', label: `Detected: ${LANGUAGE_NAMES[detectStoryLanguage(values)]}` },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
  ];
  return (
    <>
      <HeadlineField autoFocus={!values.title} {...getFieldProps(form, 'title')} />
      <SummaryField text={values.summary} {...getFieldProps(form, 'summary')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect data={CATEGORY_OPTIONS} {...getFieldProps(form, 'category')} />
        <NativeSelect data={languageOptions} {...getFieldProps(form, 'language')} />
        <TextInput {...getFieldProps(form, 'sourceName')} />
        <TextInput inputMode="url" placeholder="Optional" {...getFieldProps(form, 'sourceUrl')} />
      </SimpleGrid>
      <GalleryField
        imageUrls={values.imageUrls}
        upload={upload}
        error={form.formState.errors.imageUrls?.message}
        onChange={(imageUrls) => form.setValue('imageUrls', imageUrls, { shouldValidate: true })}
      />
      <TextInput placeholder="Optional" {...getFieldProps(form, 'photoCredit')} />
      <Textarea
        placeholder="Optional. Readers see it when they open the story."
        autosize
        minRows={3}
        {...getFieldProps(form, 'body')}
      />
    </>
  );
}
