-- +goose Up
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    listing_id uuid REFERENCES listings ON DELETE SET NULL,
    -- NULL in a direct conversation. It outlives the listing.
    listing_title text,
    -- The member who opened the conversation.
    buyer_id uuid REFERENCES users ON DELETE SET NULL,
    seller_id uuid REFERENCES users ON DELETE SET NULL CHECK (seller_id <> buyer_id),
    last_sequence integer NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (listing_id, buyer_id)
);
CREATE UNIQUE INDEX conversations_direct ON conversations (least(buyer_id, seller_id), greatest(buyer_id, seller_id))
WHERE listing_title IS NULL AND buyer_id IS NOT NULL AND seller_id IS NOT NULL;
CREATE INDEX conversations_buyer ON conversations (buyer_id, created_at);
CREATE INDEX conversations_seller ON conversations (seller_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    sequence integer NOT NULL,
    client_id varchar(64) NOT NULL,
    body varchar(2000) NOT NULL CHECK (body <> ''),
    UNIQUE (conversation_id, sequence),
    UNIQUE (sender_id, conversation_id, client_id)
);

CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    other_user_id uuid REFERENCES users ON DELETE SET NULL,
    last_message_id uuid,
    -- NULL while the conversation is empty and this member has not opened it.
    last_message_at timestamptz,
    -- When the oldest unread message arrived. NULL once it is read or its mail is queued.
    mail_pending_since timestamptz,
    unread_count integer NOT NULL CHECK (unread_count >= 0),
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_inbox ON conversation_members (user_id, last_message_at, conversation_id);
CREATE INDEX conversation_members_other_user ON conversation_members (other_user_id);
CREATE INDEX conversation_members_mail ON conversation_members (mail_pending_since) WHERE mail_pending_since IS NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION copy_listing_title() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE conversations SET listing_title = NEW.title WHERE listing_id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER listings_title AFTER UPDATE OF title ON listings
FOR EACH ROW WHEN (OLD.title <> NEW.title) EXECUTE FUNCTION copy_listing_title();

-- +goose StatementBegin
CREATE FUNCTION delete_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM conversations WHERE id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- Nobody can read a conversation once both accounts are deleted.
CREATE TRIGGER conversations_orphaned AFTER UPDATE OF buyer_id, seller_id ON conversations
FOR EACH ROW WHEN (NEW.buyer_id IS NULL AND NEW.seller_id IS NULL) EXECUTE FUNCTION delete_conversation();
