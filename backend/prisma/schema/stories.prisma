enum StoryKind {
  editorial
  community
}

enum StoryStatus {
  draft
  scheduled
  published
  withdrawn
}

enum Category {
  national
  international
  politics
  sports
  photography
  world
  community
}

model Story {
  id             String      @id
  kind           StoryKind
  status         StoryStatus
  category       Category
  language       Language
  title          String
  summary        String
  body           String?
  photoCredit    String?
  sourceName     String?
  sourceUrl      String?
  authorId       String?
  author         User?       @relation(fields: [authorId], references: [id], onDelete: Cascade)
  isBreaking     Boolean     @default(false)
  /// The Idempotency-Key of the request that created an editorial story.
  idempotencyKey String?     @unique
  /// For a scheduled story, the time at which it is due.
  publishedAt    DateTime?   @db.Timestamptz(3)
  correctedAt    DateTime?   @db.Timestamptz(3)
  correctionNote String?
  /// Incremented on every update, for optimistic locking.
  version        Int         @default(1)
  updatedAt      DateTime    @db.Timestamptz(3)

  /// The lexemes from lib/search/lexemes.js, written on every insert and update.
  searchVector Unsupported("tsvector")?

  images        StoryImage[]
  packItems     PackItem[]
  post          Post?
  reactionCount ReactionCount?
  reactions     Reaction[]
  wireItem      WireItem?

  @@index([status, publishedAt, id])
  @@index([status, category, publishedAt, id])
  @@index([status, kind, publishedAt, id])
  @@index([kind, status, updatedAt, id])
  @@index([kind, updatedAt, id])
  @@index([authorId])
  @@index([searchVector], type: Gin)
}

model StoryImage {
  storyId  String
  story    Story  @relation(fields: [storyId], references: [id], onDelete: Cascade)
  position Int
  mediaId  String
  media    Media  @relation(fields: [mediaId], references: [id])

  @@id([storyId, position])
  @@index([mediaId])
}
