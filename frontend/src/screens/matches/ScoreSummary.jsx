import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Icon from '../../components/Icon.jsx';
import Panel from '../../components/Panel.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useNowMs } from '../../state/clock.js';
import { createStyleHook } from '../../theme/theme.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { useIosLiveRegion } from '../../utils/useAnnouncement.js';
import { formatRunRates, formatStartTime, formatStatusText } from './matchLabels.js';
import RecentBalls from './RecentBalls.jsx';
import TeamScores from './TeamScores.jsx';

function FigureLine({ icon, name, figures }) {
  const styles = useStyles();
  const { language } = useLocale();
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} size={16} color="muted" />
      <Typography variant="caption" color="secondary" style={styles.name}>
        {name}
      </Typography>
      <Typography variant="captionStrong">{localizeDigits(figures, language)}</Typography>
    </View>
  );
}

function CurrentPlay({ summary: { superOverScore, batters, bowler } }) {
  const styles = useStyles();
  const { t } = useLocale();
  if (batters.length === 0 && !superOverScore) return null;
  return (
    <View style={styles.currentPlay}>
      {superOverScore && (
        <FigureLine icon="lightning-bolt" name={t('matches.superOver')} figures={superOverScore} />
      )}
      {batters.map(({ name, runs, balls, isOnStrike }) => (
        <FigureLine
          key={name}
          icon="cricket"
          name={isOnStrike ? `${name} *` : name}
          figures={`${runs} (${balls})`}
        />
      ))}
      {bowler && (
        <FigureLine
          icon="baseball"
          name={bowler.name}
          figures={`${bowler.wickets}-${bowler.runs} (${bowler.overs})`}
        />
      )}
    </View>
  );
}

/** The top of the scorecard. It draws only on fields that arrive with every live message. */
export default function ScoreSummary({ match }) {
  const styles = useStyles();
  const locale = useLocale();
  const nowMs = useNowMs();
  const { liveSummary } = match;
  const statusText = formatStatusText(locale, match, nowMs);
  useIosLiveRegion([useIsFocused() && statusText]);

  return (
    <Panel style={styles.panel}>
      <View>
        <Typography variant="caption" color="muted">
          {joinLabels([match.title, match.venue, formatStartTime(locale, match, nowMs)])}
        </Typography>
        <TeamScores match={match} isLarge />
      </View>
      {Boolean(statusText) && (
        <View aria-live="polite" style={styles.status}>
          <Typography variant="bodyStrong" color="accent" style={styles.statusText}>
            {statusText}
          </Typography>
          {liveSummary && (
            <Typography variant="caption" color="accent">
              {formatRunRates(locale, liveSummary)}
            </Typography>
          )}
        </View>
      )}
      {liveSummary?.recentBalls.length > 0 && <RecentBalls balls={liveSummary.recentBalls} />}
      {liveSummary && <CurrentPlay summary={liveSummary} />}
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  panel: { paddingVertical: 12, gap: 10 },
  status: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    borderRadius: radii.small,
    backgroundColor: colors.accentTint,
  },
  statusText: { flexShrink: 1 },
  currentPlay: { paddingTop: 8, gap: 2, borderTopWidth: 1, borderColor: colors.hairline },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
}));
