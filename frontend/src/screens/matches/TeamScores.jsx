import { Text, View } from 'react-native';
import { formatScore, parseScore } from '@sarsarti/rules/cricket/scores.js';
import { localizeTeamName } from '@sarsarti/rules/cricket/teamNames.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';

const EMPHASES = {
  quiet: { nameVariant: 'body', totalVariant: 'body', color: 'secondary' },
  strong: { nameVariant: 'subtitle', totalVariant: 'headline', color: 'text' },
  large: { nameVariant: 'subtitle', totalVariant: 'display', color: 'text' },
};

/** The batting side stands out during a match, and the winner after it. */
function getEmphasis(match, teamIndex, isLarge) {
  const winnerIndex = match.status === 'finished' ? match.situation?.teamIndex : null;
  const battingIndex = match.liveSummary?.teamIndex;
  if (teamIndex !== (battingIndex ?? winnerIndex ?? teamIndex)) return EMPHASES.quiet;
  return isLarge && teamIndex === battingIndex ? EMPHASES.large : EMPHASES.strong;
}

function TeamScore({ match, teamIndex, isLarge }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { nameVariant, totalVariant, color } = getEmphasis(match, teamIndex, isLarge);
  const scoreText = match.scores[teamIndex];
  const score = parseScore(scoreText);
  const placeholder = match.status === 'live' ? t('matches.yetToBat') : '';

  return (
    <View style={styles.row}>
      <Typography variant={nameVariant} color={color} style={styles.name}>
        {localizeTeamName(match.teams[teamIndex], language)}
      </Typography>
      {score ? (
        <Typography variant={totalVariant} color={color}>
          {localizeDigits(formatScore({ ...score, overs: null }), language)}
          {score.overs && (
            <Text style={styles.overs}>{` (${localizeDigits(score.overs, language)})`}</Text>
          )}
        </Typography>
      ) : (
        <Typography variant="caption" color="muted">
          {localizeDigits(scoreText, language) || placeholder}
        </Typography>
      )}
    </View>
  );
}

export default function TeamScores({ match, isLarge }) {
  return (
    <View>
      <TeamScore match={match} teamIndex={0} isLarge={isLarge} />
      <TeamScore match={match} teamIndex={1} isLarge={isLarge} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, typography }) => ({
  row: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
  // A nested line height would apply to the whole line on a phone, and clip the total.
  overs: {
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.caption.fontSize,
    color: colors.muted,
  },
}));
