-- DropIndex
DROP INDEX "Vote_pollId_deviceId_key";

-- AlterTable
ALTER TABLE "PollOption" ADD COLUMN     "voteCount" INTEGER NOT NULL DEFAULT 0;

-- CreateTable
CREATE TABLE "VotingDevice" (
    "pollId" TEXT NOT NULL,
    "deviceId" TEXT NOT NULL,

    CONSTRAINT "VotingDevice_pkey" PRIMARY KEY ("pollId","deviceId")
);

-- CreateIndex
CREATE INDEX "Vote_pollId_idx" ON "Vote"("pollId");

-- CreateIndex
CREATE UNIQUE INDEX "Vote_deviceId_pollId_key" ON "Vote"("deviceId", "pollId");

-- AddForeignKey
ALTER TABLE "VotingDevice" ADD CONSTRAINT "VotingDevice_pollId_fkey" FOREIGN KEY ("pollId") REFERENCES "Poll"("id") ON DELETE CASCADE ON UPDATE CASCADE;
ALTER TABLE "Vote" ADD CONSTRAINT "Vote_owner_check" CHECK (num_nonnulls("userId", "deviceId") = 1);

-- A vote's option never changes, so only inserts and deletes affect the count.
CREATE FUNCTION update_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE "PollOption" SET "voteCount" = "voteCount" + 1 WHERE id = NEW."optionId";
  ELSE
    UPDATE "PollOption" SET "voteCount" = "voteCount" - 1 WHERE id = OLD."optionId";
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_vote_count AFTER INSERT OR DELETE ON "Vote"
FOR EACH ROW EXECUTE FUNCTION update_vote_count();
