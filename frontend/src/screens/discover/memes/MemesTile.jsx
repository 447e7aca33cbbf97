import { useNavigation } from '@react-navigation/native';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import DiscoverTile from '../../../components/DiscoverTile.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useToday } from '../../../state/clock.js';
import { useMemes } from '../../../state/memes.js';

function useSubtitle() {
  const { t } = useLocale();
  const today = useToday();
  const { data: memes = [], hasNextPage } = useMemes();
  const count = memes.filter((meme) => toNepalDate(meme.publishedAt) === today).length;
  if (count === 0) return t('memes.tagline');
  const isLowerBound = hasNextPage && count === memes.length;
  return isLowerBound ? t('memes.manyNewToday', { count }) : t('memes.newToday', { count });
}

export default function MemesTile() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const subtitle = useSubtitle();
  return (
    <DiscoverTile
      icon="sticker-emoji"
      title={t('memes.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Memes')}
    />
  );
}
