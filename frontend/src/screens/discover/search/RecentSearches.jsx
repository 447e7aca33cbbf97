import { ScrollView, View } from 'react-native';
import { MIN_SEARCH_LENGTH } from '@sarsarti/rules/schemas/search.js';
import ActionButton from '../../../components/ActionButton.jsx';
import Icon from '../../../components/Icon.jsx';
import IconAction from '../../../components/IconAction.jsx';
import StatusMessage from '../../../components/StatusMessage.jsx';
import Touchable from '../../../components/Touchable.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import {
  clearRecentSearches,
  removeRecentSearch,
  useRecentSearches,
} from '../../../state/search.js';
import { createStyleHook } from '../../../theme/theme.js';

function RecentSearchRow({ text, onSelect }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={text}
        pressedScale={0.98}
        onPress={() => onSelect(text)}
        style={styles.search}
      >
        <Icon name="history" color="muted" />
        <Typography numberOfLines={1} style={styles.fill}>
          {text}
        </Typography>
      </Touchable>
      <IconAction
        icon="close"
        color="muted"
        label={t('search.removeRecent', { text })}
        onPress={() => removeRecentSearch(text)}
        style={styles.remove}
      />
    </View>
  );
}

/** The reader's recent searches, or a hint on what to type when there are none. */
export default function RecentSearches({ onSelect }) {
  const styles = useStyles();
  const { t } = useLocale();
  const texts = useRecentSearches();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {texts.length === 0 ? (
        <StatusMessage
          icon="magnify"
          title={t('search.hintTitle')}
          message={t('search.hintMessage', { minLength: MIN_SEARCH_LENGTH })}
        />
      ) : (
        <View style={styles.row}>
          <Typography role="heading" variant="bodyStrong" style={styles.fill}>
            {t('search.recent')}
          </Typography>
          <ActionButton
            variant="text"
            label={t('search.clearRecent')}
            onPress={clearRecentSearches}
          />
        </View>
      )}
      {texts.map((text) => (
        <RecentSearchRow key={text} text={text} onSelect={onSelect} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  content: { flexGrow: 1 },
  row: { paddingLeft: gutter, flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12 },
  remove: { marginRight: 6 },
  fill: { flex: 1 },
}));
