-- Every write updates a counter here. Counters need not survive a crash, so they skip the WAL.
ALTER TABLE "RateLimit" SET UNLOGGED;
