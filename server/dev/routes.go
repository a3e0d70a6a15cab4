package main

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"vanfolk/server/internal/app"
	"vanfolk/server/internal/services"
)

type devHandler struct {
	services.Dependencies
	fakes fakeServices
}

func registerDevRoutes(server *app.App, fakes fakeServices) {
	h := devHandler{Dependencies: server.Dependencies, fakes: fakes}
	group := server.Router.Group("/dev")
	group.GET("/logins", respondWithJSON(listTestLogins))
	group.POST("/logins/:name", respondWithJSON(h.signInTestLogin))
	group.POST("/members", respondWithJSON(h.createMember))
	group.POST("/identity-tokens", respondWithJSON(h.createIdentityToken))
	group.GET("/inbox/messages", respondWithJSON(h.listMail))
	group.GET("/inbox", h.serveInboxPage)
}

// respondWithJSON shows the text of an error, because the caller is a developer.
func respondWithJSON[Body any](handle func(*gin.Context) (Body, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		body, err := handle(c)
		if err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"detail": err.Error()})
			return
		}
		c.JSON(http.StatusOK, body)
	}
}
