model Meme {
  id          String   @id @default(uuid())
  mediaId     String
  media       Media    @relation(fields: [mediaId], references: [id])
  altText     String
  publishedAt DateTime @db.Timestamptz(3)

  @@index([publishedAt, id])
  @@index([mediaId])
}
