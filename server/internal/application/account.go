package application

import (
	"context"
	"strings"

	"duedam/server/internal/account"
	"duedam/server/internal/api"
	"duedam/server/internal/config"
	"duedam/server/internal/datacopy"
	"duedam/server/internal/gateway"
	"duedam/server/internal/jobs"
	"duedam/server/internal/objectstore"
	"duedam/server/internal/phone"
	"duedam/server/internal/pushtoken"
	"duedam/server/internal/social"
	"duedam/server/internal/summary"
)

// OptionalServices holds the services that an operator may leave out. A nil field turns its feature off.
type OptionalServices struct {
	MessageSender gateway.MessageSender
	PushSender    gateway.PushSender
	Storage       datacopy.Storage
	OIDCProviders []config.OIDCProvider
}

// NewOptionalServices returns a client for each service that settings name.
func NewOptionalServices(settings config.Config) (services OptionalServices, err error) {
	if settings.MessageGatewayURL != "" {
		services.MessageSender = gateway.NewClient(settings.MessageGatewayURL, settings.GatewaySecret, gateway.DefaultTimeout)
	}
	if settings.PushGatewayURL != "" {
		services.PushSender = gateway.NewClient(settings.PushGatewayURL, settings.GatewaySecret, gateway.DefaultTimeout)
	}
	if settings.S3Bucket != "" {
		services.Storage = objectstore.New(objectstore.Config{
			Endpoint:        settings.S3Endpoint,
			Region:          settings.S3Region,
			Bucket:          settings.S3Bucket,
			AccessKeyID:     settings.S3AccessKeyID,
			SecretAccessKey: settings.S3SecretAccessKey,
		})
	}
	services.OIDCProviders, err = settings.ParseOIDCProviders()
	return services, err
}

type (
	accountHandler  = account.Handler
	dataCopyHandler = datacopy.Handler
	socialHandler   = social.Handler
	summaryHandler  = summary.Handler
)

type accountHandlers struct {
	*accountHandler
	*dataCopyHandler
	*socialHandler
	*summaryHandler
}

// wireAccountFeatures builds the handlers and background jobs of the account's life cycle and the morning summary.
func (a *Application) wireAccountFeatures(dependencies Dependencies) accountHandlers {
	now, services := dependencies.Now, dependencies.OptionalServices
	publicURL := strings.TrimSuffix(a.settings.PublicURL, "/")
	a.queue = jobs.NewQueue(a.settings.JobQueue, a.redisClient, a.logger)

	pushTokens := pushtoken.Store{DB: a.DB}
	summaryLogs := summary.Logs{DB: a.DB, Now: now}
	nonces := social.Nonces{DB: a.DB, Now: now}
	dataCopies := &datacopy.Copies{DB: a.DB, Storage: services.Storage, Now: now}
	deleter := &account.Deleter{DB: a.DB, Notifier: a.hub, DataCopies: dataCopies, Queue: a.queue, Now: now, Logger: a.logger}

	a.jobs = []jobs.Job{
		deleter.GetPurgeJob(),
		dataCopies.GetBuildJob(),
		jobs.NewSweepJob(deleter.PurgeAll, dataCopies.DeleteExpired, summaryLogs.DeleteExpired, nonces.DeleteExpired, a.DeleteExpiredRows),
	}
	if services.MessageSender != nil {
		a.SummarySender = &summary.Sender{
			DB: a.DB, Logs: summaryLogs, PushTokens: pushTokens, Messages: services.MessageSender, Pushes: services.PushSender,
			PublicURL: publicURL, Now: now, Logger: a.logger,
		}
		a.jobs = append(a.jobs, a.SummarySender.GetJob())
	}

	return accountHandlers{
		accountHandler: &account.Handler{
			Capabilities: api.Capabilities{
				Messaging: services.MessageSender != nil, Push: services.PushSender != nil, DataCopy: services.Storage != nil,
			},
			PhoneVerifier: &phone.Verifier{Codes: a.codes, Limiter: a.limiter, Messages: services.MessageSender},
			Subscriptions: summary.Subscriptions{DB: a.DB, Now: now},
			SummaryLogs:   summaryLogs,
			PushTokens:    pushTokens,
			Deleter:       deleter,
		},
		dataCopyHandler: &datacopy.Handler{Copies: dataCopies, Queue: a.queue, Limiter: a.limiter},
		socialHandler: &social.Handler{
			Providers:  social.NewProviders(services.OIDCProviders, publicURL, now),
			Nonces:     nonces,
			Identities: social.Identities{DB: a.DB, Users: a.Users},
			Sessions:   a.Sessions,
			Limiter:    a.limiter,
		},
		summaryHandler: &summary.Handler{DB: a.DB, PublicURL: publicURL, Now: now},
	}
}

// RunWorker schedules and processes the background jobs until ctx ends.
func (a *Application) RunWorker(ctx context.Context) error {
	return a.queue.RunWorker(ctx, a.jobs)
}
