-- CreateEnum
CREATE TYPE "MatchStatus" AS ENUM ('upcoming', 'live', 'finished');

-- CreateEnum
CREATE TYPE "MatchSource" AS ENUM ('newsroom', 'cricsheet');

-- CreateTable
CREATE TABLE "Match" (
    "id" TEXT NOT NULL,
    "teams" TEXT[],
    "startsAt" TIMESTAMPTZ(3) NOT NULL,
    "title" TEXT,
    "venue" TEXT,
    "source" "MatchSource" NOT NULL DEFAULT 'newsroom',
    "setup" JSONB,
    "version" INTEGER NOT NULL DEFAULT 1,
    "status" "MatchStatus" NOT NULL DEFAULT 'upcoming',
    "scores" TEXT[] DEFAULT ARRAY['', '']::TEXT[],
    "statusText" TEXT NOT NULL DEFAULT '',
    "situation" JSONB,
    "liveSummary" JSONB,
    "innings" JSONB NOT NULL DEFAULT '[]',

    CONSTRAINT "Match_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "MatchEvent" (
    "matchId" TEXT NOT NULL,
    "id" TEXT NOT NULL,
    "sequence" SERIAL NOT NULL,
    "data" JSONB NOT NULL,
    "isRemoved" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "MatchEvent_pkey" PRIMARY KEY ("matchId","id")
);

-- CreateIndex
CREATE INDEX "Match_status_startsAt_id_idx" ON "Match"("status", "startsAt", "id");

-- AddForeignKey
ALTER TABLE "MatchEvent" ADD CONSTRAINT "MatchEvent_matchId_fkey" FOREIGN KEY ("matchId") REFERENCES "Match"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Match" ADD CONSTRAINT "Match_two_sides_check"
  CHECK (cardinality("teams") = 2 AND cardinality("scores") = 2);
