package messages_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
)

func TestMessagesAreListedAroundAMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ids := f.buyer.SendMessages(f.id, "1", "2", "3", "4")
	afterFirst := "after=" + ids[0].String()

	for query, expected := range map[string][]string{
		"":                          {"4", "3", "2", "1"},
		afterFirst:                  {"2", "3", "4"},
		"after=" + ids[3].String():  {},
		"before=" + ids[2].String(): {"2", "1"},
		afterFirst + "&cursor=" + *f.listMessages(f.seller, afterFirst+"&limit=2").NextCursor: {"4"},
	} {
		assert.Equal(t, expected, getBodies(f.listMessages(f.seller, query).Items), query)
	}
}

func TestListMessagesRefusesABoundFromAnotherConversation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	foreignID := f.buyer.SendMessages(f.buyer.OpenConversation(f.seller), "Hello")[0]

	for _, parameter := range []string{"after", "before"} {
		f.buyer.Get(f.path+"/messages?"+parameter+"="+foreignID.String()).RequireFieldError(parameter, api.FieldErrorCodeInvalid)
	}
}

func TestListMessagesRefusesACursorBeyondTheSequenceRange(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cursor := base64.RawURLEncoding.EncodeToString([]byte("[2147483648]"))

	f.buyer.Get(f.path+"/messages?cursor="+cursor).RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}
