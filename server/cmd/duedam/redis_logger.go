package main

import (
	"context"
	"fmt"
	"log/slog"
)

// redisLogger keeps go-redis's messages in the structured log. They are at debug level because it logs every
// failed dial, and the callers already report an outage.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}
