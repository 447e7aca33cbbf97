// The menu of a community post on Story detail. Its views share one sheet, because iOS cannot
// present a modal while another is closing.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import BottomSheet from '../../components/BottomSheet.jsx';
import { Confirmation } from '../../components/ConfirmSheet.jsx';
import Icon from '../../components/Icon.jsx';
import IconAction from '../../components/IconAction.jsx';
import MenuRow from '../../components/MenuRow.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { blockAccount } from '../../state/blocks.js';
import { useIsReported } from '../../state/posts.js';
import { requireMember, useMember } from '../../state/session.js';
import { showToast } from '../../state/toasts.js';
import ReportForm, { useReportForm } from './ReportForm.jsx';

function MenuOptions({ isReported, onSelect }) {
  const { t } = useLocale();
  return (
    <>
      <MenuRow
        icon="flag-outline"
        label={isReported ? t('community.reported') : t('community.report')}
        description={t('community.reportIsAnonymous')}
        trailing={isReported ? <Icon name="check" /> : undefined}
        disabled={isReported}
        onPress={() => onSelect('report')}
      />
      <MenuRow
        icon="account-cancel-outline"
        label={t('community.blockAuthor')}
        description={t('community.blockDescription')}
        isDestructive
        onPress={() => onSelect('block')}
      />
    </>
  );
}

function BlockConfirmation({ story, name, onCancel }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function blockAuthor() {
    navigation.goBack();
    blockAccount({ id: story.authorId, displayName: story.authorName });
    showToast(t('community.blocked', { name }));
  }

  return (
    <Confirmation
      message={t('community.blockMessage')}
      confirmLabel={t('community.block')}
      onConfirm={blockAuthor}
      onCancel={onCancel}
    />
  );
}

function ReaderMenu({ story }) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const isReported = useIsReported(story.postId);
  const reportForm = useReportForm(story.postId);
  const [view, setView] = useState(null);
  const name = story.authorName || t('home.unnamedMember');
  const closeSheet = () => setView(null);

  function confirmReport() {
    closeSheet();
    showToast(t('community.reportSent'));
  }

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={t('community.menuTitles.options')}
        onPress={() => setView('options')}
      />
      {/* The sheet is hidden while Sign-in is open, which it would otherwise cover. */}
      <BottomSheet
        isOpen={view !== null && isFocused}
        title={view && t(`community.menuTitles.${view}`, { name })}
        onClose={closeSheet}
      >
        {view === 'options' && (
          <MenuOptions
            isReported={isReported}
            onSelect={(nextView) => requireMember(() => setView(nextView))}
          />
        )}
        {view === 'report' && <ReportForm form={reportForm} onSent={confirmReport} />}
        {view === 'block' && <BlockConfirmation story={story} name={name} onCancel={closeSheet} />}
      </BottomSheet>
    </>
  );
}

/** An author, who cannot report or block themselves, gets a link to My posts instead. */
export default function PostMenu({ story }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (useMember()?.id !== story.authorId) return <ReaderMenu key={story.id} story={story} />;
  return (
    <IconAction
      icon="text-box-multiple-outline"
      label={t('community.myPosts')}
      onPress={() => navigation.navigate('MyPosts', undefined, { pop: true })}
    />
  );
}
