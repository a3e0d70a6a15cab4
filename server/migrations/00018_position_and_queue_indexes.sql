-- +goose Up
CREATE INDEX events_position ON events (floor(lon * 4), lat);
CREATE INDEX reports_oldest ON reports (created_at, target_id) WHERE status = 'open';
