package main

import (
	_ "embed"
	"html/template"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"vanfolk/server/internal/mail/mailtest"
)

//go:embed inbox.html
var inboxSource string

var inboxTemplate = template.Must(template.New("inbox").Parse(inboxSource))

func (h devHandler) listMail(c *gin.Context) (gin.H, error) {
	return gin.H{"items": h.findMail(c.Query("to"))}, nil
}

func (h devHandler) serveInboxPage(c *gin.Context) {
	c.Render(http.StatusOK, render.HTML{Template: inboxTemplate, Data: h.findMail(c.Query("to"))})
}

// findMail returns the mail to recipient, or all mail if recipient is empty, newest first.
func (h devHandler) findMail(recipient string) []mailtest.Message {
	messages := h.fakes.mailSink.Messages()
	if recipient != "" {
		messages = h.fakes.mailSink.ListMessagesTo(recipient)
	}
	slices.Reverse(messages)
	return messages
}
