package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"duedam/server/internal/apperror"
	"duedam/server/internal/database"
)

// statusClientClosedRequest is nginx's status for a request that the client abandoned. It only reaches the log.
const statusClientClosedRequest = 499

var (
	errInternal    = apperror.New(http.StatusInternalServerError, "internal", "an unexpected error occurred")
	errUnavailable = apperror.New(http.StatusServiceUnavailable, "unavailable", "the service is temporarily unavailable")
	errCanceled    = apperror.New(statusClientClosedRequest, "canceled", "the client closed the request")
)

// AbortWithError responds with the safe form of err. The cause of a 5xx goes to the request log only.
func AbortWithError(c *gin.Context, err error) {
	safeError := toSafeError(c.Request.Context(), err)
	if safeError.Status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if safeError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(safeError.RetryAfter.Seconds()))))
	}
	if safeError.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.AbortWithStatusJSON(safeError.Status, safeError.ToBody())
}

func toSafeError(ctx context.Context, err error) *apperror.Error {
	if safeError, ok := errors.AsType[*apperror.Error](err); ok {
		return safeError
	}
	switch {
	case errors.Is(ctx.Err(), context.Canceled):
		return errCanceled
	case ctx.Err() != nil, database.IsUnavailable(err):
		return errUnavailable
	default:
		return errInternal
	}
}
