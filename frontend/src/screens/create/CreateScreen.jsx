// The Create tab: the first step of making a post.
import { useNavigation } from '@react-navigation/native';
import { POST_TYPES } from '@sarsarti/rules/schemas/story.js';
import MenuRow from '../../components/MenuRow.jsx';
import PostTypeCard from '../../components/post/PostTypeCard.jsx';
import StepIndicator from '../../components/post/StepIndicator.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { hasContent, openDraft, useDraftStore } from '../../state/postDrafts.js';
import { useIsSuspended } from '../../state/session.js';
import MemberGate from '../shared/MemberGate.jsx';
import Screen from '../shared/Screen.jsx';

function TypeOption({ type }) {
  const navigation = useNavigation();
  const hasDraft = useDraftStore(({ drafts }) => hasContent(drafts[type]));
  const openForm = () => navigation.navigate('PostForm', { draftKey: openDraft({ type }) });
  return <PostTypeCard type={type} hasDraft={hasDraft} onPress={openForm} />;
}

export default function CreateScreen({ navigation }) {
  const { t } = useLocale();
  const isSuspended = useIsSuspended();
  return (
    <Screen title={t('community.createTitle')} isScrollable>
      <MemberGate message={t('community.invitation')}>
        {isSuspended ? (
          <StatusMessage
            icon="account-lock-outline"
            title={t('community.suspendedTitle')}
            message={t('common.errors.account_suspended')}
          />
        ) : (
          <>
            <StepIndicator step="type" />
            {POST_TYPES.map((type) => (
              <TypeOption key={type} type={type} />
            ))}
          </>
        )}
        <MenuRow
          icon="text-box-multiple-outline"
          label={t('community.myPosts')}
          onPress={() => navigation.navigate('MyPosts')}
        />
      </MemberGate>
    </Screen>
  );
}
