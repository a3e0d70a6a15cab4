-- +goose Up
CREATE TABLE notifications (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN (
        'answer_created', 'answer_accepted', 'approved', 'rejected', 'hidden', 'restored', 'suspended', 'unsuspended'
    )),
    target_type text NOT NULL CHECK (target_type IN ('post', 'answer', 'event', 'place', 'review', 'listing', 'user')),
    -- A notification outlives its target, so it has no foreign key to it and copies its title.
    target_id uuid NOT NULL,
    parent_id uuid,
    title text NOT NULL,
    actor_id uuid REFERENCES users ON DELETE CASCADE,
    reason text,
    is_automatic boolean NOT NULL DEFAULT false,
    is_read boolean NOT NULL DEFAULT false,
    PRIMARY KEY (user_id, created_at, id)
);
CREATE INDEX notifications_actor ON notifications (actor_id);
