enum PostType {
  condolence
  congratulations
  brief_news
}

enum PostStatus {
  pending
  published
  rejected
  removed
}

enum PostFlag {
  first_post
  condolence
  resubmission
  listed_word
  link
  repeat
  posting_rate
  author_suspended
}

enum PostAction {
  submit
  approve
  reject
  remove
  restore
}

enum ReportReason {
  spam
  harassment
  hate
  violence
  misinformation
  other
}

model Post {
  id             String     @id @default(uuid())
  authorId       String
  author         User       @relation(fields: [authorId], references: [id], onDelete: Cascade)
  type           PostType
  fields         Json
  mediaId        String
  media          Media      @relation(fields: [mediaId], references: [id])
  category       Category?
  status         PostStatus
  /// Why the post was rejected or removed. Its author sees this.
  reason         String?
  /// Why the automatic checks did not publish the post.
  flags          PostFlag[] @default([])
  matchedWords   String[]   @default([])
  isResubmission Boolean    @default(false)
  /// Set while the post waits for a moderator.
  queuedAt       DateTime?  @db.Timestamptz(3)
  /// Incremented when the content or status changes, for optimistic locking.
  version        Int        @default(1)
  idempotencyKey String?
  storyId        String?    @unique
  story          Story?     @relation(fields: [storyId], references: [id], onDelete: SetNull)
  createdAt      DateTime   @db.Timestamptz(3)

  events  PostEvent[]
  reports Report[]

  @@unique([authorId, idempotencyKey])
  @@index([authorId, createdAt])
  @@index([status, createdAt, id])
  @@index([queuedAt])
  @@index([mediaId])
}

/// An author's history. It holds no content and outlives the post, so deleting a post does not
/// reset the checks for repeats and posting rate.
model PostEvent {
  id          String     @id @default(uuid(7))
  authorId    String
  author      User       @relation(fields: [authorId], references: [id], onDelete: Cascade)
  postId      String?
  post        Post?      @relation(fields: [postId], references: [id], onDelete: SetNull)
  action      PostAction
  contentHash String
  createdAt   DateTime   @db.Timestamptz(3)

  @@index([authorId, action, createdAt])
  @@index([contentHash])
  @@index([postId])
}

/// Has no foreign key to its reporter. Deleting a User fires a trigger that queues the
/// eraseReportNotes job, which alone can compute the hash.
model Report {
  id            String       @id @default(uuid())
  postId        String
  post          Post         @relation(fields: [postId], references: [id], onDelete: Cascade)
  reason        ReportReason
  note          String?
  isAboutAuthor Boolean      @default(false)
  reporterHash  String
  /// Set when a moderator publishes the post despite the report.
  settledAt     DateTime?    @db.Timestamptz(3)
  createdAt     DateTime     @db.Timestamptz(3)

  @@unique([postId, reporterHash])
  @@index([reporterHash])
}

model ListedWord {
  id   String @id @default(uuid())
  text String @unique
}

model Block {
  blockerId String
  blocker   User     @relation("blocker", fields: [blockerId], references: [id], onDelete: Cascade)
  blockedId String
  blocked   User     @relation("blocked", fields: [blockedId], references: [id], onDelete: Cascade)
  createdAt DateTime @db.Timestamptz(3)

  @@id([blockerId, blockedId])
  @@index([blockedId])
}
