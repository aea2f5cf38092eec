// Package httpapi builds the Gin router: logging, authentication, limits, validation and error responses.
package httpapi

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/auth"
	"duedam/server/internal/validation"
)

// Authenticator resolves a bearer token.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (auth.Session, error)
}

// Options holds what the router serves.
type Options struct {
	Handlers      api.StrictServerInterface
	LiveSocket    gin.HandlerFunc
	Authenticator Authenticator
	// TrustedProxies may set X-Forwarded-For.
	TrustedProxies []string
	// Middleware runs before every route, including unknown ones.
	Middleware []gin.HandlerFunc
	Logger     *slog.Logger
}

var errMethodNotAllowed = apperror.New(http.StatusMethodNotAllowed, "method_not_allowed", "the route has no such method")

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter registers every route of openapi.yaml.
func NewRouter(options Options) (*gin.Engine, error) {
	spec, err := validation.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), gin.CustomRecoveryWithWriter(io.Discard, respondToPanic))
	router.Use(options.Middleware...)
	router.NoRoute(func(c *gin.Context) { AbortWithError(c, apperror.ErrNotFound) })
	router.NoMethod(func(c *gin.Context) { AbortWithError(c, errMethodNotAllowed) })
	router.GET("/live", options.LiveSocket)

	guard := &requestGuard{spec: spec, authenticator: options.Authenticator}
	handlers := api.NewStrictHandlerWithOptions(options.Handlers, []api.StrictMiddlewareFunc{copyContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  respondToBindingError,
			HandlerErrorFunc:         AbortWithError,
			ResponseErrorHandlerFunc: AbortWithError,
		})
	api.RegisterHandlersWithOptions(router.Group("", guard.handleRequest), handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondToBindingError(c, err) },
	})
	return router, nil
}

// copyContext gives handlers a context that is safe to keep: Gin reuses the original for the next request,
// while database/sql may still read it from another goroutine.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func respondToBindingError(c *gin.Context, _ error) {
	AbortWithError(c, apperror.NewInvalidRequest("the request holds a value that is out of range"))
}

func respondToPanic(c *gin.Context, recovered any) {
	AbortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
