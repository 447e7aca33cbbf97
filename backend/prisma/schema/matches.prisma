enum MatchStatus {
  upcoming
  live
  finished
}

enum MatchSource {
  newsroom
  cricsheet
}

model Match {
  id       String      @id @default(uuid())
  teams    String[]
  startsAt DateTime    @db.Timestamptz(3)
  title    String?
  venue    String?
  source   MatchSource @default(newsroom)
  /// Overs, squads and toss. Null until someone prepares to score ball by ball.
  setup    Json?
  /// Rises with every change, so that clients can order updates.
  version  Int         @default(1)

  /// The fields from here on are derived from the events, unless an editor typed the score.
  status      MatchStatus @default(upcoming)
  scores      String[]    @default(["", ""])
  statusText  String      @default("")
  situation   Json?
  liveSummary Json?
  innings     Json        @default("[]")

  events MatchEvent[]

  @@index([status, startsAt, id])
}

model MatchEvent {
  matchId   String
  match     Match   @relation(fields: [matchId], references: [id], onDelete: Cascade)
  /// Chosen by the scorer's browser, so that a repeated request adds nothing.
  id        String
  sequence  Int     @default(autoincrement())
  data      Json
  /// An undone event keeps its row, so that a delayed retry cannot add it again.
  isRemoved Boolean @default(false)

  @@id([matchId, id])
}
