package integration

import (
	"bytes"
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// commitResponse is the body of PostgreSQL's CommandComplete message for a commit.
var commitResponse = []byte("COMMIT\x00")

// databaseProxy forwards to PostgreSQL and can fail as a restart or a network fault would.
type databaseProxy struct {
	// databaseURL reaches the same database through the proxy.
	databaseURL string
	// dropsNextCommitResponse cuts a connection after PostgreSQL has committed but before the server learns of it.
	dropsNextCommitResponse atomic.Bool

	upstreamNetwork, upstreamAddress string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	upstream, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(upstream.User, upstream.Password), Host: listener.Addr().String(),
		Path: upstream.Database, RawQuery: "sslmode=disable",
	}
	proxy := &databaseProxy{databaseURL: proxyURL.String()}
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(upstream.Host, upstream.Port)
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.setDown(true)
	})

	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(t.Context(), connection)
		}
	}()
	return proxy
}

// setDown cuts every connection, and refuses new ones while isDown is true.
func (p *databaseProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *databaseProxy) registerConnection(connection net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, connection)
	return !p.isDown
}

func (p *databaseProxy) forwardConnection(ctx context.Context, downstream net.Conn) {
	defer downstream.Close()
	if !p.registerConnection(downstream) {
		return
	}
	upstream, err := new(net.Dialer).DialContext(ctx, p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, downstream)
	}()

	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := upstream.Read(buffer)
		if err != nil || (bytes.Contains(buffer[:byteCount], commitResponse) && p.dropsNextCommitResponse.Swap(false)) {
			return
		}
		if _, err := downstream.Write(buffer[:byteCount]); err != nil {
			return
		}
	}
}
