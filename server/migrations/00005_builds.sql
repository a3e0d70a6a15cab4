-- +goose Up
CREATE TABLE build_posts (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    -- update_answer_summary derives these two columns from the visible answers.
    answer_count bigint NOT NULL DEFAULT 0,
    accepted_answer_id uuid,
    title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 100),
    category text NOT NULL CHECK (category IN (
        'kitchen', 'heating', 'solar', 'ventilation', 'sleeping', 'security', 'electrical', 'water', 'insulation', 'other'
    )),
    is_question boolean NOT NULL,
    photo_keys text[] NOT NULL CHECK (cardinality(photo_keys) BETWEEN 1 AND 10),
    cover_blurhash text NOT NULL,
    hidden_at timestamptz,
    hidden_reason text,
    body varchar(5000) NOT NULL
);
CREATE UNIQUE INDEX build_posts_newest ON build_posts (created_at, id);
CREATE INDEX build_posts_category_newest ON build_posts (category, created_at, id);
CREATE INDEX build_posts_most_answered ON build_posts (answer_count, created_at, id);
CREATE INDEX build_posts_category_most_answered ON build_posts (category, answer_count, created_at, id);
CREATE INDEX build_posts_unanswered ON build_posts (created_at, id) WHERE is_question AND answer_count = 0;
CREATE INDEX build_posts_author ON build_posts (author_id, created_at, id);

CREATE TRIGGER build_posts_media AFTER INSERT OR UPDATE OF photo_keys OR DELETE ON build_posts
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments('post');

-- A separate table, because each change of answer_count would otherwise rewrite the trigram index.
-- Its key is the feed's order, so that a search for a common term scans this table alone.
CREATE TABLE build_post_search (
    created_at timestamptz NOT NULL,
    id uuid NOT NULL,
    search_text text NOT NULL,
    PRIMARY KEY (created_at, id),
    FOREIGN KEY (created_at, id) REFERENCES build_posts (created_at, id) ON DELETE CASCADE
);
CREATE INDEX build_post_search_text ON build_post_search USING gin (search_text gin_trgm_ops);
ALTER TABLE build_post_search ALTER search_text SET STATISTICS 500;

-- +goose StatementBegin
CREATE FUNCTION update_build_post_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO build_post_search (created_at, id, search_text)
    VALUES (NEW.created_at, NEW.id, normalize_search_text(' ' || NEW.title || ' ' || NEW.body))
    ON CONFLICT (created_at, id) DO UPDATE SET search_text = excluded.search_text;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER build_posts_search AFTER INSERT OR UPDATE OF title, body ON build_posts
FOR EACH ROW EXECUTE FUNCTION update_build_post_search();

CREATE TABLE answers (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES build_posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body varchar(3000) NOT NULL CHECK (body <> ''),
    is_accepted boolean NOT NULL DEFAULT false,
    sort_rank smallint GENERATED ALWAYS AS (CASE WHEN is_accepted THEN 0 ELSE 1 END) STORED,
    hidden_at timestamptz,
    hidden_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX answers_post ON answers (post_id, sort_rank, created_at, id);
CREATE INDEX answers_author ON answers (author_id, is_accepted);
CREATE UNIQUE INDEX answers_one_accepted ON answers (post_id) WHERE is_accepted;

-- +goose StatementBegin
CREATE FUNCTION update_answer_summary() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    was_visible boolean := TG_OP <> 'INSERT' AND OLD.hidden_at IS NULL;
    is_visible boolean := TG_OP <> 'DELETE' AND NEW.hidden_at IS NULL;
BEGIN
    UPDATE build_posts
    SET answer_count = answer_count + is_visible::int - was_visible::int,
        accepted_answer_id = CASE
            WHEN is_visible AND NEW.is_accepted THEN NEW.id
            ELSE nullif(accepted_answer_id, OLD.id)
        END
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER answers_summary AFTER INSERT OR UPDATE OF hidden_at, is_accepted OR DELETE ON answers
FOR EACH ROW EXECUTE FUNCTION update_answer_summary();
