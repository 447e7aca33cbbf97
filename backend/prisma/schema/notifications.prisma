enum Topic {
  breaking
  pack
  matches
}

enum Theme {
  light
  dark
  system
}

model Device {
  id        String   @id
  userId    String?
  user      User?    @relation(fields: [userId], references: [id], onDelete: SetNull)
  pushToken String?
  topics    Topic[]
  theme     Theme    @default(system)
  language  Language @default(en)

  @@index([userId])
  @@index([pushToken])
}

model Notification {
  id        String   @id @default(uuid(7))
  /// Names the event, such as "pack:2027-01-07", so that each event is announced once.
  eventKey  String   @unique
  topic     Topic
  targetId  String?
  /// The title and body in each language.
  text      Json
  createdAt DateTime @db.Timestamptz(3)

  @@index([topic, createdAt])
  @@index([targetId])
}
