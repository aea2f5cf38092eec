package summary

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"duedam/server/internal/gateway"
	"duedam/server/internal/jobs"
	"duedam/server/internal/pushtoken"
	"duedam/server/internal/seoul"
)

const (
	// JobType is the asynq task type of the summary.
	JobType = "summary:send"

	startHour         = 8
	endHour           = 12
	recipientPageSize = 500
	messageTemplate   = "morning_summary"
)

var errInterrupted = errors.New("an earlier attempt ended without recording its outcome")

// Sender delivers summaries. A user's message is attempted at most once a day; when that attempt fails or its
// outcome is unknown, the summary goes out as a push notification instead.
type Sender struct {
	DB         *gorm.DB
	Logs       Logs
	PushTokens pushtoken.Store
	Messages   gateway.MessageSender
	// Pushes is nil when no push gateway is configured.
	Pushes    gateway.PushSender
	PublicURL string
	Now       func() time.Time
	Logger    *slog.Logger
}

// GetJob runs every minute of the sending window. The 08:00 run does the work, and the later ones catch up
// after downtime, because asynq does not replay a missed tick.
func (s *Sender) GetJob() jobs.Job {
	return jobs.Job{
		Type:     JobType,
		Schedule: fmt.Sprintf("* %d-%d * * *", startHour, endHour-1),
		Handle:   func(ctx context.Context, _ *asynq.Task) error { return s.SendDue(ctx, s.Now()) },
	}
}

// SendDue delivers the summaries that are still due on the day of now, if now is between 08:00 and noon in Seoul.
// When ctx ends, it starts no further delivery and finishes the running ones.
func (s *Sender) SendDue(ctx context.Context, now time.Time) error {
	now = now.In(seoul.Location)
	if now.Hour() < startHour || now.Hour() >= endHour {
		return nil
	}
	windowEnd := time.Date(now.Year(), now.Month(), now.Day(), endHour, 0, 0, 0, seoul.Location)
	ctx, cancel := context.WithTimeout(ctx, windowEnd.Sub(now))
	defer cancel()

	// The group has no context of its own, so one recipient's error does not cancel the others.
	var deliveries errgroup.Group
	deliveries.SetLimit(gateway.MaxConcurrentRequests)
	err := s.startDeliveries(ctx, &deliveries, now)
	return errors.Join(err, deliveries.Wait())
}

func (s *Sender) startDeliveries(ctx context.Context, deliveries *errgroup.Group, now time.Time) error {
	lastUserID := uuid.Nil
	for {
		recipients, err := s.Logs.listDueRecipients(ctx, seoul.FormatDate(now), lastUserID, recipientPageSize)
		if err != nil || len(recipients) == 0 {
			return err
		}
		userIDs := make([]uuid.UUID, len(recipients))
		for index, recipient := range recipients {
			userIDs[index] = recipient.UserID
		}
		campaignsByUserID, err := loadOpenCampaigns(ctx, s.DB, userIDs)
		if err != nil {
			return err
		}

		for _, recipient := range recipients {
			content := buildDigest(campaignsByUserID[recipient.UserID], now)
			deliveries.Go(func() error {
				if err := ctx.Err(); err != nil {
					return err
				}
				return s.deliverOnce(context.WithoutCancel(ctx), recipient, content)
			})
		}
		lastUserID = userIDs[len(userIDs)-1]
	}
}

func (s *Sender) deliverOnce(ctx context.Context, recipient recipient, content digest) error {
	date := seoul.FormatDate(content.Day)
	attemptCount, err := s.Logs.claim(ctx, recipient, date)
	if err != nil || attemptCount == 0 {
		return err
	}
	outcome, err := s.deliver(ctx, recipient, content, attemptCount == 1)
	if err != nil {
		return err
	}
	return s.Logs.finish(ctx, recipient.UserID, date, outcome)
}

func (s *Sender) deliver(ctx context.Context, recipient recipient, content digest, isFirstAttempt bool) (Outcome, error) {
	if content.isEmpty() {
		return Outcome{Result: resultSkipped}, nil
	}

	messageErr := errInterrupted
	if isFirstAttempt {
		messageErr = s.Messages.SendMessage(ctx, gateway.Message{
			To:             recipient.Phone,
			Template:       messageTemplate,
			Language:       recipient.Language,
			Text:           wordings[recipient.Language].formatMessage(content, getLandingURL(s.PublicURL, recipient.Language)),
			IdempotencyKey: getIdempotencyKey(recipient, content),
		})
	}
	if messageErr == nil {
		return Outcome{Result: resultSent, Channel: new(channelMessage)}, nil
	}
	s.Logger.WarnContext(ctx, "summary message failed", "user_id", recipient.UserID, "error", messageErr)

	errorCode := getErrorCode(messageErr)
	isPushed, err := s.sendPushes(ctx, recipient, content)
	if !isPushed {
		return Outcome{Result: resultFailed, ErrorCode: &errorCode}, err
	}
	return Outcome{Result: resultSent, Channel: new(channelPush), ErrorCode: &errorCode}, err
}

// sendPushes notifies every device of the recipient and reports whether the gateway accepted at least one.
func (s *Sender) sendPushes(ctx context.Context, recipient recipient, content digest) (bool, error) {
	if s.Pushes == nil {
		return false, nil
	}
	tokens, err := s.PushTokens.ListByUser(ctx, recipient.UserID)
	if err != nil {
		return false, err
	}

	isPushed := false
	wording := wordings[recipient.Language]
	for _, token := range tokens {
		err := s.Pushes.SendPush(ctx, gateway.Push{
			Token:          token.Token,
			Platform:       token.Platform,
			Title:          wording.pushTitle,
			Body:           wording.formatPushBody(content),
			URL:            HomeLink,
			IdempotencyKey: getIdempotencyKey(recipient, content) + ":" + token.SessionID.String(),
		})
		isPushed = isPushed || err == nil
		if errors.Is(err, gateway.ErrRecipientGone) {
			err = s.PushTokens.DeleteBySession(ctx, token.SessionID)
		}
		if err != nil {
			s.Logger.WarnContext(ctx, "summary push failed", "user_id", recipient.UserID, "error", err)
		}
	}
	return isPushed, nil
}

// getIdempotencyKey depends on no stored row, so it is the same after a database restore.
func getIdempotencyKey(recipient recipient, content digest) string {
	return "summary:" + seoul.FormatDate(content.Day) + ":" + recipient.UserID.String()
}

func getErrorCode(messageErr error) string {
	switch {
	case errors.Is(messageErr, errInterrupted):
		return "interrupted"
	case errors.Is(messageErr, gateway.ErrTimeout):
		return "gateway_timeout"
	case errors.Is(messageErr, gateway.ErrRecipientGone):
		return "recipient_gone"
	default:
		return "gateway_error"
	}
}
