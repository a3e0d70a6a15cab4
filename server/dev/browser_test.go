package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func newContext(t *testing.T) *gin.Context {
	t.Helper()
	c, _ := gin.CreateTestContext(httptest.NewRecorder())
	c.Request = httptest.NewRequestWithContext(t.Context(), http.MethodGet, "http://laptop.test:8080/ws", nil)
	return c
}

func TestOnlyLoopbackAndTheAPIHostArePreviewOrigins(t *testing.T) {
	for origin, expected := range map[string]bool{
		"http://localhost:8081":     true,
		"http://127.0.0.1:8081":     true,
		"http://laptop.test:8081":   true,
		"https://localhost.example": false,
		"null":                      false,
	} {
		assert.Equal(t, expected, isPreviewOrigin(newContext(t), origin), origin)
	}
}

func TestSocketSubprotocolBecomesTheBearerHeader(t *testing.T) {
	c := newContext(t)
	c.Request.Header.Set("Sec-WebSocket-Protocol", "bearer, token")

	convertSocketProtocol(c)

	assert.Equal(t, "Bearer token", c.Request.Header.Get("Authorization"))
	assert.Equal(t, "bearer", c.Writer.Header().Get("Sec-WebSocket-Protocol"))
}
