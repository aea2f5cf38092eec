// Command duedam is the production entry point.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	analysisservice "duedam/server/internal/analysis/service"
	"duedam/server/internal/application"
	"duedam/server/internal/config"
	"duedam/server/internal/database"
	"duedam/server/internal/httpapi"
	"duedam/server/internal/mail"
	"duedam/server/internal/records"
)

type command func(ctx context.Context, settings config.Config, logger *slog.Logger) error

var commands = map[string]command{
	"serve":       runServe,
	"worker":      runWorker,
	"migrate":     runMigrate,
	"renew-epoch": runRenewEpoch,
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) != 1 || commands[arguments[0]] == nil {
		return fmt.Errorf("usage: duedam %s", strings.Join(slices.Sorted(maps.Keys(commands)), "|"))
	}
	settings, err := config.Load(".env", config.NewDefault())
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	redis.SetLogger(redisLogger{logger})
	return commands[arguments[0]](ctx, settings, logger)
}

func newApplication(ctx context.Context, settings config.Config, logger *slog.Logger) (*application.Application, error) {
	if err := settings.ValidateForProduction(); err != nil {
		return nil, err
	}
	extractor, err := analysisservice.NewExtractor(settings)
	if err != nil {
		return nil, err
	}
	optionalServices, err := application.NewOptionalServices(settings)
	if err != nil {
		return nil, err
	}
	return application.New(ctx, settings, application.Dependencies{
		Logger:           logger,
		Now:              time.Now,
		MailSender:       mail.NewSMTPSender(settings, nil),
		OptionalServices: optionalServices,
		Middleware:       []gin.HandlerFunc{httpapi.RequireHTTPS(settings.TrustedProxies)},
		Extractor:        extractor,
	})
}

func runServe(ctx context.Context, settings config.Config, logger *slog.Logger) (err error) {
	app, err := newApplication(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, app.Close()) }()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return app.Serve(ctx, listener)
}

func runWorker(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	app, err := newApplication(ctx, settings, logger)
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "processing jobs", "queue", settings.JobQueue)
	return errors.Join(app.RunWorker(ctx), app.Close())
}

func runMigrate(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	if err := runDatabaseTask(ctx, settings, database.Migrate); err != nil {
		return err
	}
	logger.InfoContext(ctx, "the schema is up to date")
	return nil
}

func runRenewEpoch(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	if err := runDatabaseTask(ctx, settings, records.RenewEpoch); err != nil {
		return err
	}
	logger.InfoContext(ctx, "the sync epoch is renewed; every device re-uploads its records on its next sync")
	return nil
}

func runDatabaseTask(ctx context.Context, settings config.Config, task func(context.Context, *gorm.DB) error) error {
	if err := settings.ValidateDatabase(); err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	return errors.Join(task(ctx, db), database.Close(db))
}
