DROP FUNCTION queue_media_deletion CASCADE;
DROP TABLE media_deletions;
