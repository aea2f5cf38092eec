// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"duedam/server/internal/config"
)

const sendTimeout = 10 * time.Second

// Message is one plain-text e-mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers messages. Its errors are logged, so they never contain the recipient.
type Sender interface {
	SendMail(ctx context.Context, message Message) error
}

// SMTPSender delivers over implicit TLS on port 465 and mandatory STARTTLS on any other port.
type SMTPSender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPSender returns a sender for the SMTP_* settings. A nil tlsConfig trusts the system's authorities.
func NewSMTPSender(settings config.Config, tlsConfig *tls.Config) *SMTPSender {
	options := []gomail.Option{gomail.WithPort(settings.SMTPPort), gomail.WithTimeout(sendTimeout)}
	if settings.SMTPPort == gomail.DefaultPortSSL {
		options = append(options, gomail.WithSSL())
	}
	if tlsConfig != nil {
		options = append(options, gomail.WithTLSConfig(tlsConfig))
	}
	if settings.SMTPUsername != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.SMTPUsername),
			gomail.WithPassword(settings.SMTPPassword))
	}
	return &SMTPSender{host: settings.SMTPHost, from: settings.MailFrom, options: options}
}

// SendMail delivers message on a new connection.
func (s *SMTPSender) SendMail(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.From(s.from); err != nil {
		return fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	if outgoing.To(message.To) != nil {
		return errors.New("the recipient is not a valid address")
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, outgoing)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError lists the recipients.
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
