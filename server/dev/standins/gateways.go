package standins

import (
	"context"
	"errors"
	"fmt"

	"duedam/server/internal/gateway"
)

var errConfiguredFailure = errors.New("the outbox is set to fail for this recipient")

// SetFailing makes every delivery to recipient, an E.164 number or a push token, fail or succeed again.
func (o *Outbox) SetFailing(recipient string, isFailing bool) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.isFailingByRecipient[recipient] = isFailing
}

// SendMessage implements gateway.MessageSender. A failed message is not recorded.
func (o *Outbox) SendMessage(_ context.Context, message gateway.Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.isFailingByRecipient[message.To] {
		return errConfiguredFailure
	}
	o.contents.Messages = append(o.contents.Messages, message)
	_, err := fmt.Fprintf(o.output, "Message to %s: %s\n", message.To, message.Text)
	return err
}

// SendPush implements gateway.PushSender. A failed push is not recorded.
func (o *Outbox) SendPush(_ context.Context, push gateway.Push) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.isFailingByRecipient[push.Token] {
		return errConfiguredFailure
	}
	o.contents.Pushes = append(o.contents.Pushes, push)
	_, err := fmt.Fprintf(o.output, "Push to %s: %s\n", push.Token, push.Body)
	return err
}
