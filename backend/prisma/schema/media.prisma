model Media {
  id          String   @id
  uploaderId  String?
  uploader    User?    @relation("uploader", fields: [uploaderId], references: [id], onDelete: SetNull)
  /// Set when the newsroom uses the image, which makes it public and cacheable indefinitely.
  isEditorial Boolean  @default(false)
  width       Int
  height      Int
  /// A base64 ThumbHash.
  placeholder String
  createdAt   DateTime @db.Timestamptz(3)

  avatarOwner User?        @relation("avatar")
  memes       Meme[]
  posts       Post[]
  storyImages StoryImage[]
  wireItems   WireItem[]

  @@index([uploaderId])
  @@index([isEditorial, createdAt])
}
