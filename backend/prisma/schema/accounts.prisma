enum Role {
  member
  moderator
  editor
  admin
}

enum UserStatus {
  active
  suspended
}

model User {
  id              String     @id @default(uuid())
  /// An e-mail address or E.164 phone number. Null once the account is deleted.
  address         String?    @unique
  displayName     String     @default("")
  avatarId        String?    @unique
  avatar          Media?     @relation("avatar", fields: [avatarId], references: [id], onDelete: SetNull)
  role            Role       @default(member)
  status          UserStatus @default(active)
  /// Null for staff who have not signed in yet.
  termsAcceptedAt DateTime?  @db.Timestamptz(3)
  createdAt       DateTime   @db.Timestamptz(3)
  deletedAt       DateTime?  @db.Timestamptz(3)

  auditEntries    AuditEntry[]
  blocksMade      Block[]          @relation("blocker")
  blocksReceived  Block[]          @relation("blocked")
  bookmarks       Bookmark[]
  devices         Device[]
  packCompletions PackCompletion[]
  postEvents      PostEvent[]
  posts           Post[]
  reactions       Reaction[]
  sessions        Session[]
  stories         Story[]
  uploads         Media[]          @relation("uploader")
  votes           Vote[]

  @@index([createdAt, id])
  @@index([role])
  @@index([status, createdAt, id])
}

model Session {
  id        String   @id @default(uuid())
  userId    String
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  /// The X-Device-Id of the sign-in, if it is known.
  deviceId  String?
  expiresAt DateTime @db.Timestamptz(3)

  @@index([userId])
}

model SignInCode {
  addressHash  String   @id
  codeHash     String
  attemptCount Int
  expiresAt    DateTime @db.Timestamptz(3)
}

/// The keyed hash of an address whose account was deleted while suspended.
model SuspendedAddress {
  addressHash String   @id
  expiresAt   DateTime @db.Timestamptz(3)
}
