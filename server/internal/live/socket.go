package live

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/auth"
)

// CloseUnauthorized is the close code for a missing, invalid or revoked session.
const CloseUnauthorized = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	queryTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	// refreshInterval bounds how long a lost signal can hide a change or a revocation.
	refreshInterval = 5 * time.Minute
	maxMessageBytes = 1024
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  maxMessageBytes,
	WriteBufferSize: maxMessageBytes,
	WriteBufferPool: &sync.Pool{},
	// The socket is authenticated by a token in its first message, not by cookies, so the origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Authenticator resolves a session token.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (auth.Session, error)
}

// CursorReader returns a user's newest sync cursor.
type CursorReader interface {
	GetCursor(ctx context.Context, userID uuid.UUID) (string, error)
}

// Handler serves /live.
type Handler struct {
	Hub           *Hub
	Authenticator Authenticator
	Cursors       CursorReader
}

// socket is one connection. Only the goroutine of Handler.serveSocket writes messages to it.
type socket struct {
	connection *websocket.Conn
	token      string
	sentCursor string
}

// OpenLiveSocket upgrades the request and serves the socket in the background, which frees the request's buffers.
func (h *Handler) OpenLiveSocket(c *gin.Context) {
	if !websocket.IsWebSocketUpgrade(c.Request) {
		c.JSON(http.StatusBadRequest, apperror.NewInvalidRequest("the request must be a WebSocket upgrade").ToBody())
		return
	}
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has already responded.
	}
	go func() {
		closeCode := h.serveSocket(&socket{connection: connection})
		closeMessage := websocket.FormatCloseMessage(closeCode, "")
		_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
		_ = connection.Close()
	}()
}

// serveSocket runs until the socket must close and returns the close code.
func (h *Handler) serveSocket(client *socket) int {
	userID, err := h.authenticateSocket(client)
	if err != nil {
		return getCloseCode(err)
	}
	signals, isSubscribed := h.Hub.subscribe(userID)
	if !isSubscribed {
		return websocket.CloseTryAgainLater
	}
	defer h.Hub.unsubscribe(userID, signals)

	disconnected := make(chan struct{})
	go discardMessages(client.connection, disconnected)
	pingTicker, refreshTicker := time.NewTicker(pingInterval), time.NewTicker(refreshInterval)
	defer pingTicker.Stop()
	defer refreshTicker.Stop()

	// Reading the cursor after subscribing leaves no gap in which a change could be missed.
	err = h.refreshSocket(client)
	for err == nil {
		select {
		case <-signals:
			err = h.refreshSocket(client)
		case <-refreshTicker.C:
			err = h.refreshSocket(client)
		case <-pingTicker.C:
			err = client.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-h.Hub.stopped:
			return websocket.CloseGoingAway
		}
	}
	return getCloseCode(err)
}

func (h *Handler) authenticateSocket(client *socket) (uuid.UUID, error) {
	client.connection.SetReadLimit(maxMessageBytes)
	if err := client.connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return uuid.Nil, err
	}
	var message api.LiveAuthentication
	if err := client.connection.ReadJSON(&message); err != nil {
		return uuid.Nil, apperror.ErrUnauthorized
	}
	client.token = message.Token

	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	session, err := h.Authenticator.Authenticate(ctx, client.token)
	return session.UserID, err
}

// refreshSocket checks that the session is still live and sends the cursor if it has changed.
func (h *Handler) refreshSocket(client *socket) error {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	session, err := h.Authenticator.Authenticate(ctx, client.token)
	if err != nil {
		return err
	}
	cursor, err := h.Cursors.GetCursor(ctx, session.UserID)
	if err != nil || cursor == client.sentCursor {
		return err
	}

	client.sentCursor = cursor
	if err := client.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return client.connection.WriteJSON(api.LiveUpdate{Cursor: cursor})
}

// discardMessages reads until the peer closes or stops answering pings, and then closes disconnected.
func discardMessages(connection *websocket.Conn, disconnected chan<- struct{}) {
	defer close(disconnected)
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}

func getCloseCode(err error) int {
	if errors.Is(err, apperror.ErrUnauthorized) {
		return CloseUnauthorized
	}
	return websocket.CloseTryAgainLater
}
