package messages_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/mail/mailtest"
	"vanfolk/server/internal/services/messages"
)

// runReminders advances the clock, runs the periodic job and returns all mails sent so far.
func (f fixture) runReminders(elapsed time.Duration) []mailtest.Message {
	f.server.AdvanceClock(elapsed)
	f.server.RunPeriodicJob("messages:enqueue-reminders")
	return f.server.Mail.Messages()
}

func (f fixture) findMailLink(pathPrefix string) string {
	f.buyer.SendMessages(f.id, "Hello")
	return regexp.MustCompile(pathPrefix + `\S+`).FindString(f.runReminders(15 * time.Minute)[0].Text)
}

func TestMailIsSentAfter15UnreadMinutes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "First", "Second")

	assert.Empty(t, f.runReminders(14*time.Minute))
	assert.Len(t, f.runReminders(time.Minute), 1)
}

func TestUnreadConversationGetsNoSecondMail(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "First")
	f.runReminders(15 * time.Minute)

	f.buyer.SendMessages(f.id, "Second")

	assert.Len(t, f.runReminders(2*time.Hour), 1)
}

func TestReadingAllowsAnotherMail(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "First")
	f.runReminders(15 * time.Minute)

	f.markRead(f.seller, 1)
	f.buyer.SendMessages(f.id, "Second")

	assert.Len(t, f.runReminders(15*time.Minute), 2)
}

func TestMailIsInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.UpdateRow("users", f.seller.ID, apitest.JSON{"language": "de"})
	f.buyer.SendMessages(f.id, "Pay at escrow.example")

	f.runReminders(15 * time.Minute)

	actual := f.server.Mail.ListMessagesTo(f.seller.Email)[0]
	assert.Equal(t, "Mara hat dir geschrieben", actual.Subject)
	assert.Contains(t, actual.Text, "„Roof fan“")
}

func TestMailOmitsTheMessageText(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "Pay at escrow.example")

	f.runReminders(15 * time.Minute)

	actual := f.server.Mail.ListMessagesTo(f.seller.Email)[0]
	assert.NotContains(t, actual.Text, "escrow.example")
}

func TestNoMailIsSent(t *testing.T) {
	t.Parallel()
	for name, arrange := range map[string]func(fixture){
		"after reading":          func(f fixture) { f.markRead(f.seller, 1) },
		"after a block":          func(f fixture) { f.seller.BlockMember(f.buyer) },
		"for a suspended sender": func(f fixture) { f.server.SuspendMember(f.buyer, "Spam") },
		"for a deleted sender":   func(f fixture) { f.buyer.DeleteAccount() },
		"with the setting off": func(f fixture) {
			f.server.UpdateRow("users", f.seller.ID, apitest.JSON{"is_message_mail_enabled": false})
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.buyer.SendMessages(f.id, "Hello")

			arrange(f)

			assert.Empty(t, f.runReminders(15*time.Minute))
		})
	}
}

func TestMailLinksToTheConversationInTheApp(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.server.Guest.Get(f.findMailLink(messages.OpenPagePath))

	assert.Contains(t, string(page.Body), `href="vanfolk://conversations/`+f.id.String())
}

func TestOnlyAPostUnsubscribes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	link := f.findMailLink(messages.UnsubscribePath)

	f.server.Guest.SendJSON(http.MethodHead, link, nil).RequireStatus(http.StatusOK)
	f.server.Guest.Get(link).RequireStatus(http.StatusOK)
	assert.True(t, f.seller.GetAccount().IsMessageMailEnabled)

	f.server.Guest.Post(link, nil).RequireStatus(http.StatusOK)
	assert.False(t, f.seller.GetAccount().IsMessageMailEnabled)
}

func TestUnsubscribeTokenAppliesToOneMember(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	link := strings.Replace(f.findMailLink(messages.UnsubscribePath), f.seller.ID.String(), f.buyer.ID.String(), 1)

	f.server.Guest.Post(link, nil).RequireStatus(http.StatusNotFound)

	assert.True(t, f.buyer.GetAccount().IsMessageMailEnabled)
}
