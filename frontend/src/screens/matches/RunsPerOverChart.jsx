import { View } from 'react-native';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Panel from '../../components/Panel.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import RedDotLabel from './RedDotLabel.jsx';

const PLOT_HEIGHT = 72;
const SCALE_STEP_RUNS = 6;
const MAX_WIDELY_SPACED_BARS = 25;

function AxisLabel({ value }) {
  const { language } = useLocale();
  return (
    <Typography variant="small" color="muted" maxFontSizeMultiplier={1.2}>
      {localizeDigits(value, language)}
    </Typography>
  );
}

function OverBar({ over, maxRuns }) {
  const styles = useStyles();
  const height = over ? (over.runs / maxRuns) * PLOT_HEIGHT : 0;
  return (
    <View style={styles.column}>
      {Array.from({ length: over?.wickets ?? 0 }, (_, index) => (
        <View key={index} style={styles.wicket} />
      ))}
      <View style={[styles.bar, !over && styles.unplayedBar, { height }]} />
    </View>
  );
}

export default function RunsPerOverChart({ overs, overLimit }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const runs = overs.map((over) => over.runs);
  const maxRuns = Math.ceil(Math.max(1, ...runs) / SCALE_STEP_RUNS) * SCALE_STEP_RUNS;
  const label = `${t('matches.runsPerOver')}: ${localizeDigits(runs.join(', '), language)}`;

  return (
    <Panel accessible role="img" aria-label={label} style={styles.panel}>
      <View style={styles.spread}>
        <Typography variant="caption" color="muted">
          {t('matches.runsPerOver')}
        </Typography>
        <RedDotLabel variant="small" color="muted">
          {t('matches.wicket')}
        </RedDotLabel>
      </View>
      <View style={styles.chart}>
        <View style={styles.runAxis}>
          <AxisLabel value={maxRuns} />
        </View>
        <View style={[styles.plot, { gap: overLimit > MAX_WIDELY_SPACED_BARS ? 1 : 3 }]}>
          <View style={styles.gridLine} />
          {Array.from({ length: overLimit }, (_, index) => (
            <OverBar key={index} over={overs[index]} maxRuns={maxRuns} />
          ))}
        </View>
      </View>
      <View style={[styles.spread, styles.overAxis]}>
        <AxisLabel value={1} />
        <AxisLabel value={overLimit} />
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { paddingVertical: 12, gap: 4 },
  spread: { flexDirection: 'row', justifyContent: 'space-between' },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  runAxis: { width: 22, height: PLOT_HEIGHT + 9 },
  overAxis: { marginLeft: 24 },
  plot: { flex: 1, minHeight: PLOT_HEIGHT + 1, flexDirection: 'row', alignItems: 'flex-end' },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: PLOT_HEIGHT,
    height: 1,
    backgroundColor: colors.hairline,
  },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  wicket: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.red },
  bar: { alignSelf: 'stretch', minHeight: 2, borderRadius: 3, backgroundColor: colors.accent },
  unplayedBar: { backgroundColor: colors.hairline },
}));
