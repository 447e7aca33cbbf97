import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import PagedList from '../../../components/PagedList.jsx';
import PollPanel from '../../../components/poll/PollPanel.jsx';
import PollResults from '../../../components/poll/PollResults.jsx';
import QueryContent from '../../../components/QueryContent.jsx';
import StatusMessage from '../../../components/StatusMessage.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { refreshPolls, useClosedPolls, useTodayPoll } from '../../../state/polls.js';
import { createStyleHook } from '../../../theme/theme.js';
import Screen from '../../shared/Screen.jsx';
import TodayPoll from './TodayPoll.jsx';

const RESULTS_REFRESH_INTERVAL_MS = 30_000;

function TodaySection() {
  const { t } = useLocale();
  const query = useTodayPoll({ staleTime: 0, refetchInterval: RESULTS_REFRESH_INTERVAL_MS });
  return (
    <QueryContent query={query} skeletonHeights={[64, 52, 52, 52]}>
      {(poll) =>
        poll ? (
          <TodayPoll poll={poll} />
        ) : (
          <StatusMessage
            icon="poll"
            title={t('polls.emptyTitle')}
            message={t('polls.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
}

function ClosedPoll({ poll }) {
  const { t, language } = useLocale();
  return (
    <PollPanel
      dateLabel={formatAdDate(poll.date, language)}
      note={t('polls.closed')}
      question={poll.question}
    >
      <PollResults poll={poll} />
    </PollPanel>
  );
}

export default function PollsScreen() {
  const styles = useStyles();
  const { t } = useLocale();
  const closedPolls = useClosedPolls();
  const hasClosedPolls = closedPolls.data?.length > 0;
  return (
    <Screen title={t('polls.title')}>
      <PagedList
        query={closedPolls}
        onRefresh={refreshPolls}
        // After a vote the list has no control, and a keyboard still needs to scroll it.
        tabIndex={0}
        renderItem={({ item }) => <ClosedPoll poll={item} />}
        ListHeaderComponent={
          <>
            <TodaySection />
            {hasClosedPolls && (
              <Typography role="heading" variant="bodyStrong" style={styles.heading}>
                {t('polls.pastPolls')}
              </Typography>
            )}
          </>
        }
        ListHeaderComponentStyle={!hasClosedPolls && styles.header}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  list: { padding: gutter, paddingTop: 4, gap: 12 },
  // Centres the empty and error states when there are no past polls.
  header: { flexGrow: 1 },
  heading: { marginTop: 20 },
}));
