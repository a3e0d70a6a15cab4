package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/mail/mailtest"
)

const fromAddress = "Vanfolk <mail@vanfolk.example>"

func startSender(t *testing.T) (*Sender, *mailtest.Sink) {
	t.Helper()
	sink, err := mailtest.StartSink()
	require.NoError(t, err)
	t.Cleanup(sink.Close)
	sender, err := NewSender(sink.URL(), fromAddress)
	require.NoError(t, err)
	return sender, sink
}

func deliverMessage(t *testing.T, message Message) mailtest.Message {
	t.Helper()
	sender, sink := startSender(t)
	message.To = "ida@example.org"
	require.NoError(t, sender.Send(t.Context(), message))
	received := sink.ListMessagesTo(message.To)
	require.Len(t, received, 1)
	return received[0]
}

func TestSendRendersTheContentInBothParts(t *testing.T) {
	received := deliverMessage(t, Message{
		Subject:    "Grüße aus Tromsø",
		Paragraphs: []string{"Schöne Reise"},
		Action:     &Link{Label: "Open", URL: "https://vanfolk.example/sign-in?code=ABC"},
		Code:       &Code{Label: "Code", Value: "ABCDE"},
	})

	assert.Equal(t, "Grüße aus Tromsø", received.Subject)
	for _, expected := range []string{"Schöne Reise", "https://vanfolk.example/sign-in?code=ABC", "ABCDE"} {
		assert.Contains(t, received.Text, expected)
		assert.Contains(t, received.HTML, expected)
	}
}

func TestSendEscapesMarkupInTheHTMLPart(t *testing.T) {
	received := deliverMessage(t, Message{Heading: "B&B <Süd>"})

	assert.Contains(t, received.HTML, "B&amp;B &lt;Süd&gt;")
}

func TestSendKeepsALineBreakInsideTheSubject(t *testing.T) {
	received := deliverMessage(t, Message{Subject: "Roof box\r\nX-Extra: value"})

	assert.Empty(t, received.Header.Get("X-Extra"))
}

func TestSendAddsOneClickUnsubscribeHeaders(t *testing.T) {
	received := deliverMessage(t, Message{Unsubscribe: &Link{Label: "Stop", URL: "https://vanfolk.example/u"}})

	assert.Equal(t, "<https://vanfolk.example/u>", received.Header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", received.Header.Get("List-Unsubscribe-Post"))
}

func TestSendReportsAPermanentRefusal(t *testing.T) {
	sender, sink := startSender(t)
	sink.RefuseNextRecipient(550)

	err := sender.Send(t.Context(), Message{To: "ida@example.org"})

	assert.ErrorIs(t, err, ErrRecipientRefused)
}

func TestSendOmitsTheRecipientFromErrors(t *testing.T) {
	sender, sink := startSender(t)
	for _, status := range []int{451, 550} {
		sink.RefuseNextRecipient(status)

		err := sender.Send(t.Context(), Message{To: "ida@example.org"})

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "ida@")
	}
}

func TestNewSenderRequiresTLSExceptOnLoopback(t *testing.T) {
	for smtpURL, expectedPolicy := range map[string]string{
		"smtp://mail.vanfolk.example": "TLSMandatory",
		"smtp://localhost:2525":       "NoTLS",
		"smtp://127.0.0.1:2525":       "NoTLS",
	} {
		sender, err := NewSender(smtpURL, fromAddress)

		require.NoError(t, err)
		assert.Equal(t, expectedPolicy, sender.client.TLSPolicy(), smtpURL)
	}
}

func TestNewSenderDefaultsThePortByScheme(t *testing.T) {
	for smtpURL, expectedAddress := range map[string]string{
		"smtp://mail.vanfolk.example":       "mail.vanfolk.example:587",
		"smtps://mail.vanfolk.example":      "mail.vanfolk.example:465",
		"smtps://mail.vanfolk.example:2465": "mail.vanfolk.example:2465",
	} {
		sender, err := NewSender(smtpURL, fromAddress)

		require.NoError(t, err)
		assert.Equal(t, expectedAddress, sender.client.ServerAddr())
	}
}

func TestNewSenderRefusesAnInvalidURLWithoutQuotingIt(t *testing.T) {
	for _, smtpURL := range []string{"https://user:secret@host", "smtp://user:secret@host:port", "secret"} {
		_, err := NewSender(smtpURL, fromAddress)

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "secret")
	}
}
