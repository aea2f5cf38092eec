// Command dev runs the server for development: it creates, migrates and seeds the database and replaces every
// external service with a stand-in.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"duedam/server/dev/devconfig"
	"duedam/server/dev/devdb"
	"duedam/server/dev/devserver"
)

const testLoginEmail = "demo@duedam.test"

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := devconfig.Load()
	if err != nil {
		return err
	}
	if err := devdb.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	// Links in messages are built from the address, whose port may have been 0.
	settings.HTTPAddr = listener.Addr().String()
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	server, err := devserver.New(ctx, devserver.Options{Settings: settings, Logger: logger, Now: time.Now, Output: os.Stdout})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	if _, err := server.EnsureAccount(ctx, testLoginEmail, true); err != nil {
		return fmt.Errorf("seed the test login: %w", err)
	}
	fmt.Printf("API:        http://%s\n", listener.Addr())
	fmt.Printf("Test login: %s (has sample data; any other address starts empty)\n", testLoginEmail)
	fmt.Printf("            The sign-in code is printed here and listed at http://%s/dev/outbox\n", listener.Addr())

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(groupContext, listener) })
	group.Go(func() error { return server.RunWorker(groupContext) })
	return group.Wait()
}
