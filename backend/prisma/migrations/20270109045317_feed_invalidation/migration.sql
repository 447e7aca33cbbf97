-- Tells every server process which cached feed pages to drop. The payload is the publication time
-- of the changed story in epoch milliseconds, or "all".
CREATE FUNCTION notify_story_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'published' THEN
    PERFORM pg_notify('feed_change', (extract(epoch FROM OLD."publishedAt") * 1000)::bigint::text);
  END IF;
  IF NEW.status = 'published' THEN
    PERFORM pg_notify('feed_change', (extract(epoch FROM NEW."publishedAt") * 1000)::bigint::text);
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER notify_story_change AFTER INSERT OR UPDATE OR DELETE ON "Story"
FOR EACH ROW EXECUTE FUNCTION notify_story_change();

-- An author's name and deletion show in the feed, and erasing any member changes reaction counts.
CREATE FUNCTION notify_author_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR EXISTS (SELECT FROM "Story" WHERE "authorId" = OLD.id) THEN
    PERFORM pg_notify('feed_change', 'all');
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER notify_author_change AFTER UPDATE OF "displayName", "deletedAt" OR DELETE ON "User"
FOR EACH ROW EXECUTE FUNCTION notify_author_change();
