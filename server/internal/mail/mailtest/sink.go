// Package mailtest provides an SMTP server on loopback that keeps the mail it receives in memory.
package mailtest

import (
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Sink is a running SMTP server. It is safe for concurrent use.
type Sink struct {
	server     *smtp.Server
	listener   net.Listener
	serveGroup sync.WaitGroup

	mutex           sync.Mutex
	messages        []Message
	failureStatuses []int
}

// StartSink listens on a free loopback port.
func StartSink() (*Sink, error) {
	return StartSinkAt("127.0.0.1:0")
}

// StartSinkAt listens on address, so that a test can restart a sink on the same port.
func StartSinkAt(address string) (*Sink, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("start SMTP sink: %w", err)
	}
	sink := &Sink{listener: listener}
	sink.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{sink: sink}, nil
	}))
	sink.server.EnableSMTPUTF8 = true
	// Serve fails only when Close closes the listener.
	sink.serveGroup.Go(func() { _ = sink.server.Serve(listener) })
	return sink, nil
}

// URL returns the address to pass to mail.NewSender.
func (s *Sink) URL() string {
	return "smtp://" + s.listener.Addr().String()
}

// Close stops the server and its connections.
func (s *Sink) Close() {
	_ = s.listener.Close()
	s.serveGroup.Wait()
	_ = s.server.Close()
}

// Messages returns all received messages, oldest first.
func (s *Sink) Messages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messages...)
}

// ListMessagesTo returns the messages received for address, oldest first.
func (s *Sink) ListMessagesTo(address string) []Message {
	return slices.DeleteFunc(s.Messages(), func(message Message) bool {
		return !strings.EqualFold(message.To, address)
	})
}

// RefuseNextRecipient makes one RCPT command fail with the SMTP status.
func (s *Sink) RefuseNextRecipient(status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failureStatuses = append(s.failureStatuses, status)
}

type session struct {
	sink      *Sink
	recipient string
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	if statuses := s.sink.failureStatuses; len(statuses) > 0 {
		s.sink.failureStatuses = statuses[1:]
		return &smtp.SMTPError{Code: statuses[0], Message: "refused " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(s.recipient, reader)
	if err != nil {
		return err
	}
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.messages = append(s.sink.messages, message)
	return nil
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
