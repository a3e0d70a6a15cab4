-- +goose Up
CREATE TABLE listings (
    id uuid PRIMARY KEY,
    seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    price bigint NOT NULL CHECK (price BETWEEN 0 AND 1000000000),
    currency text NOT NULL CHECK (currency IN ('EUR', 'GBP', 'CHF', 'SEK', 'NOK', 'DKK', 'PLN', 'CZK')),
    kind text NOT NULL CHECK (kind IN ('van', 'part', 'gear', 'rental')),
    status text NOT NULL CHECK (status IN ('active', 'sold', 'rented')),
    condition text NOT NULL CHECK (condition IN ('new', 'used', 'na')),
    title varchar(100) NOT NULL CHECK (title <> ''),
    country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    city varchar(100) NOT NULL CHECK (city <> ''),
    photo_keys text[] NOT NULL CHECK (cardinality(photo_keys) BETWEEN 1 AND 12),
    cover_blurhash text NOT NULL,
    available_from date,
    available_to date CHECK (available_to >= available_from),
    hidden_at timestamptz,
    hidden_reason text,
    -- The centre of the town, never the seller's position.
    lat double precision,
    lon double precision,
    year integer,
    mileage_km integer,
    seat_count integer,
    berth_count integer,
    description varchar(5000) NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_search_text(' ' || title || ' ' || city || ' ' || description)) STORED,
    CHECK (num_nonnulls(available_from, available_to) = CASE kind WHEN 'rental' THEN 2 ELSE 0 END)
);
CREATE INDEX listings_newest ON listings (created_at, id) WHERE status = 'active';
CREATE INDEX listings_kind_newest ON listings (kind, created_at, id) WHERE status = 'active';
CREATE INDEX listings_country_newest ON listings (country, kind, created_at, id) WHERE status = 'active';
CREATE INDEX listings_price ON listings (currency, price, id) WHERE status = 'active';
CREATE INDEX listings_kind_price ON listings (kind, currency, price, id) WHERE status = 'active';
CREATE INDEX listings_country_price ON listings (country, kind, currency, price, id) WHERE status = 'active';
CREATE INDEX listings_availability ON listings (created_at, id, available_from, available_to)
WHERE status = 'active' AND kind = 'rental';
CREATE INDEX listings_seller ON listings (seller_id, created_at, id);
CREATE INDEX listings_search ON listings USING gin (search_text gin_trgm_ops);
ALTER TABLE listings ALTER search_text SET STATISTICS 500;

CREATE TRIGGER listings_media AFTER INSERT OR UPDATE OF photo_keys OR DELETE ON listings
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments('listing');
