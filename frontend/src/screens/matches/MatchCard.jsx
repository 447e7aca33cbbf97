import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Panel from '../../components/Panel.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useNowMs } from '../../state/clock.js';
import { createStyleHook } from '../../theme/theme.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { formatStartTime, formatStatusText } from './matchLabels.js';
import RedDotLabel from './RedDotLabel.jsx';
import TeamScores from './TeamScores.jsx';

export default function MatchCard({ match }) {
  const styles = useStyles();
  const locale = useLocale();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const statusText = formatStatusText(locale, match, nowMs);

  return (
    <Panel style={styles.card} onPress={() => navigation.navigate('Scorecard', { id: match.id })}>
      <View style={styles.header}>
        <Typography variant="caption" color="muted" numberOfLines={2} style={styles.caption}>
          {joinLabels([formatStartTime(locale, match, nowMs), match.title, match.venue])}
        </Typography>
        {match.status === 'live' && <RedDotLabel>{locale.t('matches.liveBadge')}</RedDotLabel>}
      </View>
      <TeamScores match={match} />
      {Boolean(statusText) && (
        <Typography variant="label" color="accent">
          {statusText}
        </Typography>
      )}
    </Panel>
  );
}

const useStyles = createStyleHook(() => ({
  card: { paddingVertical: 12, gap: 4 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  caption: { flex: 1 },
}));
