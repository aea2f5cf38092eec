package testserver

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/api"
)

const socketReadTimeout = 20 * time.Second

// Socket is a connection to /live.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// OpenSocket connects to /live and sends the client's token. The socket closes when the test ends.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.BaseURL, "http") + "/live"
	connection, response, err := websocket.DefaultDialer.DialContext(c.t.Context(), socketURL, c.Header)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.WriteJSON(api.LiveAuthentication{Token: c.Token}))
	return &Socket{connection: connection, t: c.t}
}

// ReadCursor waits for the next update.
func (s *Socket) ReadCursor() string {
	s.t.Helper()
	update, err := s.readUpdate()
	require.NoError(s.t, err)
	return update.Cursor
}

// ReadCloseCode requires that the next message closes the socket, and returns its code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	_, err := s.readUpdate()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}

func (s *Socket) readUpdate() (update api.LiveUpdate, err error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return update, err
	}
	err = s.connection.ReadJSON(&update)
	return update, err
}
