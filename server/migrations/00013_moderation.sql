-- +goose Up
-- Every kind of item that can be reported, in one shape. xmin changes with every update of a row.
CREATE VIEW moderation_targets (
    target_type, target_id, owner_id, parent_id, title, body, photo_keys,
    status, reject_reason, hidden_at, hidden_reason, created_at, revision
) AS
SELECT 'post'::text, id, author_id, NULL::uuid, title, body::text, photo_keys,
    ''::text, NULL::text, hidden_at, hidden_reason, created_at, xmin::text
FROM build_posts
UNION ALL
SELECT 'answer', id, author_id, post_id, (SELECT title FROM build_posts WHERE id = post_id), body::text, '{}',
    '', NULL, hidden_at, hidden_reason, created_at, xmin::text
FROM answers
UNION ALL
SELECT 'event', id, submitter_id, NULL, name::text, concat_ws(E'\n', url, nullif(description, '')), '{}',
    status, reject_reason, hidden_at, hidden_reason, created_at, xmin::text
FROM events
UNION ALL
SELECT 'place', id, submitter_id, NULL, name::text, concat_ws(E'\n', url, nullif(description, '')), photo_keys,
    status, reject_reason, hidden_at, hidden_reason, created_at, xmin::text
FROM places
UNION ALL
SELECT 'review', id, author_id, place_id, (SELECT name::text FROM places WHERE id = place_id), body::text, '{}',
    '', NULL, hidden_at, hidden_reason, created_at, xmin::text
FROM reviews
UNION ALL
SELECT 'listing', id, seller_id, NULL, title::text, description::text, photo_keys,
    status, NULL, hidden_at, hidden_reason, created_at, xmin::text
FROM listings
UNION ALL
SELECT 'user', id, id, NULL, display_name, bio, array_remove(ARRAY[avatar_key], NULL),
    status, NULL, hidden_at, hidden_reason, created_at, xmin::text
FROM users;

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    -- NULL if the server filed the report or the reporter deleted the account.
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    target_type text NOT NULL CHECK (target_type IN ('post', 'answer', 'event', 'place', 'review', 'listing', 'user')),
    target_id uuid NOT NULL,
    reason text NOT NULL CHECK (reason IN ('spam', 'fake', 'offensive', 'other', 'duplicate_photo', 'possible_dealer')),
    note varchar(2000),
    status text NOT NULL CHECK (status IN ('open', 'resolved')),
    messages jsonb,
    photo_match jsonb,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_open ON reports (target_id, target_type, reporter_id) WHERE status = 'open';
CREATE INDEX reports_target ON reports (target_id);
CREATE INDEX reports_reporter ON reports (reporter_id);

-- Replaces ON DELETE CASCADE for target_id. The trigger's argument is the target_type.
-- +goose StatementBegin
CREATE FUNCTION delete_reports() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM reports WHERE target_id = OLD.id AND target_type = TG_ARGV[0];
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER build_posts_reports AFTER DELETE ON build_posts FOR EACH ROW EXECUTE FUNCTION delete_reports('post');
CREATE TRIGGER answers_reports AFTER DELETE ON answers FOR EACH ROW EXECUTE FUNCTION delete_reports('answer');
CREATE TRIGGER events_reports AFTER DELETE ON events FOR EACH ROW EXECUTE FUNCTION delete_reports('event');
CREATE TRIGGER places_reports AFTER DELETE ON places FOR EACH ROW EXECUTE FUNCTION delete_reports('place');
CREATE TRIGGER reviews_reports AFTER DELETE ON reviews FOR EACH ROW EXECUTE FUNCTION delete_reports('review');
CREATE TRIGGER listings_reports AFTER DELETE ON listings FOR EACH ROW EXECUTE FUNCTION delete_reports('listing');
CREATE TRIGGER users_reports AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_reports('user');

CREATE TABLE moderation_actions (
    id uuid PRIMARY KEY,
    action text NOT NULL CHECK (action IN (
        'approve', 'reject', 'hide', 'restore', 'dismiss', 'suspend', 'unsuspend', 'edit', 'delete'
    )),
    target_type text NOT NULL CHECK (target_type IN ('post', 'answer', 'event', 'place', 'review', 'listing', 'user')),
    -- An action outlives its target, so it has no foreign key to it and copies its title.
    target_id uuid NOT NULL,
    title text NOT NULL,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    reason varchar(500),
    is_automatic boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX moderation_actions_newest ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_target ON moderation_actions (target_id);
CREATE INDEX moderation_actions_owner ON moderation_actions (owner_id);
CREATE INDEX moderation_actions_moderator ON moderation_actions (moderator_id);

-- The four 16-bit bands of the perceptual hash, for the duplicate photo search.
CREATE INDEX media_hash_band_0 ON media ((perceptual_hash & 65535));
CREATE INDEX media_hash_band_1 ON media (((perceptual_hash >> 16) & 65535));
CREATE INDEX media_hash_band_2 ON media (((perceptual_hash >> 32) & 65535));
CREATE INDEX media_hash_band_3 ON media (((perceptual_hash >> 48) & 65535));
