import { View } from 'react-native';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';

const TEXT_COLORS = { wicket: 'onRed', boundary: 'onAccent', other: 'text' };

export default function RecentBalls({ balls }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  return (
    <View accessible style={styles.row}>
      <Typography variant="caption" color="muted" style={styles.title}>
        {t('matches.lastBalls')}
      </Typography>
      <View style={styles.row}>
        {balls.map(({ label, kind }, index) => (
          <View key={index} style={[styles.ball, styles[kind]]}>
            <Typography
              variant="captionStrong"
              color={TEXT_COLORS[kind]}
              maxFontSizeMultiplier={1.2}
            >
              {localizeDigits(label, language)}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1 },
  ball: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  wicket: { backgroundColor: colors.red },
  boundary: { backgroundColor: colors.accent },
  other: { backgroundColor: colors.fill },
}));
