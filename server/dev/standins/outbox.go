// Package standins replaces the external services for development and tests.
package standins

import (
	"context"
	"fmt"
	"io"
	"sync"

	"duedam/server/internal/gateway"
	"duedam/server/internal/mail"
)

// OutboxContents is the response of GET /dev/outbox. Each list is oldest first.
type OutboxContents struct {
	Mails    []mail.Message    `json:"mails"`
	Messages []gateway.Message `json:"messages"`
	Pushes   []gateway.Push    `json:"pushes"`
}

// Outbox records and prints what the server would send.
type Outbox struct {
	output io.Writer

	mutex                sync.Mutex
	contents             OutboxContents
	isFailingByRecipient map[string]bool
}

// NewOutbox returns an empty outbox that prints one line per delivery to output.
func NewOutbox(output io.Writer) *Outbox {
	return &Outbox{
		output:               output,
		contents:             OutboxContents{Mails: []mail.Message{}, Messages: []gateway.Message{}, Pushes: []gateway.Push{}},
		isFailingByRecipient: map[string]bool{},
	}
}

// SendMail implements mail.Sender.
func (o *Outbox) SendMail(_ context.Context, message mail.Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.contents.Mails = append(o.contents.Mails, message)
	_, err := fmt.Fprintf(o.output, "Mail to %s: %s\n", message.To, message.Subject)
	return err
}

// GetContents returns everything sent so far. The lists are append-only, so the result is a stable snapshot.
func (o *Outbox) GetContents() OutboxContents {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return o.contents
}
