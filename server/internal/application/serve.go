package application

import (
	"context"
	"crypto/tls"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = time.Minute
	writeTimeout      = 2 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Serve answers requests on listener until ctx ends, then closes the sockets and finishes the requests in flight.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		TLSConfig:         &tls.Config{MinVersion: tls.VersionTLS12},
		// These messages, such as failed TLS handshakes, contain client addresses.
		ErrorLog: slog.NewLogLogger(a.logger.Handler(), slog.LevelDebug),
	}

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.hub.Run(groupContext)
		return nil
	})
	group.Go(func() error {
		if err := a.acceptConnections(server, listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-groupContext.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}

func (a *Application) acceptConnections(server *http.Server, listener net.Listener) error {
	if a.settings.TLSCertFile != "" {
		return server.ServeTLS(listener, a.settings.TLSCertFile, a.settings.TLSKeyFile)
	}
	return server.Serve(listener)
}
