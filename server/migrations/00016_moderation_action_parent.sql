-- +goose Up
-- The build post of an answer or the place of a review.
ALTER TABLE moderation_actions ADD parent_id uuid;

UPDATE moderation_actions SET parent_id = item.parent_id
FROM moderation_targets AS item
WHERE (item.target_type, item.target_id) = (moderation_actions.target_type, moderation_actions.target_id);
