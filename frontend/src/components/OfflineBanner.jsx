import { View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import Icon from './Icon.jsx';
import Typography from './Typography.jsx';

export default function OfflineBanner() {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="page" />
      <Typography
        variant="captionStrong"
        maxFontSizeMultiplier={1.3}
        color="page"
        style={styles.text}
      >
        {t('common.offlineBanner')}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  banner: {
    marginHorizontal: gutter,
    marginBottom: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
}));
