import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import DiscoverTile from '../../../components/DiscoverTile.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useTodayPoll } from '../../../state/polls.js';
import { createStyleHook } from '../../../theme/theme.js';
import { useTimeLeft } from './useTimeLeft.js';

export default function PollTile() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { data: poll, isPending } = useTodayPoll();
  const timeLeft = useTimeLeft(poll);
  const fallbackSubtitle = poll === null ? t('polls.emptyTitle') : t('polls.tagline');

  return (
    <DiscoverTile
      icon="poll"
      title={t('polls.title')}
      subtitle={poll ? null : fallbackSubtitle}
      note={timeLeft}
      isLoading={isPending}
      onPress={() => navigation.navigate('Polls')}
    >
      {poll && (
        <View style={styles.poll}>
          <Typography variant="label" numberOfLines={3}>
            {poll.question}
          </Typography>
          <Typography variant="captionStrong" color="accent">
            {poll.hasVoted ? t('polls.seeResults') : t('polls.voteToSee')}
          </Typography>
        </View>
      )}
    </DiscoverTile>
  );
}

const useStyles = createStyleHook(() => ({ poll: { marginTop: 8, gap: 4 } }));
