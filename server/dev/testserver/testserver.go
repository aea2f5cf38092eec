// Package testserver starts the whole server on its own database for a test.
package testserver

import (
	"bytes"
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"duedam/server/dev/devconfig"
	"duedam/server/dev/devserver"
	"duedam/server/dev/testdb"
	"duedam/server/internal/seoul"
)

// StartTime is the time on a new server's clock: Tuesday 15 June 2027, 10:00 in Seoul.
var StartTime = time.Date(2027, time.June, 15, 10, 0, 0, 0, seoul.Location)

// Server is a running dev server with a manual clock and a captured log.
type Server struct {
	*devserver.Server
	URL         string
	DatabaseURL string

	t       testing.TB
	nowUnix atomic.Int64
	log     lockedBuffer
}

// Start serves on a loopback port until the test ends. Each configure function may change the options; setting
// Settings.DatabaseURL shares an existing database.
func Start(t testing.TB, configureFunctions ...func(*devserver.Options)) *Server {
	t.Helper()
	server := &Server{t: t}
	server.SetTime(StartTime)

	options := devserver.Options{
		Settings: devconfig.NewDefault(),
		Logger:   slog.New(slog.NewJSONHandler(&server.log, nil)),
		Now:      server.Now,
		Output:   io.Discard,
	}
	options.Settings.DatabaseURL, options.Settings.DatabaseMaxConnections = "", testdb.MaxConnections
	for _, configure := range configureFunctions {
		configure(&options)
	}
	if options.Settings.DatabaseURL == "" {
		options.Settings.DatabaseURL = testdb.CreateURL(t)
	}

	var err error
	server.Server, err = devserver.New(t.Context(), options)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL, server.DatabaseURL = "http://"+listener.Addr().String(), options.Settings.DatabaseURL

	ctx, stop := context.WithCancel(context.Background())
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(ctx, listener) }()
	t.Cleanup(func() {
		stop()
		require.NoError(t, <-serveError)
		require.NoError(t, server.Close())
		if t.Failed() {
			t.Log(server.GetLog())
		}
	})
	return server
}

// Now returns the time on the server's clock.
func (s *Server) Now() time.Time {
	return time.Unix(0, s.nowUnix.Load())
}

// SetTime sets the server's clock.
func (s *Server) SetTime(now time.Time) {
	s.nowUnix.Store(now.UnixNano())
}

// AdvanceTime moves the server's clock forward.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.nowUnix.Add(int64(duration))
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

// NewClient returns a client without a session.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.URL)
}

// SignIn returns a client with a new session for email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	session, err := s.CreateSession(s.t.Context(), email, false)
	require.NoError(s.t, err)
	client := s.NewClient()
	client.Token, client.User = session.Token, session.User
	return client
}

// SignInNewUser returns a client for a new, empty account.
func (s *Server) SignInNewUser() *Client {
	s.t.Helper()
	return s.SignIn(NewEmail())
}

// NewEmail returns a random address.
func NewEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

type lockedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *lockedBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
