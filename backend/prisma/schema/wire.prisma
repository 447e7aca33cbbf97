enum SourceKind {
  feed
  rates
}

/// A URL that staff entered and the server polls.
model Source {
  id              String     @id @default(uuid())
  kind            SourceKind
  name            String
  url             String
  /// The category of a feed's items whose own categories match none of ours.
  category        Category?
  intervalMinutes Int
  isEnabled       Boolean    @default(true)
  /// Validators for conditional requests.
  etag            String?
  lastModified    String?
  /// Consecutive failures, which determine the backoff.
  failureCount    Int        @default(0)
  lastError       String?
  lastPolledAt    DateTime?  @db.Timestamptz(3)
  lastSuccessAt   DateTime?  @db.Timestamptz(3)
  nextPollAt      DateTime   @db.Timestamptz(3)
  createdAt       DateTime   @db.Timestamptz(3)

  @@index([isEnabled, nextPollAt])
}

enum WireItemStatus {
  pending
  accepted
  dismissed
}

/// A draft made from a feed item.
model WireItem {
  id          String         @id @default(uuid(7))
  status      WireItemStatus @default(pending)
  /// An item that matches a stored one on any of these three hashes is a duplicate.
  guidHash    String?        @unique
  linkHash    String?        @unique
  textHash    String         @unique
  title       String
  summary     String
  category    Category
  language    Language
  sourceName  String
  sourceUrl   String?
  /// The picture's URL in the feed. `media` is the downloaded copy.
  imageUrl    String?
  imageError  String?
  mediaId     String?
  media       Media?         @relation(fields: [mediaId], references: [id], onDelete: SetNull)
  storyId     String?        @unique
  story       Story?         @relation(fields: [storyId], references: [id], onDelete: SetNull)
  /// The time that the feed gives, if any.
  publishedAt DateTime?      @db.Timestamptz(3)
  receivedAt  DateTime       @db.Timestamptz(3)

  @@index([status, receivedAt, id])
  @@index([mediaId])
}
