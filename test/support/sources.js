/** Inserts a source whose last poll failed. It is not due again, so nothing fetches its URL. */
export function insertFailingSource({ db, clock }, columns) {
  return db.source.create({
    data: {
      kind: 'feed',
      name: 'Hill Courier',
      url: 'https://courier.example/feed',
      intervalMinutes: 30,
      failureCount: 2,
      lastError: 'HTTP status 503',
      lastPolledAt: clock.now(),
      nextPollAt: new Date('2100-01-01'),
      createdAt: clock.now(),
      ...columns,
    },
  });
}
