// Package live tells connected devices over a WebSocket that their user's records changed.
package live

import (
	"context"
	"crypto/rand"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	redisChannel      = "duedam:live"
	publishQueueSize  = 4096
	publishTimeout    = 2 * time.Second
	maxSocketsPerUser = 20
)

// subscription receives a signal when its user's records or sessions may have changed.
// Its capacity is 1, so signals that arrive while one is pending are coalesced.
type subscription chan struct{}

// Hub signals the sockets of this instance directly and those of other instances through Redis.
// A signal carries only a user id; each socket then reads the current state from PostgreSQL.
type Hub struct {
	redisClient  *redis.Client
	logger       *slog.Logger
	instanceID   string
	publishQueue chan uuid.UUID
	stopped      chan struct{}

	mutex               sync.Mutex
	subscriptionsByUser map[uuid.UUID]map[subscription]struct{}
}

// NewHub returns a hub that reaches other instances once Run is called.
func NewHub(redisClient *redis.Client, logger *slog.Logger) *Hub {
	return &Hub{
		redisClient:         redisClient,
		logger:              logger,
		instanceID:          rand.Text(),
		publishQueue:        make(chan uuid.UUID, publishQueueSize),
		stopped:             make(chan struct{}),
		subscriptionsByUser: map[uuid.UUID]map[subscription]struct{}{},
	}
}

// NotifyUser signals every socket of a user. It never blocks, so a Redis outage cannot delay a request.
func (h *Hub) NotifyUser(userID uuid.UUID) {
	h.signalUser(userID)
	select {
	case h.publishQueue <- userID:
	default: // Redis is down. The other instances signal all their sockets when they resubscribe.
	}
}

// Run exchanges signals with other instances until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	var workers sync.WaitGroup
	workers.Go(func() { h.publishSignals(ctx) })
	workers.Go(func() { h.receiveSignals(ctx) })
	workers.Wait()
}

func (h *Hub) publishSignals(ctx context.Context) {
	isFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case userID := <-h.publishQueue:
			publishContext, cancel := context.WithTimeout(ctx, publishTimeout)
			err := h.redisClient.Publish(publishContext, redisChannel, h.instanceID+" "+userID.String()).Err()
			cancel()
			if err != nil && !isFailing && ctx.Err() == nil {
				h.logger.WarnContext(ctx, "live updates are not reaching other instances", "error", err)
			}
			isFailing = err != nil
		}
	}
}

func (h *Hub) receiveSignals(ctx context.Context) {
	pubSub := h.redisClient.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = pubSub.Close() })

	for event := range pubSub.ChannelWithSubscriptions() {
		switch event := event.(type) {
		case *redis.Subscription:
			// Signals published while the subscription was down are lost.
			h.signalAllUsers()
		case *redis.Message:
			instanceID, userIDText, _ := strings.Cut(event.Payload, " ")
			if userID, err := uuid.Parse(userIDText); err == nil && instanceID != h.instanceID {
				h.signalUser(userID)
			}
		}
	}
}

// subscribe returns false when the user already has maxSocketsPerUser sockets on this instance.
func (h *Hub) subscribe(userID uuid.UUID) (subscription, bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscriptionsByUser[userID]) >= maxSocketsPerUser {
		return nil, false
	}
	if h.subscriptionsByUser[userID] == nil {
		h.subscriptionsByUser[userID] = map[subscription]struct{}{}
	}
	signals := make(subscription, 1)
	h.subscriptionsByUser[userID][signals] = struct{}{}
	return signals, true
}

func (h *Hub) unsubscribe(userID uuid.UUID, signals subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptionsByUser[userID], signals)
	if len(h.subscriptionsByUser[userID]) == 0 {
		delete(h.subscriptionsByUser, userID)
	}
}

func (h *Hub) signalUser(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sendSignals(h.subscriptionsByUser[userID])
}

func (h *Hub) signalAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptionsByUser {
		sendSignals(subscriptions)
	}
}

func sendSignals(subscriptions map[subscription]struct{}) {
	for signals := range subscriptions {
		select {
		case signals <- struct{}{}:
		default:
		}
	}
}
