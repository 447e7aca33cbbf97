-- All five counts share one row, so concurrent changes of reaction cannot deadlock.
CREATE FUNCTION update_reaction_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added text := coalesce(NEW.type::text, '');
  removed text := coalesce(OLD.type::text, '');
BEGIN
  IF added = removed THEN
    RETURN NULL;
  END IF;
  IF TG_OP = 'INSERT' AND NOT EXISTS (SELECT FROM "ReactionCount" WHERE "storyId" = NEW."storyId") THEN
    INSERT INTO "ReactionCount" ("storyId") VALUES (NEW."storyId") ON CONFLICT DO NOTHING;
  END IF;
  UPDATE "ReactionCount" SET
    "like" = "like" + (added = 'like')::int - (removed = 'like')::int,
    love = love + (added = 'love')::int - (removed = 'love')::int,
    haha = haha + (added = 'haha')::int - (removed = 'haha')::int,
    angry = angry + (added = 'angry')::int - (removed = 'angry')::int,
    sad = sad + (added = 'sad')::int - (removed = 'sad')::int
  WHERE "storyId" = coalesce(NEW."storyId", OLD."storyId");
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_reaction_count AFTER INSERT OR UPDATE OR DELETE ON "Reaction"
FOR EACH ROW EXECUTE FUNCTION update_reaction_count();
