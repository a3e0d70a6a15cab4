package routes

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services/messages"
	"vanfolk/server/internal/webpage"
)

// registerReminderPageRoutes adds the pages that the unread-conversation mail links to.
func (h *Handler) registerReminderPageRoutes(router *gin.Engine) {
	readMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(readMethods, messages.OpenPagePath+"/:id", serveConversationLink)
	router.Match(readMethods, messages.UnsubscribePath, serveUnsubscribeForm)
	router.POST(messages.UnsubscribePath, h.unsubscribeMember)
}

func serveConversationLink(c *gin.Context) {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		writeError(c, problem.NewNotFound())
		return
	}
	webpage.Write(c.Writer, http.StatusOK, messages.BuildOpenPage(webpage.GetLanguage(c.Request), id))
}

func serveUnsubscribeForm(c *gin.Context) {
	webpage.Write(c.Writer, http.StatusOK, messages.BuildUnsubscribeForm(webpage.GetLanguage(c.Request)))
}

func (h *Handler) unsubscribeMember(c *gin.Context) {
	status := http.StatusOK
	err := h.messages.Unsubscribe(c.Request.Context(), c.Query("token"))
	if err != nil {
		_ = c.Error(err)
		status = problem.ConvertError(err).Status
	}
	webpage.Write(c.Writer, status, messages.BuildUnsubscribeResult(webpage.GetLanguage(c.Request), err == nil))
}
