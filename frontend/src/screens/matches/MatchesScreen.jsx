import { SectionList, View } from 'react-native';
import { MATCH_STATUSES } from '@sarsarti/rules/schemas/match.js';
import ActionButton from '../../components/ActionButton.jsx';
import Notice from '../../components/Notice.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import Typography from '../../components/Typography.jsx';
import { translateError } from '../../i18n/errors.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useMatches, useOlderResults } from '../../state/matches.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';
import MatchCard from './MatchCard.jsx';
import RefreshWarning from './RefreshWarning.jsx';

const SKELETON_HEIGHTS = [140, 140, 140, 140];

const getSortKey = (match) => `${match.startsAt} ${match.id}`;

function buildSections(matches) {
  // An older result that an editor changes also arrives in the main list.
  const uniqueMatches = [...new Map(matches.map((match) => [match.id, match])).values()];
  const sections = MATCH_STATUSES.map((status) => {
    const data = uniqueMatches
      .filter((match) => match.status === status)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    return { key: status, data: status === 'finished' ? data.reverse() : data };
  });
  return sections.filter((section) => section.data.length > 0);
}

function MatchList({ matches, nextCursor, error }) {
  const styles = useStyles();
  const { t } = useLocale();
  const olderResults = useOlderResults(nextCursor);
  if (matches.length === 0) {
    return (
      <StatusMessage
        icon="cricket"
        title={t('matches.emptyTitle')}
        message={t('matches.emptyMessage')}
      />
    );
  }
  return (
    <SectionList
      sections={buildSections([...matches, ...olderResults.matches])}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <MatchCard match={item} />
        </View>
      )}
      renderSectionHeader={({ section }) => (
        <Typography role="heading" variant="bodyStrong" style={styles.heading}>
          {t(`matches.statuses.${section.key}`)}
        </Typography>
      )}
      ListHeaderComponent={<RefreshWarning error={error} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {olderResults.error && <Notice tone="error">{translateError(olderResults.error)}</Notice>}
          {olderResults.hasMore && (
            <ActionButton
              variant="secondary"
              label={t('matches.olderResults')}
              isLoading={olderResults.isLoading}
              onPress={olderResults.loadMore}
            />
          )}
          <Typography variant="caption" color="muted" align="center">
            {t('matches.nepalTimeNote')}
          </Typography>
        </View>
      }
    />
  );
}

export default function MatchesScreen() {
  const { t } = useLocale();
  const query = useMatches();
  return (
    <Screen title={t('matches.title')}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(matches) => (
          <MatchList matches={matches} nextCursor={query.nextCursor} error={query.error} />
        )}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  list: { padding: gutter, paddingTop: 0 },
  heading: { marginTop: 4, marginBottom: 8 },
  item: { marginBottom: 12 },
  footer: { gap: 12 },
}));
