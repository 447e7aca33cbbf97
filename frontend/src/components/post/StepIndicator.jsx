import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Typography from '../Typography.jsx';

const STEPS = ['type', 'form', 'preview', 'publish'];

/** The four steps of making a post. `progress` fills the bar of the current `step`, from 0 to 1. */
export default function StepIndicator({ step, progress = 1, style }) {
  const styles = useStyles();
  const { t } = useLocale();
  const currentIndex = STEPS.indexOf(step);
  const getFilledFraction = (index) => Math.min(1, Math.max(0, currentIndex + progress - index));
  return (
    <View
      accessible
      role="img"
      aria-label={t('community.stepPosition', { number: currentIndex + 1, total: STEPS.length })}
      style={[styles.steps, style]}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${getFilledFraction(index) * 100}%` }]} />
          </View>
          <Typography
            variant="small"
            color={name === step ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {t(`community.steps.${name}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  steps: { flexDirection: 'row', gap: 4 },
  step: { flex: 1, gap: 4 },
  track: { borderRadius: radii.pill, backgroundColor: colors.hairline, overflow: 'hidden' },
  bar: { height: 4, backgroundColor: colors.accent },
}));
