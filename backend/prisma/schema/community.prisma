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

model Post {
  id        String     @id @default(uuid())
  authorId  String
  author    User       @relation(fields: [authorId], references: [id], onDelete: Cascade)
  type      PostType
  fields    Json
  mediaId   String
  media     Media      @relation(fields: [mediaId], references: [id])
  category  Category?
  status    PostStatus
  storyId   String?    @unique
  story     Story?     @relation(fields: [storyId], references: [id], onDelete: SetNull)
  createdAt DateTime   @db.Timestamptz(3)

  @@index([authorId, createdAt])
  @@index([mediaId])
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
