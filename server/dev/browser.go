package main

import (
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
)

func allowPreviewOrigins() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginWithContextFunc: isPreviewOrigin,
		AllowMethods:               []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:               []string{"Authorization", "Cache-Control", "Content-Type", "If-None-Match"},
		ExposeHeaders:              []string{"ETag", "Retry-After"},
		MaxAge:                     time.Hour,
	})
}

// isPreviewOrigin accepts any port on loopback or on the host that serves the API.
func isPreviewOrigin(c *gin.Context, origin string) bool {
	originURL, err := url.Parse(origin)
	if err != nil {
		return false
	}
	host, apiURL := originURL.Hostname(), url.URL{Host: c.Request.Host}
	return host == "localhost" || net.ParseIP(host).IsLoopback() || host == apiURL.Hostname()
}

// convertSocketProtocol turns a browser's handshake into a phone's. A browser cannot set headers on
// a WebSocket, so the preview offers the subprotocols "bearer" and its token.
func convertSocketProtocol(c *gin.Context) {
	protocols := websocket.Subprotocols(c.Request)
	if len(protocols) != 2 || protocols[0] != "bearer" {
		return
	}
	c.Request.Header.Set("Authorization", "Bearer "+protocols[1])
	// allowPreviewOrigins has already checked the origin.
	c.Request.Header.Del("Origin")
	c.Header("Sec-WebSocket-Protocol", "bearer")
}
