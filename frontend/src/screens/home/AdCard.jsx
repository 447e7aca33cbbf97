import CardFrame from '../../components/story/CardFrame.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { renderAd } from '../../state/ads.js';
import { createStyleHook } from '../../theme/theme.js';

export default function AdCard({ index }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  return (
    <CardFrame testID="ad-card">
      <Typography variant="captionStrong" color="muted" style={styles.label}>
        {t('home.sponsored')}
      </Typography>
      {renderAd({ index, language })}
    </CardFrame>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  label: { paddingHorizontal: gutter, paddingVertical: 12 },
}));
