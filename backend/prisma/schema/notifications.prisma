model Device {
  id        String  @id
  userId    String?
  user      User?   @relation(fields: [userId], references: [id], onDelete: SetNull)
  pushToken String?

  @@index([userId])
}
