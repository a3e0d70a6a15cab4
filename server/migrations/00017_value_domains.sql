-- +goose Up
-- Posting an answer writes both tables. PostgreSQL parses a table's CHECK constraints again for every
-- statement, but caches those of a domain.
CREATE DOMAIN build_category AS text CHECK (VALUE IN (
    'kitchen', 'heating', 'solar', 'ventilation', 'sleeping', 'security', 'electrical', 'water', 'insulation', 'other'
));
ALTER TABLE build_posts DROP CONSTRAINT build_posts_category_check, ALTER category TYPE build_category;

CREATE DOMAIN notification_kind AS text CHECK (VALUE IN (
    'answer_created', 'answer_accepted', 'approved', 'rejected', 'hidden', 'restored', 'suspended', 'unsuspended'
));
CREATE DOMAIN notification_target_type AS text CHECK (VALUE IN ('post', 'answer', 'event', 'place', 'review', 'listing', 'user'));
ALTER TABLE notifications
    DROP CONSTRAINT notifications_kind_check, ALTER kind TYPE notification_kind,
    DROP CONSTRAINT notifications_target_type_check, ALTER target_type TYPE notification_target_type;

-- Changing a column's type discards its statistics.
ANALYZE build_posts (category);
