enum ActivityKind {
  reactions
  votes
  packCompletions
}

/// A part of one day's total, maintained by triggers. Each database connection writes its own row,
/// so concurrent readers never wait for a shared counter.
model ActivityCount {
  date       DateTime     @db.Date
  kind       ActivityKind
  backendPid Int
  count      Int

  @@id([date, kind, backendPid])
}
