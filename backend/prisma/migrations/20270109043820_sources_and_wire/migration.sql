-- CreateEnum
CREATE TYPE "SourceKind" AS ENUM ('feed', 'rates');

-- CreateEnum
CREATE TYPE "WireItemStatus" AS ENUM ('pending', 'accepted', 'dismissed');

-- AlterTable
ALTER TABLE "Story" ADD COLUMN     "idempotencyKey" TEXT;

-- AlterTable
ALTER TABLE "WireItem" ADD COLUMN     "category" "Category" NOT NULL,
ADD COLUMN     "guidHash" TEXT,
ADD COLUMN     "imageError" TEXT,
ADD COLUMN     "imageUrl" TEXT,
ADD COLUMN     "language" "Language" NOT NULL,
ADD COLUMN     "linkHash" TEXT,
ADD COLUMN     "publishedAt" TIMESTAMPTZ(3),
ADD COLUMN     "receivedAt" TIMESTAMPTZ(3) NOT NULL,
ADD COLUMN     "sourceName" TEXT NOT NULL,
ADD COLUMN     "sourceUrl" TEXT,
ADD COLUMN     "status" "WireItemStatus" NOT NULL DEFAULT 'pending',
ADD COLUMN     "summary" TEXT NOT NULL,
ADD COLUMN     "textHash" TEXT NOT NULL,
ADD COLUMN     "title" TEXT NOT NULL;

-- CreateTable
CREATE TABLE "Source" (
    "id" TEXT NOT NULL,
    "kind" "SourceKind" NOT NULL,
    "name" TEXT NOT NULL,
    "url" TEXT NOT NULL,
    "category" "Category",
    "intervalMinutes" INTEGER NOT NULL,
    "isEnabled" BOOLEAN NOT NULL DEFAULT true,
    "etag" TEXT,
    "lastModified" TEXT,
    "failureCount" INTEGER NOT NULL DEFAULT 0,
    "lastError" TEXT,
    "lastPolledAt" TIMESTAMPTZ(3),
    "lastSuccessAt" TIMESTAMPTZ(3),
    "nextPollAt" TIMESTAMPTZ(3) NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Source_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "Source_isEnabled_nextPollAt_idx" ON "Source"("isEnabled", "nextPollAt");

-- CreateIndex
CREATE UNIQUE INDEX "Story_idempotencyKey_key" ON "Story"("idempotencyKey");

-- CreateIndex
CREATE INDEX "Story_kind_status_updatedAt_id_idx" ON "Story"("kind", "status", "updatedAt", "id");

-- CreateIndex
CREATE UNIQUE INDEX "WireItem_guidHash_key" ON "WireItem"("guidHash");

-- CreateIndex
CREATE UNIQUE INDEX "WireItem_linkHash_key" ON "WireItem"("linkHash");

-- CreateIndex
CREATE UNIQUE INDEX "WireItem_textHash_key" ON "WireItem"("textHash");

-- CreateIndex
CREATE INDEX "WireItem_status_receivedAt_id_idx" ON "WireItem"("status", "receivedAt", "id");
