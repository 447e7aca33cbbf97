model Poll {
  id       String   @id @default(uuid())
  date     DateTime @unique @db.Date
  question String

  options PollOption[]
  votes   Vote[]
}

model PollOption {
  id       String @id @default(uuid())
  pollId   String
  poll     Poll   @relation(fields: [pollId], references: [id], onDelete: Cascade)
  position Int
  label    String

  votes Vote[]

  @@unique([pollId, position])
}

model Vote {
  id        String     @id @default(uuid())
  pollId    String
  poll      Poll       @relation(fields: [pollId], references: [id], onDelete: Cascade)
  optionId  String
  option    PollOption @relation(fields: [optionId], references: [id], onDelete: Cascade)
  userId    String?
  user      User?      @relation(fields: [userId], references: [id], onDelete: Cascade)
  deviceId  String?
  createdAt DateTime   @db.Timestamptz(3)

  @@unique([userId, pollId])
  @@unique([pollId, deviceId])
  @@index([optionId])
}
