-- +goose Up
CREATE TABLE events (
    id uuid PRIMARY KEY,
    submitter_id uuid REFERENCES users ON DELETE SET NULL,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    -- Maintained by update_attendee_count.
    attendee_count bigint NOT NULL DEFAULT 0,
    kind text NOT NULL CHECK (kind IN ('show', 'meetup')),
    country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    name varchar(100) NOT NULL CHECK (name <> ''),
    venue varchar(100) NOT NULL CHECK (venue <> ''),
    reject_reason text,
    hidden_at timestamptz,
    hidden_reason text,
    keywords text[] NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_search_text(' ' || name || ' ' || join_words(keywords))) STORED,
    url text,
    description varchar(5000) NOT NULL,
    created_at timestamptz NOT NULL
);
-- The trailing end_date lets a scan skip past events without reading their rows.
CREATE INDEX events_start ON events (start_date, id, end_date);
CREATE INDEX events_country_start ON events (country, start_date, id, end_date);
CREATE INDEX events_duration ON events ((end_date - start_date));
CREATE INDEX events_submitter ON events (submitter_id, created_at, id);
CREATE INDEX events_pending ON events (created_at, id) WHERE status = 'pending';
CREATE INDEX events_search ON events USING gin (search_text gin_trgm_ops);
ALTER TABLE events ALTER search_text SET STATISTICS 500;

CREATE TABLE attendances (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_listed boolean NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, event_id)
);
CREATE INDEX attendances_event ON attendances (event_id, created_at, user_id);

-- +goose StatementBegin
CREATE FUNCTION update_attendee_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE events
    SET attendee_count = attendee_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.event_id, OLD.event_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER attendances_count AFTER INSERT OR DELETE ON attendances
FOR EACH ROW EXECUTE FUNCTION update_attendee_count();
