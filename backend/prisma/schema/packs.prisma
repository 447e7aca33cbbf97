model Pack {
  date        DateTime   @id @db.Date
  /// True when the server chose the stories because no editor had.
  isAutomatic Boolean    @default(false)
  items       PackItem[]
}

model PackItem {
  packDate DateTime @db.Date
  pack     Pack     @relation(fields: [packDate], references: [date], onDelete: Cascade)
  position Int
  storyId  String
  story    Story    @relation(fields: [storyId], references: [id], onDelete: Cascade)

  @@id([packDate, storyId])
  @@index([storyId])
}

/// Belongs to a member or, before sign-in, to a device.
model PackCompletion {
  id       String   @id @default(uuid())
  userId   String?
  user     User?    @relation(fields: [userId], references: [id], onDelete: Cascade)
  deviceId String?
  date     DateTime @db.Date

  @@unique([userId, date])
  @@unique([deviceId, date])
  @@index([date])
}
