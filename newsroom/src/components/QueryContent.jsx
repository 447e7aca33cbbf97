import { Button, Skeleton, Stack } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import StatusMessage from './StatusMessage.jsx';

/** Renders `children(data)`, with "Show more" for a paged list, or else a skeleton or the error. */
export default function QueryContent({ query, children }) {
  if (query.data !== undefined) {
    return (
      <>
        {children(query.data)}
        {query.hasNextPage && (
          <Button
            variant="light"
            loading={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            Show more
          </Button>
        )}
      </>
    );
  }
  if (query.error) {
    return (
      <StatusMessage
        icon={mdiAlertCircleOutline}
        title="This did not load"
        message={query.error.message}
      >
        <Button onClick={() => query.refetch()}>Retry</Button>
      </StatusMessage>
    );
  }
  return (
    <Stack role="progressbar" aria-label="Loading">
      <Skeleton height={64} />
      <Skeleton height={64} />
      <Skeleton height={64} />
    </Stack>
  );
}
