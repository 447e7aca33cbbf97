// The line under a pack's card: the time left, or on the last card the way to the completion.
import { View } from 'react-native';
import { getDayEnd } from '@sarsarti/rules/nepalTime.js';
import ActionButton from '../../components/ActionButton.jsx';
import Icon from '../../components/Icon.jsx';
import Typography from '../../components/Typography.jsx';
import { formatDuration } from '../../i18n/relativeTime.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useNowMs } from '../../state/clock.js';
import { createStyleHook } from '../../theme/theme.js';
import { useIsLargeText } from '../../utils/largeText.js';

export default function PackCardFooter({ date, isLast, onFinish }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { t } = useLocale();
  const remainingMs = getDayEnd(date) - useNowMs();

  if (isLast) {
    return (
      <View style={styles.footer}>
        <Icon name="fire" color="flame" />
        <Typography variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.status}>
          {t('pack.complete')}
        </Typography>
        <ActionButton
          label={t('pack.finish')}
          isCompact
          hasHaptics
          onPress={onFinish}
          style={styles.finish}
        />
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <Icon name="clock-outline" size={16} color="muted" />
      <Typography variant="caption" color="muted" maxFontSizeMultiplier={1.4} style={styles.status}>
        {remainingMs > 0
          ? t('pack.timeLeft', { duration: formatDuration(remainingMs) })
          : t('pack.previousPack')}
      </Typography>
      {!isLargeText && (
        <Typography variant="caption" color="muted">
          {t('pack.swipeHint')}
        </Typography>
      )}
      <Icon name="chevron-double-up" size={16} color="muted" />
    </View>
  );
}

const useStyles = createStyleHook(({ gutter, touchSize }) => ({
  footer: {
    minHeight: touchSize,
    marginHorizontal: gutter + 4,
    marginBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  status: { flex: 1 },
  finish: { minWidth: 112 },
}));
