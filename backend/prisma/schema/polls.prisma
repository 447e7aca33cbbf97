model Poll {
  id       String   @id @default(uuid())
  date     DateTime @unique @db.Date
  question String

  options       PollOption[]
  votes         Vote[]
  votingDevices VotingDevice[]
}

model PollOption {
  id       String @id @default(uuid())
  pollId   String
  poll     Poll   @relation(fields: [pollId], references: [id], onDelete: Cascade)
  position Int
  label    String

  /// Maintained by a trigger on Vote.
  voteCount Int @default(0)

  votes Vote[]

  @@unique([pollId, position])
}

/// Belongs to either a member (userId) or a guest (deviceId).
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
  @@unique([deviceId, pollId])
  @@index([pollId])
  @@index([optionId])
}

/// A device from which anyone voted in a poll. It outlives the vote's move to an account.
model VotingDevice {
  pollId   String
  poll     Poll   @relation(fields: [pollId], references: [id], onDelete: Cascade)
  deviceId String

  @@id([pollId, deviceId])
}
