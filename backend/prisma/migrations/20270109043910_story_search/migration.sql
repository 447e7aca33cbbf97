-- AlterTable
ALTER TABLE "Story" ADD COLUMN     "searchVector" tsvector;

-- CreateIndex
CREATE INDEX "Story_searchVector_idx" ON "Story" USING GIN ("searchVector");
-- Stories are written rarely and searched often, so no search should scan a pending list.
ALTER INDEX "Story_searchVector_idx" SET (fastupdate = off);

-- Keeps the vector inline and uncompressed, because a search scans thousands of recent rows.
ALTER TABLE "Story" SET (toast_tuple_target = 8160);
ALTER TABLE "Story" ALTER COLUMN "searchVector" SET STORAGE MAIN;
