import { View } from 'react-native';
import { EXTRA_TYPES } from '@sarsarti/rules/cricket/balls.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import FigureTable from './FigureTable.jsx';
import { describeDismissal, formatRunRates } from './matchLabels.js';
import RunsPerOverChart from './RunsPerOverChart.jsx';

function TotalRow({ label, detail, value }) {
  const styles = useStyles();
  const { language } = useLocale();
  return (
    <View accessible style={[styles.section, styles.totalRow]}>
      <Typography variant="label">{label}</Typography>
      <Typography variant="caption" color="muted" style={styles.detail}>
        {detail}
      </Typography>
      <Typography variant="bodyStrong">{localizeDigits(value, language)}</Typography>
    </View>
  );
}

function BattingTable({ innings, liveSummary }) {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const { extras, yetToBat } = innings;
  const striker = liveSummary?.batters.find((batter) => batter.isOnStrike);
  const rows = innings.batters.map((batter) => ({
    ...batter,
    detail: describeDismissal(locale, batter.dismissal),
    isActive: !batter.dismissal,
    isOnStrike: batter.name === striker?.name,
  }));
  const extraLabels = EXTRA_TYPES.filter((type) => extras[type] > 0).map((type) =>
    t(`matches.extraTypes.${type}`, { runs: extras[type] }),
  );

  return (
    <FigureTable
      title={t('matches.batter')}
      columns={['runs', 'balls', 'fours', 'sixes', 'strikeRate']}
      rows={rows}
    >
      <TotalRow label={t('matches.extras')} detail={extraLabels.join(', ')} value={extras.total} />
      <TotalRow
        label={t('matches.total')}
        detail={formatRunRates(locale, innings)}
        value={innings.score}
      />
      {yetToBat.length > 0 && !innings.isSuperOver && (
        <View accessible style={styles.section}>
          <Typography variant="caption" color="muted">
            {liveSummary?.batters.length > 0 ? t('matches.yetToBat') : t('matches.didNotBat')}
          </Typography>
          <Typography variant="caption">{yetToBat.join(', ')}</Typography>
        </View>
      )}
    </FigureTable>
  );
}

/** `liveSummary` is given only for the innings in progress. */
export default function InningsScorecard({ innings, liveSummary }) {
  const { t } = useLocale();
  return (
    <>
      <BattingTable innings={innings} liveSummary={liveSummary} />
      <FigureTable
        title={t('matches.bowler')}
        columns={['overs', 'maidens', 'runs', 'wickets', 'economy']}
        rows={innings.bowlers.map((bowler) => ({
          ...bowler,
          isActive: bowler.name === liveSummary?.bowler?.name,
        }))}
      />
      {innings.overLimit > 1 && innings.overs.length > 0 && (
        <RunsPerOverChart overs={innings.overs} overLimit={innings.overLimit} />
      )}
      <FigureTable
        title={t('matches.fallOfWickets')}
        columns={['score', 'overs']}
        rows={innings.fallOfWickets.map(({ batter, runs, overs }, index) => ({
          name: batter,
          score: `${runs}/${index + 1}`,
          overs,
        }))}
      />
      <FigureTable
        title={t('matches.partnerships')}
        columns={['runs', 'balls']}
        rows={innings.partnerships.map((row) => ({ ...row, name: row.batters.join(', ') }))}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.hairline },
  totalRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  detail: { flex: 1 },
}));
