// Package application wires the feature packages together and serves them. The production and dev entry
// points differ only in the Dependencies that they pass in.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"duedam/server/internal/analysis"
	analysisservice "duedam/server/internal/analysis/service"
	"duedam/server/internal/auth"
	"duedam/server/internal/config"
	"duedam/server/internal/database"
	"duedam/server/internal/health"
	"duedam/server/internal/httpapi"
	"duedam/server/internal/jobs"
	"duedam/server/internal/live"
	"duedam/server/internal/mail"
	"duedam/server/internal/otp"
	"duedam/server/internal/ratelimit"
	"duedam/server/internal/records"
	"duedam/server/internal/summary"
)

// Dependencies holds what an entry point provides.
type Dependencies struct {
	Logger           *slog.Logger
	Now              func() time.Time
	MailSender       mail.Sender
	OptionalServices OptionalServices
	Extractor        analysis.CampaignExtractor
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
}

// Application is the wired server.
type Application struct {
	DB       *gorm.DB
	Router   *gin.Engine
	Users    *auth.Users
	Sessions *auth.Sessions
	Records  *records.Service
	// SummarySender is nil when no message gateway is configured.
	SummarySender *summary.Sender

	settings    config.Config
	logger      *slog.Logger
	redisClient *redis.Client
	hub         *live.Hub
	limiter     *ratelimit.Limiter
	codes       *otp.Codes
	queue       *jobs.Queue
	jobs        []jobs.Job
}

// The aliases give each embedded handler a distinct field name.
type (
	analysisHandler = analysisservice.Handler
	authHandler     = auth.Handler
	healthHandler   = health.Handler
	recordsHandler  = records.Handler
)

// handlers implements api.StrictServerInterface with one handler per feature.
type handlers struct {
	*analysisHandler
	accountHandlers
	*authHandler
	*healthHandler
	*recordsHandler
}

// New connects to PostgreSQL, applies pending migrations and wires the features. Redis need not be up.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*Application, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parse error quotes the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}

	app := &Application{DB: db, settings: settings, logger: dependencies.Logger, redisClient: redis.NewClient(redisOptions)}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireFeatures(dependencies); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *Application) wireFeatures(dependencies Dependencies) (err error) {
	now := dependencies.Now
	a.hub = live.NewHub(a.redisClient, a.logger)
	a.limiter = ratelimit.New(a.DB, now)
	a.codes = otp.New(a.DB, a.limiter, now)
	a.Users = auth.NewUsers(a.DB, now)
	a.Sessions = auth.NewSessions(a.DB, a.settings.JWTSigningKey, a.hub, now)
	if a.Records, err = records.NewService(a.DB, a.hub, now); err != nil {
		return fmt.Errorf("create record service: %w", err)
	}

	liveHandler := &live.Handler{Hub: a.hub, Authenticator: a.Sessions, Cursors: a.Records}
	a.Router, err = httpapi.NewRouter(httpapi.Options{
		Handlers: handlers{
			accountHandlers: a.wireAccountFeatures(dependencies),
			analysisHandler: &analysisservice.Handler{DB: a.DB, Extractor: dependencies.Extractor, Now: now},
			authHandler:     &auth.Handler{Users: a.Users, Sessions: a.Sessions, Codes: a.codes, MailSender: dependencies.MailSender},
			healthHandler:   &health.Handler{DB: a.DB},
			recordsHandler:  &records.Handler{Service: a.Records},
		},
		LiveSocket:     liveHandler.OpenLiveSocket,
		Authenticator:  a.Sessions,
		TrustedProxies: a.settings.TrustedProxies,
		Middleware:     dependencies.Middleware,
		Logger:         a.logger,
	})
	return err
}

// DeleteExpiredRows removes expired sessions, one-time codes, rate counters and mutation receipts.
func (a *Application) DeleteExpiredRows(ctx context.Context) error {
	return errors.Join(
		a.Sessions.DeleteExpired(ctx),
		a.codes.DeleteExpired(ctx),
		a.limiter.DeleteExpired(ctx),
		a.Records.DeleteExpiredReceipts(ctx),
	)
}

// Close releases the connections to PostgreSQL and Redis.
func (a *Application) Close() error {
	return errors.Join(a.redisClient.Close(), database.Close(a.DB))
}
