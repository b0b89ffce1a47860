-- Files to delete from the media directory. A file cannot take part in a transaction, so its key
-- is recorded here first, and the row is deleted only after the file is.
CREATE TABLE media_deletions (
    object_key   text PRIMARY KEY,
    delete_after timestamptz NOT NULL
);

CREATE FUNCTION queue_media_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO media_deletions (object_key, delete_after) VALUES (OLD.object_key, '-infinity')
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;

CREATE TRIGGER queue_deleted_media AFTER DELETE ON media
    FOR EACH ROW WHEN (OLD.removed_at IS NULL)
    EXECUTE FUNCTION queue_media_deletion();

CREATE TRIGGER queue_removed_media AFTER UPDATE OF removed_at ON media
    FOR EACH ROW WHEN (OLD.removed_at IS NULL AND NEW.removed_at IS NOT NULL)
    EXECUTE FUNCTION queue_media_deletion();
