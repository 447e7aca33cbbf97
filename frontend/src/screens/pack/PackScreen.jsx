import { useState } from 'react';
import LoadFailure from '../../components/LoadFailure.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import CardSkeleton from '../../components/story/CardSkeleton.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useTodayPack } from '../../state/pack.js';
import { useVisibleStoryIds } from '../../state/stories/storyCache.js';
import Screen from '../shared/Screen.jsx';
import PackReader from './PackReader.jsx';

const NO_PACK = { date: null, storyIds: [] };

/** Follows `todayPack` until midnight, so that a reader can finish the pack that is open. */
function useOpenedPack(todayPack) {
  const [openedPack, setOpenedPack] = useState(todayPack ?? NO_PACK);
  const isReplaceable = openedPack.storyIds.length === 0 || openedPack.date === todayPack?.date;
  if (todayPack && todayPack !== openedPack && isReplaceable) setOpenedPack(todayPack);
  return openedPack;
}

function PackStatus({ pack, error, refetch }) {
  const { t } = useLocale();
  if (!pack) return error ? <LoadFailure error={error} onRetry={refetch} /> : <CardSkeleton />;
  return (
    <StatusMessage
      icon="fire"
      title={t('pack.notReadyTitle')}
      message={t('pack.notReadyMessage')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

export default function PackScreen() {
  const { t } = useLocale();
  const packQuery = useTodayPack();
  const pack = useOpenedPack(packQuery.pack);
  const storyIds = useVisibleStoryIds(pack.storyIds);

  // The key restarts the reader from the saved position when an editor changes the stories.
  if (storyIds.length > 0)
    return <PackReader key={storyIds.join()} date={pack.date} storyIds={storyIds} />;
  return (
    <Screen title={t('pack.title')} isModal>
      <PackStatus {...packQuery} />
    </Screen>
  );
}
