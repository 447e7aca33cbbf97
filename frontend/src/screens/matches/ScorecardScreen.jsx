import { useState } from 'react';
import { View } from 'react-native';
import { localizeTeamName } from '@sarsarti/rules/cricket/teamNames.js';
import PillTabs from '../../components/PillTabs.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useScorecard } from '../../state/matches.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';
import InningsScorecard from './InningsScorecard.jsx';
import { formatTeams } from './matchLabels.js';
import RedDotLabel from './RedDotLabel.jsx';
import RefreshWarning from './RefreshWarning.jsx';
import ScoreSummary from './ScoreSummary.jsx';

const CHASE_INDEX = 1;
const SKELETON_HEIGHTS = [36, 220, 120];

function InningsTabs({ match }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  // Until the reader picks an innings, the scorecard follows the play.
  const isLive = match.status === 'live';
  const [chosenIndex, setChosenIndex] = useState(null);
  const latestIndex = match.innings.length - 1;
  const selectedIndex = Math.min(chosenIndex ?? (isLive ? latestIndex : CHASE_INDEX), latestIndex);
  const options = match.innings.map(({ teamIndex, isSuperOver }, index) => {
    const team = localizeTeamName(match.teams[teamIndex], language);
    const number = Math.floor(index / 2);
    return {
      value: index,
      label: isSuperOver ? t('matches.superOverInnings', { team, number }) : team,
    };
  });
  // A super over in progress comes first, where its tab is in view.
  if (isLive && latestIndex > CHASE_INDEX) options.reverse();

  return (
    <>
      <View style={styles.tabs}>
        <PillTabs options={options} value={selectedIndex} onChange={setChosenIndex} />
      </View>
      <InningsScorecard
        innings={match.innings[selectedIndex]}
        liveSummary={selectedIndex === latestIndex ? match.liveSummary : null}
      />
    </>
  );
}

function Scorecard({ match, error }) {
  const { t } = useLocale();
  const emptyState = match.status === 'upcoming' ? 'upcoming' : 'scoresOnly';
  return (
    <>
      <RefreshWarning error={error} />
      {match.innings.length > 0 ? (
        <InningsTabs match={match} />
      ) : (
        <StatusMessage
          icon="cricket"
          title={t(`matches.${emptyState}Title`)}
          message={t(`matches.${emptyState}Message`)}
        />
      )}
      {match.source === 'cricsheet' && (
        <Typography variant="caption" color="muted" align="center">
          {t('matches.cricsheetCredit')}
        </Typography>
      )}
    </>
  );
}

export default function ScorecardScreen({ navigation, route }) {
  const locale = useLocale();
  const { t } = locale;
  const query = useScorecard(route.params.id);
  const { match } = query;
  if (query.isDeleted) {
    const action = { label: t('matches.title'), onPress: () => navigation.popTo('Matches') };
    return (
      <Screen title={t('matches.scorecard')}>
        <StatusMessage icon="cricket" title={t('common.errors.not_found')} action={action} />
      </Screen>
    );
  }
  return (
    <Screen
      title={match ? formatTeams(locale, match) : t('matches.scorecard')}
      actions={match?.status === 'live' && <RedDotLabel>{t('matches.liveBadge')}</RedDotLabel>}
      isScrollable={Boolean(match)}
    >
      {match && <ScoreSummary match={match} />}
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(innings) => <Scorecard match={{ ...match, innings }} error={query.error} />}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  tabs: { marginHorizontal: -gutter, marginVertical: -5 },
}));
