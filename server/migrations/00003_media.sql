-- +goose Up
CREATE TABLE media (
    key text PRIMARY KEY,
    -- The row outlives its owner until the clean-up job has removed the files.
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    blurhash text NOT NULL,
    perceptual_hash bigint,
    -- The last time that an item stopped using the photo.
    detached_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_owner ON media (owner_id);

-- Written only by sync_media_attachments.
CREATE TABLE media_attachments (
    media_key text NOT NULL REFERENCES media,
    target_type text NOT NULL CHECK (target_type IN ('post', 'place', 'listing', 'user')),
    target_id uuid NOT NULL,
    PRIMARY KEY (target_id, target_type, media_key)
);
CREATE INDEX media_attachments_key ON media_attachments (media_key);

-- Mirrors a row's photo_keys or avatar_key. The trigger's argument is the target_type.
-- +goose StatementBegin
CREATE FUNCTION sync_media_attachments() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    current_keys text[];
BEGIN
    IF TG_OP = 'DELETE' THEN
        current_keys := '{}';
    ELSIF TG_ARGV[0] = 'user' THEN
        current_keys := array_remove(ARRAY[NEW.avatar_key], NULL);
    ELSE
        current_keys := NEW.photo_keys;
    END IF;

    IF TG_OP <> 'INSERT' THEN
        WITH removed AS (
            DELETE FROM media_attachments
            WHERE target_id = OLD.id AND target_type = TG_ARGV[0] AND media_key <> ALL (current_keys)
            RETURNING media_key
        )
        UPDATE media SET detached_at = now() WHERE key IN (SELECT media_key FROM removed);
    END IF;

    IF cardinality(current_keys) > 0 THEN
        INSERT INTO media_attachments (media_key, target_type, target_id)
        SELECT unnest(current_keys), TG_ARGV[0], NEW.id
        ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER users_media AFTER INSERT OR UPDATE OF avatar_key OR DELETE ON users
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments('user');
