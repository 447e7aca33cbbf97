generator client {
  provider = "prisma-client-js"
}

datasource db {
  provider = "postgresql"
}

enum Language {
  ne
  en
}

/// The column order is the one that rate-limiter-flexible inserts in.
model RateLimit {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?
}

model AuditEntry {
  id        String   @id @default(uuid(7))
  actorId   String?
  actor     User?    @relation(fields: [actorId], references: [id], onDelete: SetNull)
  /// "subject.verb", such as "story.publish".
  action    String
  targetId  String?
  /// A short description of the target, such as a headline.
  label     String
  createdAt DateTime @db.Timestamptz(3)

  @@index([createdAt, id])
  @@index([actorId, createdAt])
  @@index([action, createdAt])
  @@index([targetId])
}
