import { useNavigation } from '@react-navigation/native';
import DiscoverTile from '../../../components/DiscoverTile.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useBookmarks } from '../../../state/bookmarks.js';

export default function SavedTile() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const count = useBookmarks().length;
  return (
    <DiscoverTile
      icon="bookmark-outline"
      title={t('saved.title')}
      subtitle={count > 0 ? t('saved.count', { count }) : t('saved.tileEmpty')}
      onPress={() => navigation.navigate('Saved')}
    />
  );
}
