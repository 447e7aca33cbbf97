-- CreateEnum
CREATE TYPE "PostFlag" AS ENUM ('first_post', 'condolence', 'resubmission', 'listed_word', 'link', 'repeat', 'posting_rate', 'author_suspended');

-- CreateEnum
CREATE TYPE "PostAction" AS ENUM ('submit', 'approve', 'reject', 'remove', 'restore');

-- CreateEnum
CREATE TYPE "ReportReason" AS ENUM ('spam', 'harassment', 'hate', 'violence', 'misinformation', 'other');

-- AlterTable
ALTER TABLE "Post" ADD COLUMN     "flags" "PostFlag"[] DEFAULT ARRAY[]::"PostFlag"[],
ADD COLUMN     "idempotencyKey" TEXT,
ADD COLUMN     "isResubmission" BOOLEAN NOT NULL DEFAULT false,
ADD COLUMN     "matchedWords" TEXT[] DEFAULT ARRAY[]::TEXT[],
ADD COLUMN     "queuedAt" TIMESTAMPTZ(3),
ADD COLUMN     "reason" TEXT,
ADD COLUMN     "version" INTEGER NOT NULL DEFAULT 1;

-- CreateTable
CREATE TABLE "PostEvent" (
    "id" TEXT NOT NULL,
    "authorId" TEXT NOT NULL,
    "postId" TEXT,
    "action" "PostAction" NOT NULL,
    "contentHash" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "PostEvent_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Report" (
    "id" TEXT NOT NULL,
    "postId" TEXT NOT NULL,
    "reason" "ReportReason" NOT NULL,
    "note" TEXT,
    "isAboutAuthor" BOOLEAN NOT NULL DEFAULT false,
    "reporterHash" TEXT NOT NULL,
    "settledAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Report_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ListedWord" (
    "id" TEXT NOT NULL,
    "text" TEXT NOT NULL,

    CONSTRAINT "ListedWord_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "PostEvent_authorId_action_createdAt_idx" ON "PostEvent"("authorId", "action", "createdAt");

-- CreateIndex
CREATE INDEX "PostEvent_contentHash_idx" ON "PostEvent"("contentHash");

-- CreateIndex
CREATE INDEX "PostEvent_postId_idx" ON "PostEvent"("postId");

-- CreateIndex
CREATE INDEX "Report_reporterHash_idx" ON "Report"("reporterHash");

-- CreateIndex
CREATE UNIQUE INDEX "Report_postId_reporterHash_key" ON "Report"("postId", "reporterHash");

-- CreateIndex
CREATE UNIQUE INDEX "ListedWord_text_key" ON "ListedWord"("text");

-- CreateIndex
CREATE INDEX "Post_status_createdAt_id_idx" ON "Post"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Post_queuedAt_idx" ON "Post"("queuedAt");

-- CreateIndex
CREATE UNIQUE INDEX "Post_authorId_idempotencyKey_key" ON "Post"("authorId", "idempotencyKey");

-- AddForeignKey
ALTER TABLE "PostEvent" ADD CONSTRAINT "PostEvent_authorId_fkey" FOREIGN KEY ("authorId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "PostEvent" ADD CONSTRAINT "PostEvent_postId_fkey" FOREIGN KEY ("postId") REFERENCES "Post"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Report" ADD CONSTRAINT "Report_postId_fkey" FOREIGN KEY ("postId") REFERENCES "Post"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Block" ADD CONSTRAINT "Block_not_self" CHECK ("blockerId" <> "blockedId");

-- A report names its reporter only by a keyed hash, which no foreign key can cascade to.
CREATE FUNCTION queue_report_note_erasure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('eraseReportNotes', json_build_object('userId', OLD.id));
  RETURN NULL;
END;
$$;

CREATE TRIGGER queue_report_note_erasure AFTER DELETE ON "User"
FOR EACH ROW EXECUTE FUNCTION queue_report_note_erasure();
