package testserver

import (
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"

	"duedam/server/dev/devserver"
	"duedam/server/internal/api"
	"duedam/server/internal/application"
	"duedam/server/internal/summary"
)

var oneTimeCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// WithOptionalServices lets configure replace or remove the stand-ins of optional services. Pass the result to Start.
func WithOptionalServices(configure func(*application.OptionalServices)) func(*devserver.Options) {
	return func(options *devserver.Options) {
		options.ConfigureDependencies = func(dependencies *application.Dependencies) { configure(&dependencies.OptionalServices) }
	}
}

// RequestPhoneCode asks for a code for phone and returns the code that the outbox received.
func (s *Server) RequestPhoneCode(client *Client, phone string) string {
	s.t.Helper()
	client.Send(http.MethodPost, "/account/phone/code", Object{"phone": phone, "language": "ko"}).RequireStatus(http.StatusNoContent)
	messages := s.Outbox.GetContents().Messages
	return oneTimeCodePattern.FindString(messages[len(messages)-1].Text)
}

// Subscribe gives client's account the verified number phone, without a code, and opts in to the summary.
func (s *Server) Subscribe(client *Client, phone string) {
	s.t.Helper()
	require.NoError(s.t, summary.Subscriptions{DB: s.DB, Now: s.Now}.SetPhone(s.t.Context(), client.User.ID, phone))
	client.PutSummaryPreferences(true, true).RequireStatus(http.StatusOK)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// CountStoredObjects returns the number of objects in the stand-in bucket.
func (s *Server) CountStoredObjects() int {
	s.t.Helper()
	objectCount, err := s.Bucket.CountObjects()
	require.NoError(s.t, err)
	return objectCount
}

// GetAccount calls GET /account and requires a 200.
func (c *Client) GetAccount() api.Account {
	c.t.Helper()
	return Decode[api.Account](c.Send(http.MethodGet, "/account", nil).RequireStatus(http.StatusOK))
}

// PutSummaryPreferences calls PUT /account/summary from a Korean device.
func (c *Client) PutSummaryPreferences(optIn, hasConsent bool) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, "/account/summary", Object{"optIn": optIn, "hasConsent": hasConsent, "language": "ko"})
}

// RegisterPushToken calls PUT /account/push-token and requires a 204.
func (c *Client) RegisterPushToken(token string) {
	c.t.Helper()
	c.Send(http.MethodPut, "/account/push-token", Object{"token": token, "platform": "android"}).RequireStatus(http.StatusNoContent)
}
