package mail_test

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/config"
	"duedam/server/internal/mail"
)

const refusedRecipient = "unknown@example.com"

var message = mail.Message{To: "reviewer@example.com", Subject: "[듀담] 인증번호", Text: "인증번호는 123456 이에요."}

// mailbox is an SMTP session that passes each message to received.
type mailbox struct {
	received chan []byte
}

func (*mailbox) Mail(string, *smtp.MailOptions) error { return nil }
func (*mailbox) Reset()                               {}
func (*mailbox) Logout() error                        { return nil }

func (*mailbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	return nil
}

func (m *mailbox) Data(content io.Reader) error {
	data, err := io.ReadAll(content)
	m.received <- data
	return err
}

// startSMTPServer returns a sender for a new loopback SMTP server.
func startSMTPServer(t *testing.T, hasStartTLS bool) (*mail.SMTPSender, *mailbox) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	authorities := x509.NewCertPool()
	authorities.AddCert(certificateSource.Certificate())

	inbox := &mailbox{received: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	if hasStartTLS {
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	}
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	settings := config.Config{SMTPHost: "127.0.0.1", SMTPPort: listener.Addr().(*net.TCPAddr).Port, MailFrom: "Duedam <no-reply@example.com>"}
	return mail.NewSMTPSender(settings, &tls.Config{RootCAs: authorities, ServerName: settings.SMTPHost}), inbox
}

func TestKoreanMessageArrivesIntact(t *testing.T) {
	sender, inbox := startSMTPServer(t, true)

	require.NoError(t, sender.SendMail(t.Context(), message))

	received, err := netmail.ReadMessage(bytes.NewReader(<-inbox.received))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	text, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, "<"+message.To+">", received.Header.Get("To"))
	assert.Equal(t, message.Subject, subject)
	assert.Contains(t, string(text), message.Text)
}

func TestNothingIsSentWithoutTLS(t *testing.T) {
	sender, inbox := startSMTPServer(t, false)

	require.ErrorContains(t, sender.SendMail(t.Context(), message), "STARTTLS")
	assert.Empty(t, inbox.received)
}

func TestErrorOmitsTheRefusedRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t, true)

	err := sender.SendMail(t.Context(), mail.Message{To: refusedRecipient, Subject: "subject", Text: "text"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), refusedRecipient)
}
