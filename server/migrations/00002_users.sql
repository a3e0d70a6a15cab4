-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text UNIQUE,
    -- Empty until profile setup.
    display_name text NOT NULL CHECK (display_name = '' OR char_length(display_name) BETWEEN 2 AND 40),
    avatar_key text,
    public_avatar_key text GENERATED ALWAYS AS (CASE WHEN hidden_at IS NULL THEN avatar_key END) STORED,
    bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 300),
    country text CHECK (country ~ '^[A-Z]{2}$'),
    van_type text NOT NULL DEFAULT 'other' CHECK (van_type IN ('diy', 'factory', 'caravan', 'offroad', 'other')),
    vehicle_height_m double precision CHECK (vehicle_height_m > 0),
    vehicle_width_m double precision CHECK (vehicle_width_m > 0),
    vehicle_length_m double precision CHECK (vehicle_length_m > 0),
    vehicle_weight_t double precision CHECK (vehicle_weight_t > 0),
    language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'de', 'fr', 'nl')),
    is_message_mail_enabled boolean NOT NULL DEFAULT true,
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
    suspension_reason text,
    -- Hides the bio and the avatar.
    hidden_at timestamptz,
    hidden_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX users_suspended ON users (id) WHERE status = 'suspended';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);
