-- +goose Up
CREATE TABLE places (
    id uuid PRIMARY KEY,
    submitter_id uuid REFERENCES users ON DELETE SET NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    created_at timestamptz NOT NULL,
    -- update_review_summary derives these two columns from the visible reviews.
    review_count bigint NOT NULL DEFAULT 0,
    rating_sum bigint NOT NULL DEFAULT 0,
    name varchar(100) NOT NULL CHECK (name <> ''),
    type text NOT NULL CHECK (type IN ('park', 'sleep', 'explore')),
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    town text NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_search_text(' ' || name || ' ' || town)) STORED,
    amenities text[] NOT NULL DEFAULT '{}'
        CHECK (amenities <@ '{water,dump_station,electricity,toilets,shower,wifi,dogs}'),
    photo_keys text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_keys) <= 10),
    cover_blurhash text NOT NULL DEFAULT '',
    is_free boolean,
    price_text varchar(100),
    max_height_m double precision CHECK (max_height_m > 0),
    max_width_m double precision CHECK (max_width_m > 0),
    max_length_m double precision CHECK (max_length_m > 0),
    max_weight_t double precision CHECK (max_weight_t > 0),
    max_stay_hours integer CHECK (max_stay_hours > 0),
    is_overnight_allowed boolean,
    url text,
    reject_reason text,
    hidden_at timestamptz,
    hidden_reason text,
    -- Identifies an imported place in later imports. NULL for a member's place.
    import_key text UNIQUE,
    -- An import does not overwrite an edited place.
    edited_at timestamptz,
    description varchar(5000) NOT NULL DEFAULT ''
);
-- The included columns let geocoding search an area without reading its rows.
CREATE INDEX places_position ON places (floor(lon * 4), lat) INCLUDE (lon, id, name, country, search_text, status, hidden_at);
CREATE INDEX places_submitter ON places (submitter_id, created_at, id) WHERE submitter_id IS NOT NULL;
CREATE INDEX places_pending ON places (created_at, id) WHERE status = 'pending';
CREATE INDEX places_search ON places USING gin (search_text gin_trgm_ops);

-- The condition saves an import one function call per row.
CREATE TRIGGER places_media_insert AFTER INSERT ON places
FOR EACH ROW WHEN (cardinality(NEW.photo_keys) > 0) EXECUTE FUNCTION sync_media_attachments('place');
CREATE TRIGGER places_media AFTER UPDATE OF photo_keys OR DELETE ON places
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments('place');

-- Keeps a later import from restoring a place that a moderator deleted.
CREATE TABLE deleted_place_imports (
    import_key text PRIMARY KEY
);

-- +goose StatementBegin
CREATE FUNCTION record_deleted_place_import() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_place_imports VALUES (OLD.import_key) ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER places_deleted_import AFTER DELETE ON places
FOR EACH ROW WHEN (OLD.import_key IS NOT NULL) EXECUTE FUNCTION record_deleted_place_import();

-- The public places of each 0.25° grid cell. Written only by update_place_cells.
CREATE TABLE place_cells (
    cell_column integer NOT NULL,
    cell_row integer NOT NULL,
    -- Integer microdegrees, so that repeated additions and subtractions do not drift.
    lat_sum bigint NOT NULL,
    lon_sum bigint NOT NULL,
    park_count integer NOT NULL,
    sleep_count integer NOT NULL,
    explore_count integer NOT NULL,
    place_count integer GENERATED ALWAYS AS (park_count + sleep_count + explore_count) STORED,
    country text NOT NULL,
    PRIMARY KEY (cell_column, cell_row, country)
);

-- Adds the rows of the transition table changed_places, times the trigger's argument: 1 or -1.
-- +goose StatementBegin
CREATE FUNCTION update_place_cells() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    factor integer := TG_ARGV[0];
BEGIN
    INSERT INTO place_cells AS cell
        (cell_column, cell_row, country, lat_sum, lon_sum, park_count, sleep_count, explore_count)
    SELECT floor(lon * 4), floor(lat * 4), country,
        factor * sum((lat * 1e6)::bigint),
        factor * sum((lon * 1e6)::bigint),
        factor * count(*) FILTER (WHERE type = 'park'),
        factor * count(*) FILTER (WHERE type = 'sleep'),
        factor * count(*) FILTER (WHERE type = 'explore')
    FROM changed_places
    WHERE status = 'approved' AND hidden_at IS NULL
    GROUP BY 1, 2, 3
    ORDER BY 1, 2, 3
    ON CONFLICT (cell_column, cell_row, country) DO UPDATE SET
        lat_sum = cell.lat_sum + excluded.lat_sum,
        lon_sum = cell.lon_sum + excluded.lon_sum,
        park_count = cell.park_count + excluded.park_count,
        sleep_count = cell.sleep_count + excluded.sleep_count,
        explore_count = cell.explore_count + excluded.explore_count;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER places_cells_insert AFTER INSERT ON places
REFERENCING NEW TABLE AS changed_places EXECUTE FUNCTION update_place_cells('1');
CREATE TRIGGER places_cells_update_new AFTER UPDATE ON places
REFERENCING NEW TABLE AS changed_places EXECUTE FUNCTION update_place_cells('1');
CREATE TRIGGER places_cells_update_old AFTER UPDATE ON places
REFERENCING OLD TABLE AS changed_places EXECUTE FUNCTION update_place_cells('-1');
CREATE TRIGGER places_cells_delete AFTER DELETE ON places
REFERENCING OLD TABLE AS changed_places EXECUTE FUNCTION update_place_cells('-1');

CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
    visit_month text COLLATE "C" NOT NULL CHECK (visit_month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
    hidden_at timestamptz,
    hidden_reason text,
    body varchar(2000) NOT NULL,
    UNIQUE (author_id, place_id)
);
CREATE INDEX reviews_place ON reviews (place_id, visit_month DESC, id DESC);

-- +goose StatementBegin
CREATE FUNCTION update_review_summary() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_rating integer := CASE WHEN TG_OP <> 'INSERT' AND OLD.hidden_at IS NULL THEN OLD.rating ELSE 0 END;
    new_rating integer := CASE WHEN TG_OP <> 'DELETE' AND NEW.hidden_at IS NULL THEN NEW.rating ELSE 0 END;
BEGIN
    UPDATE places
    SET review_count = review_count + (new_rating > 0)::int - (old_rating > 0)::int,
        rating_sum = rating_sum + new_rating - old_rating
    WHERE id = coalesce(NEW.place_id, OLD.place_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER reviews_summary AFTER INSERT OR UPDATE OF rating, hidden_at OR DELETE ON reviews
FOR EACH ROW EXECUTE FUNCTION update_review_summary();

CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (place_id, user_id)
);
CREATE INDEX favourites_user ON favourites (user_id, created_at, place_id);

-- Streets, house numbers and landmarks for geocoding.
CREATE TABLE addresses (
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    import_key text COLLATE "C" PRIMARY KEY,
    name text NOT NULL,
    town text NOT NULL,
    country text NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_search_text(' ' || name || ' ' || town)) STORED
);
CREATE INDEX addresses_position ON addresses (floor(lon * 4), lat);
CREATE INDEX addresses_search ON addresses USING gin (search_text gin_trgm_ops);
