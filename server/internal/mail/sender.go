// Package mail sends branded messages through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// ErrRecipientRefused reports that the SMTP server permanently refused Message.To.
var ErrRecipientRefused = errors.New("SMTP server refused the recipient")

// Sender delivers messages. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates its arguments without connecting. An smtp:// URL requires STARTTLS except on
// loopback, and an smtps:// URL uses implicit TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", from, err)
	}
	server, err := url.Parse(smtpURL)
	if err != nil || server.Hostname() == "" || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		// The URL can contain a password, so neither it nor the parse error is quoted.
		return nil, errors.New("SMTP URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	options := append(getTransportOptions(server), getAuthOptions(server)...)
	client, err := gomail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for %s: %w", server.Host, err)
	}
	return &Sender{client: client, from: fromAddress}, nil
}

// Send delivers message on a new connection. Its errors contain no address and can be logged.
func (s *Sender) Send(ctx context.Context, message Message) error {
	encoded, err := message.encode(s.from)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, encoded)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
			return fmt.Errorf("%w with status %d", ErrRecipientRefused, sendError.ErrorCode())
		}
		return fmt.Errorf("send mail: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func getTransportOptions(server *url.URL) []gomail.Option {
	security, port := gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.DefaultPortTLS
	switch {
	case server.Scheme == "smtps":
		security, port = gomail.WithSSL(), gomail.DefaultPortSSL
	case isPlaintext(server):
		security = gomail.WithTLSPolicy(gomail.NoTLS)
	}
	if explicitPort, err := strconv.Atoi(server.Port()); err == nil {
		port = explicitPort
	}
	return []gomail.Option{security, gomail.WithPort(port)}
}

func getAuthOptions(server *url.URL) []gomail.Option {
	if server.User == nil {
		return nil
	}
	mechanism := gomail.SMTPAuthAutoDiscover
	if isPlaintext(server) {
		// Discovery excludes PLAIN on an unencrypted connection.
		mechanism = gomail.SMTPAuthPlainNoEnc
	}
	password, _ := server.User.Password()
	return []gomail.Option{
		gomail.WithSMTPAuth(mechanism),
		gomail.WithUsername(server.User.Username()),
		gomail.WithPassword(password),
	}
}

func isPlaintext(server *url.URL) bool {
	host := server.Hostname()
	return server.Scheme == "smtp" && (host == "localhost" || net.ParseIP(host).IsLoopback())
}
