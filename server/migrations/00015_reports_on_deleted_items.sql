-- +goose Up
-- A copy of the reported item, if it was deleted while the report was open. The report's target is
-- then the item's author. Resolving the report erases the copy.
ALTER TABLE reports ADD deleted_item jsonb;

-- One member can have open reports on several deleted items of the same author.
DROP INDEX reports_open;
CREATE UNIQUE INDEX reports_one_open ON reports (target_id, target_type, reporter_id)
WHERE status = 'open' AND deleted_item IS NULL;
CREATE INDEX reports_open ON reports (target_id, target_type, created_at) WHERE status = 'open';

-- Moves an item's open reports to its author, before delete_reports removes the rest.
-- The join finds no author while the account itself is being deleted.
-- +goose StatementBegin
CREATE FUNCTION move_reports_to_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE reports
    SET target_type = 'user',
        target_id = users.id,
        deleted_item = jsonb_build_object('targetType', item.target_type, 'title', coalesce(item.title, ''), 'body', item.body)
    FROM moderation_targets AS item JOIN users ON users.id = item.owner_id
    WHERE (item.target_type, item.target_id) = (TG_ARGV[0], OLD.id)
        AND (reports.target_type, reports.target_id, reports.status) = (TG_ARGV[0], OLD.id, 'open');
    RETURN OLD;
END
$$;
-- +goose StatementEnd

-- Events and places have no such trigger, because only a moderator can delete a public one.
CREATE TRIGGER build_posts_open_reports BEFORE DELETE ON build_posts FOR EACH ROW EXECUTE FUNCTION move_reports_to_author('post');
CREATE TRIGGER answers_open_reports BEFORE DELETE ON answers FOR EACH ROW EXECUTE FUNCTION move_reports_to_author('answer');
CREATE TRIGGER reviews_open_reports BEFORE DELETE ON reviews FOR EACH ROW EXECUTE FUNCTION move_reports_to_author('review');
CREATE TRIGGER listings_open_reports BEFORE DELETE ON listings FOR EACH ROW EXECUTE FUNCTION move_reports_to_author('listing');
