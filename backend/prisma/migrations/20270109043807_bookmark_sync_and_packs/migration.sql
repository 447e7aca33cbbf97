-- DropForeignKey
ALTER TABLE "Bookmark" DROP CONSTRAINT "Bookmark_storyId_fkey";

-- DropIndex
DROP INDEX "Bookmark_storyId_idx";

-- AlterTable
ALTER TABLE "Bookmark" ADD COLUMN     "changedAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
ALTER COLUMN "savedAt" DROP NOT NULL;

-- AlterTable
ALTER TABLE "Pack" ADD COLUMN     "isAutomatic" BOOLEAN NOT NULL DEFAULT false;

-- A completion belongs to a member or to a device, never both.
ALTER TABLE "PackCompletion" ADD CONSTRAINT "PackCompletion_owner_check"
  CHECK (num_nonnulls("userId", "deviceId") = 1);
