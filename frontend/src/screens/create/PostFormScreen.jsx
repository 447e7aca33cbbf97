// The second step of making a post. Every change is saved to the draft.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { createDatedPostSchema } from '@sarsarti/rules/schemas/post.js';
import ActionButton from '../../components/ActionButton.jsx';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import IconAction from '../../components/IconAction.jsx';
import StepIndicator from '../../components/post/StepIndicator.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useToday } from '../../state/clock.js';
import { discardDraft, hasContent, updateDraft, useDraft } from '../../state/postDrafts.js';
import Screen from '../shared/Screen.jsx';
import MissingDraft from './MissingDraft.jsx';
import PostFields from './PostFields.jsx';

function DiscardAction({ onDiscard }) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconAction
        icon="trash-can-outline"
        label={t('community.discardDraft')}
        color="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('community.discardDraft')}
        message={t('community.discardMessage')}
        confirmLabel={t('community.discard')}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function useDraftForm(draftKey, draft) {
  const { language } = useLocale();
  const form = useForm({
    resolver: zodResolver(createDatedPostSchema(useToday()), getParseOptions(language)),
    defaultValues: draft,
  });
  const { subscribe } = form;
  useEffect(() => {
    const saveValues = ({ values: { fields, category } }) =>
      updateDraft(draftKey, { fields: { ...fields }, category });
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [subscribe, draftKey]);
  return form;
}

function PostForm({ draftKey, draft, onDiscard }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const form = useDraftForm(draftKey, draft);
  const footer = (
    <>
      {Object.keys(form.formState.errors).length > 0 && (
        <Typography variant="caption" color="red" align="center">
          {t('community.checkFields')}
        </Typography>
      )}
      <ActionButton
        label={t('community.preview')}
        onPress={form.handleSubmit(() => navigation.navigate('PostPreview', { draftKey }))}
      />
    </>
  );

  return (
    <Screen
      title={t(`community.types.${draft.type}`)}
      actions={hasContent(draft) && <DiscardAction onDiscard={onDiscard} />}
      isScrollable
      footer={footer}
    >
      <StepIndicator step="form" />
      <FormProvider {...form}>
        <PostFields draftKey={draftKey} type={draft.type} />
      </FormProvider>
      <Typography variant="caption" color="muted">
        {t('community.draftHint')}
      </Typography>
    </Screen>
  );
}

export default function PostFormScreen({ navigation, route }) {
  const { draftKey } = route.params;
  const draft = useDraft(draftKey);
  if (!draft) return <MissingDraft />;

  function handleDiscard() {
    navigation.goBack();
    discardDraft(draftKey);
  }

  return <PostForm draftKey={draftKey} draft={draft} onDiscard={handleDiscard} />;
}
