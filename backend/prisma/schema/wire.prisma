model WireItem {
  id      String  @id @default(uuid())
  mediaId String?
  media   Media?  @relation(fields: [mediaId], references: [id], onDelete: SetNull)
  storyId String? @unique
  story   Story?  @relation(fields: [storyId], references: [id], onDelete: SetNull)

  @@index([mediaId])
}
