-- +goose Up
CREATE TABLE trips (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    -- A stop copies its label and position, so it outlives the place or event that it refers to.
    stops jsonb NOT NULL,
    route jsonb NOT NULL,
    version integer NOT NULL,
    mutation_id uuid NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX trips_owner ON trips (owner_id, id);

-- These rows outlive their trip: a device can replay a save after any time offline,
-- and a restored trip must not reuse a version.
CREATE TABLE trip_mutations (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, trip_id, id)
);
