// Package devserver is the application with stand-ins and the /dev routes. The dev entry point, the
// whole-program tests and the benchmarks all run it.
package devserver

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/url"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"duedam/server/dev/scriptedmodel"
	"duedam/server/dev/standins"
	analysisservice "duedam/server/internal/analysis/service"
	"duedam/server/internal/application"
	"duedam/server/internal/config"
)

// Options configures a Server.
type Options struct {
	Settings config.Config
	Logger   *slog.Logger
	Now      func() time.Time
	// Output receives one line for everything that the stand-ins send.
	Output io.Writer
	// ConfigureDependencies, if set, may replace stand-ins before the application is wired.
	ConfigureDependencies func(*application.Dependencies)
}

// Server is an application that depends on nothing but PostgreSQL.
type Server struct {
	*application.Application
	Outbox           *standins.Outbox
	Bucket           *standins.Bucket
	IdentityProvider *standins.IdentityProvider
	Model            *scriptedmodel.Endpoint

	now func() time.Time
	// stopFunctions stop the in-process stand-ins.
	stopFunctions []func()
}

// New starts the stand-ins and wires the application. The database must exist.
func New(ctx context.Context, options Options) (*Server, error) {
	server := &Server{Outbox: standins.NewOutbox(options.Output), now: options.Now}
	if err := server.wireApplication(ctx, options); err != nil {
		server.stopStandIns()
		return nil, err
	}
	server.registerDevRoutes()
	server.registerAccountRoutes()
	return server, nil
}

func (s *Server) wireApplication(ctx context.Context, options Options) (err error) {
	settings := options.Settings
	if settings.RedisURL == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		s.stopFunctions = append(s.stopFunctions, redisServer.Close)
		settings.RedisURL = "redis://" + redisServer.Addr()
	}

	extractor, err := analysisservice.NewExtractor(settings)
	if err != nil {
		return err
	}
	s.Model = scriptedmodel.Start()
	s.stopFunctions = append(s.stopFunctions, s.Model.Close)

	settings.PublicURL = cmp.Or(settings.PublicURL, "http://"+settings.HTTPAddr)
	optionalServices, err := s.startOptionalServices(ctx)
	if err != nil {
		return err
	}

	dependencies := application.Dependencies{
		Logger:           options.Logger,
		Now:              options.Now,
		MailSender:       s.Outbox,
		OptionalServices: optionalServices,
		Extractor:        scriptedmodel.Extractor{Endpoint: s.Model, Default: extractor},
		Middleware:       []gin.HandlerFunc{allowPreviewOrigin()},
	}
	if options.ConfigureDependencies != nil {
		options.ConfigureDependencies(&dependencies)
	}
	s.Application, err = application.New(ctx, settings, dependencies)
	return err
}

// Close closes the application and stops the stand-ins.
func (s *Server) Close() error {
	defer s.stopStandIns()
	return s.Application.Close()
}

func (s *Server) stopStandIns() {
	for _, stop := range s.stopFunctions {
		stop()
	}
}

// allowPreviewOrigin lets the browser preview call the API from any loopback port. Other web pages are refused,
// because /dev/sessions signs in without a code.
func allowPreviewOrigin() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{"GET", "POST", "PUT", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{"Retry-After"},
		MaxAge:          time.Hour,
	})
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	host := parsed.Hostname()
	return host == "localhost" || host == "127.0.0.1" || host == "::1"
}
