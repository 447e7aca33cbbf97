import Notice from '../../../components/Notice.jsx';
import PollChoices from '../../../components/poll/PollChoices.jsx';
import PollPanel from '../../../components/poll/PollPanel.jsx';
import PollResults from '../../../components/poll/PollResults.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useIsOffline } from '../../../state/connectivity.js';
import { useVote } from '../../../state/polls.js';
import { useTimeLeft } from './useTimeLeft.js';

function VoteForm({ poll }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const vote = useVote(poll);
  return (
    <>
      <PollChoices
        options={poll.options}
        pendingOptionId={vote.isPending ? vote.variables : null}
        disabled={isOffline || vote.isPending}
        onVote={vote.mutate}
      />
      {isOffline ? (
        <Notice>{t('polls.offline')}</Notice>
      ) : (
        <Typography variant="caption" color="muted">
          {t('polls.voteHint')}
        </Typography>
      )}
    </>
  );
}

export default function TodayPoll({ poll }) {
  const { t } = useLocale();
  const timeLeft = useTimeLeft(poll);
  return (
    <PollPanel dateLabel={t('polls.todayQuestion')} note={timeLeft} question={poll.question}>
      {poll.hasVoted ? <PollResults poll={poll} /> : <VoteForm poll={poll} />}
    </PollPanel>
  );
}
