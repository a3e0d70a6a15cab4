package mailtest

import (
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"time"
)

// Message is a received mail with its parts decoded.
type Message struct {
	To         string      `json:"to"`
	Subject    string      `json:"subject"`
	Text       string      `json:"text"`
	HTML       string      `json:"html"`
	Header     mail.Header `json:"header"`
	ReceivedAt time.Time   `json:"receivedAt"`
}

// parseMessage expects the structure that mail.Sender writes: a text part, then an HTML part.
func parseMessage(recipient string, reader io.Reader) (Message, error) {
	raw, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse mail: %w", err)
	}
	message := Message{To: recipient, Header: raw.Header, ReceivedAt: time.Now()}
	message.Subject, err = new(mime.WordDecoder).DecodeHeader(raw.Header.Get("Subject"))
	if err != nil {
		return Message{}, fmt.Errorf("decode Subject: %w", err)
	}
	_, parameters, err := mime.ParseMediaType(raw.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, fmt.Errorf("parse Content-Type: %w", err)
	}
	parts := multipart.NewReader(raw.Body, parameters["boundary"])
	if message.Text, err = readNextPart(parts); err != nil {
		return Message{}, fmt.Errorf("read text part: %w", err)
	}
	if message.HTML, err = readNextPart(parts); err != nil {
		return Message{}, fmt.Errorf("read HTML part: %w", err)
	}
	return message, nil
}

func readNextPart(parts *multipart.Reader) (string, error) {
	part, err := parts.NextPart()
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(part)
	return string(content), err
}
