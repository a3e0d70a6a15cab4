package routes

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests logs the route pattern of each request. A URL can hold a code or a search term.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, start := c.Request.Context(), time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationUs", time.Since(start).Microseconds()),
		}
		isClientConnected := ctx.Err() == nil
		if err := c.Errors.Last(); err != nil && isClientConnected && c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(ctx, level, "request", attributes...)
	}
}
