import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getNote, getVerdict } from '@sarsarti/rules/compatibility.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Panel from '../../../components/Panel.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook, useAppTheme } from '../../../theme/theme.js';
import { useIosLiveRegion } from '../../../utils/useAnnouncement.js';

const RING_SIZE = 128;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 58, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function ScoreRing({ score }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t, language } = useLocale();
  return (
    <View accessible role="img" aria-label={t('horoscope.score', { score })} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.accentTint} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Typography variant="display" maxFontSizeMultiplier={1.1} style={styles.score}>
        {localizeDigits(score, language)}
      </Typography>
      <Typography variant="small" color="muted" maxFontSizeMultiplier={1.2}>
        {t('horoscope.scoreScale')}
      </Typography>
    </View>
  );
}

export default function CompatibilityResult({ compatibility }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { score } = compatibility;
  const verdict = t(`horoscope.verdicts.${getVerdict(score)}`);
  const note = getNote(compatibility, language);
  useIosLiveRegion([t('horoscope.score', { score }), verdict, note]);
  return (
    <Panel aria-live="polite" style={styles.panel}>
      <ScoreRing score={score} />
      <Typography variant="subtitle" align="center">
        {verdict}
      </Typography>
      <Typography color="secondary" align="center">
        {note}
      </Typography>
      <Typography variant="caption" color="muted" align="center">
        {t('horoscope.basis')}
      </Typography>
    </Panel>
  );
}

const useStyles = createStyleHook(() => ({
  panel: { alignItems: 'center', gap: 8 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  score: { marginBottom: -10 },
}));
