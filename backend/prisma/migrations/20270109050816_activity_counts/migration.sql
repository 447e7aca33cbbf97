-- CreateEnum
CREATE TYPE "ActivityKind" AS ENUM ('reactions', 'votes', 'packCompletions');

-- CreateTable
CREATE TABLE "ActivityCount" (
    "date" DATE NOT NULL,
    "kind" "ActivityKind" NOT NULL,
    "backendPid" INTEGER NOT NULL,
    "count" INTEGER NOT NULL,

    CONSTRAINT "ActivityCount_pkey" PRIMARY KEY ("date","kind","backendPid")
);

-- The argument is the ActivityKind. A deletion subtracts from the day of the deleted row. The
-- triggers run once per statement, so a bulk write updates each counter once.
CREATE FUNCTION update_activity_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  dates date[];
BEGIN
  IF TG_TABLE_NAME = 'PackCompletion' THEN
    dates := ARRAY(SELECT date FROM changed);
  ELSE
    dates := ARRAY(SELECT ("createdAt" AT TIME ZONE INTERVAL '+05:45')::date FROM changed);
  END IF;
  INSERT INTO "ActivityCount" AS stored (date, kind, "backendPid", count)
  SELECT date, TG_ARGV[0]::"ActivityKind", pg_backend_pid(),
    CASE TG_OP WHEN 'INSERT' THEN count(*) ELSE -count(*) END
  FROM unnest(dates) AS date GROUP BY date
  ON CONFLICT (date, kind, "backendPid") DO UPDATE SET count = stored.count + excluded.count;
  RETURN NULL;
END;
$$;

CREATE TRIGGER count_inserts AFTER INSERT ON "Reaction" REFERENCING NEW TABLE AS changed
EXECUTE FUNCTION update_activity_count('reactions');
CREATE TRIGGER count_deletes AFTER DELETE ON "Reaction" REFERENCING OLD TABLE AS changed
EXECUTE FUNCTION update_activity_count('reactions');

CREATE TRIGGER count_inserts AFTER INSERT ON "Vote" REFERENCING NEW TABLE AS changed
EXECUTE FUNCTION update_activity_count('votes');
CREATE TRIGGER count_deletes AFTER DELETE ON "Vote" REFERENCING OLD TABLE AS changed
EXECUTE FUNCTION update_activity_count('votes');

CREATE TRIGGER count_inserts AFTER INSERT ON "PackCompletion" REFERENCING NEW TABLE AS changed
EXECUTE FUNCTION update_activity_count('packCompletions');
CREATE TRIGGER count_deletes AFTER DELETE ON "PackCompletion" REFERENCING OLD TABLE AS changed
EXECUTE FUNCTION update_activity_count('packCompletions');

INSERT INTO "ActivityCount" (date, kind, "backendPid", count)
SELECT date, kind::"ActivityKind", 0, count(*) FROM (
  SELECT date, 'packCompletions' AS kind FROM "PackCompletion"
  UNION ALL SELECT ("createdAt" AT TIME ZONE INTERVAL '+05:45')::date, 'reactions' FROM "Reaction"
  UNION ALL SELECT ("createdAt" AT TIME ZONE INTERVAL '+05:45')::date, 'votes' FROM "Vote"
) activity GROUP BY date, kind;
