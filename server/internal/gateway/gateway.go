// Package gateway sends messages and push notifications as signed JSON requests to the operator's gateways.
// docs/gateways.md describes the wire format.
package gateway

import (
	"context"
	"errors"
)

// Message is a text for a phone number.
type Message struct {
	// To is an E.164 number.
	To string `json:"to"`
	// Template names the kind of message, for carriers that deliver only pre-approved templates.
	Template       string `json:"template"`
	Language       string `json:"language"`
	Text           string `json:"text"`
	IdempotencyKey string `json:"idempotencyKey"`
}

// Push is a notification for one device.
type Push struct {
	// Token is an APNs device token or an FCM registration token, depending on Platform.
	Token    string `json:"token"`
	Platform string `json:"platform"`
	Title    string `json:"title"`
	Body     string `json:"body"`
	// URL is the deep link that a tap opens.
	URL            string `json:"url"`
	IdempotencyKey string `json:"idempotencyKey"`
}

// MessageSender delivers a Message. A nil error means that the gateway accepted it.
type MessageSender interface {
	SendMessage(ctx context.Context, message Message) error
}

// PushSender delivers a Push. A nil error means that the gateway accepted it.
type PushSender interface {
	SendPush(ctx context.Context, push Push) error
}

var (
	// ErrTimeout means that the gateway did not respond in time; it may still deliver.
	ErrTimeout = errors.New("gateway timed out")
	// ErrRecipientGone means that the phone number or push token no longer exists.
	ErrRecipientGone = errors.New("gateway reports that the recipient is gone")
)
