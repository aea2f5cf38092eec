package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests logs the route template, never the URL, headers or body, which may hold personal data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("duration_ms", float64(time.Since(startTime).Microseconds())/1000),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
