// Previous and next buttons for screen readers and switch access, which cannot swipe the pager.
// They occupy the empty gutter beside the card.
import { Pressable, View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';

export default function PagerControls({ index, pageCount, onSelect }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={styles.controls}>
      <Pressable
        role="button"
        aria-label={t('common.previousCard')}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
        style={styles.button}
      />
      <Pressable
        role="button"
        aria-label={t('common.nextCard')}
        disabled={index >= pageCount - 1}
        onPress={() => onSelect(index + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  controls: { position: 'absolute', top: 0, bottom: 0, right: 0, width: 2 },
  button: { flex: 1 },
}));
