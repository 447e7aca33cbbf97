enum ReactionType {
  like
  love
  haha
  angry
  sad
}

model Reaction {
  userId    String
  user      User         @relation(fields: [userId], references: [id], onDelete: Cascade)
  storyId   String
  story     Story        @relation(fields: [storyId], references: [id], onDelete: Cascade)
  type      ReactionType
  createdAt DateTime     @db.Timestamptz(3)

  @@id([userId, storyId])
  @@index([storyId])
}

model ReactionCount {
  storyId String @id
  story   Story  @relation(fields: [storyId], references: [id], onDelete: Cascade)
  like    Int    @default(0)
  love    Int    @default(0)
  haha    Int    @default(0)
  angry   Int    @default(0)
  sad     Int    @default(0)
}

model Bookmark {
  userId    String
  user      User      @relation(fields: [userId], references: [id], onDelete: Cascade)
  /// Not a foreign key: a bookmark outlives a deleted story, to show that it is unavailable.
  storyId   String
  /// Null in a tombstone, which stops an older offline save from restoring a removed bookmark.
  savedAt   DateTime? @db.Timestamptz(3)
  changedAt DateTime  @default(now()) @db.Timestamptz(3)

  @@id([userId, storyId])
}
