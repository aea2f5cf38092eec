package summary_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/records"
	"duedam/server/internal/seoul"
)

const testPhone = "+821012345678"

var morning = time.Date(2027, time.June, 15, 8, 0, 0, 0, seoul.Location)

// addSubscriber returns an opted-in user with a visit on the day of morning.
func addSubscriber(server *testserver.Server, phone string) *testserver.Client {
	client := server.SignInNewUser()
	client.CreateRecord(api.EntityCampaign, testserver.Object{"title": "연남 브런치", "visitAt": "2027-06-15T14:00:00+09:00"})
	server.Subscribe(client, phone)
	return client
}

func startWithSubscriber(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return server, addSubscriber(server, testPhone)
}

func runSummary(server *testserver.Server, now time.Time) {
	server.NewClient().Send(http.MethodPost, "/dev/summary", testserver.Object{"now": now}).RequireStatus(http.StatusNoContent)
}

func getOnlyMessageText(t *testing.T, server *testserver.Server) string {
	t.Helper()
	messages := server.Outbox.GetContents().Messages
	require.Len(t, messages, 1)
	return messages[0].Text
}

// getLastOutcome returns result, channel and errorCode, with null as an empty string.
func getLastOutcome(client *testserver.Client) []string {
	log := client.GetAccount().LastSummary.MustGet()
	return []string{log.Result, log.Channel[true], log.ErrorCode[true]}
}

func TestSubscriberGetsTheDaysVisitAndBothLinks(t *testing.T) {
	server, client := startWithSubscriber(t)

	runSummary(server, morning)

	text := getOnlyMessageText(t, server)
	assert.Contains(t, text, "· 오후 2:00 연남 브런치\n")
	assert.Contains(t, text, "duedam://home\n열리지 않으면: http://127.0.0.1:8080/open")
	assert.Equal(t, []string{"sent", "message", ""}, getLastOutcome(client))
}

func TestEachSubscriberGetsOnlyTheirOwnEvents(t *testing.T) {
	server, _ := startWithSubscriber(t)
	other := server.SignInNewUser()
	other.CreateRecord(api.EntityCampaign, testserver.Object{"title": "수분 앰플", "deadline": "2027-06-15"})
	server.Subscribe(other, "+821087654321")

	runSummary(server, morning)

	textsByPhone := map[string]string{}
	for _, message := range server.Outbox.GetContents().Messages {
		textsByPhone[message.To] = message.Text
	}
	assert.NotContains(t, textsByPhone[testPhone], "수분 앰플")
	assert.Contains(t, textsByPhone["+821087654321"], "수분 앰플")
}

func TestTickedPlatformIsLeftOut(t *testing.T) {
	server, client := startWithSubscriber(t)
	campaignID := client.CreateRecord(api.EntityCampaign,
		testserver.Object{"title": "릴스", "deadline": "2027-06-15", "platforms": []string{"blog", "instagram"}})
	client.Sync("", testserver.NewUpsert(api.EntityPlatformPost, records.GetPlatformPostID(campaignID, "blog"),
		testserver.Object{"campaignId": campaignID, "platform": "blog", "completedDate": "2027-06-14"}))

	runSummary(server, morning)

	assert.Contains(t, getOnlyMessageText(t, server), "· 릴스 (인스타그램)\n")
}

func TestDeletedCampaignIsLeftOut(t *testing.T) {
	server, client := startWithSubscriber(t)
	campaignID := client.CreateRecord(api.EntityCampaign, testserver.Object{"title": "릴스", "deadline": "2027-06-15"})
	client.Sync("", testserver.NewDelete(api.EntityCampaign, campaignID))

	runSummary(server, morning)

	assert.NotContains(t, getOnlyMessageText(t, server), "마감")
}

func TestSummaryFollowsEditsOfACampaign(t *testing.T) {
	server, client := startWithSubscriber(t)
	campaignID := client.CreateRecord(api.EntityCampaign, testserver.Object{"title": "릴스", "status": "cancelled"})
	client.Send(http.MethodPut, "/campaigns/"+campaignID.String(), testserver.Object{
		"status": "selected", "platforms": []string{"other"}, "otherPlatformName": "틱톡", "deadline": "2027-06-14",
		"visitAt": "2027-06-15T00:00:00+09:00", "visitAllDay": true,
	}).RequireStatus(http.StatusOK)

	runSummary(server, morning)

	text := getOnlyMessageText(t, server)
	assert.Contains(t, text, "· 릴스\n")
	assert.Contains(t, text, "· 릴스 (틱톡, D+1)\n")
}

func TestPostOfAPublishedCampaignIsLeftOut(t *testing.T) {
	server, client := startWithSubscriber(t)
	campaignID := client.CreateRecord(api.EntityCampaign, testserver.Object{"title": "릴스", "platforms": []string{"blog"}})
	client.Sync("", testserver.NewUpsert(api.EntityPlatformPost, records.GetPlatformPostID(campaignID, "blog"),
		testserver.Object{"campaignId": campaignID, "platform": "blog", "deadline": "2027-06-15"}))
	client.Send(http.MethodPut, "/campaigns/"+campaignID.String(), testserver.Object{"status": "published"}).RequireStatus(http.StatusOK)

	runSummary(server, morning)

	assert.NotContains(t, getOnlyMessageText(t, server), "릴스")
}

func TestLanguageSettingOverridesTheDeviceLanguage(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.Sync("", testserver.NewUpsert(api.EntitySettings, client.User.ID, testserver.Object{"language": "en"}))

	runSummary(server, morning)

	assert.Contains(t, getOnlyMessageText(t, server), "Visits today: 1")
}

func TestDeviceLanguageAppliesWithoutALanguageSetting(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.Send(http.MethodPut, "/account/summary", testserver.Object{"optIn": true, "hasConsent": true, "language": "en"})

	runSummary(server, morning)

	assert.Contains(t, getOnlyMessageText(t, server), "Visits today: 1")
}

func TestDayWithoutEventsIsSkipped(t *testing.T) {
	server, client := startWithSubscriber(t)

	runSummary(server, morning.AddDate(0, 0, 1))

	assert.Empty(t, server.Outbox.GetContents().Messages)
	assert.Equal(t, []string{"skipped", "", ""}, getLastOutcome(client))
}

func TestUserWhoOptedOutGetsNothing(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.PutSummaryPreferences(false, true)

	runSummary(server, morning)

	assert.Empty(t, server.Outbox.GetContents().Messages)
}

func TestSummaryIsSentOnlyFromEightUntilNoon(t *testing.T) {
	for offset, expectedCount := range map[time.Duration]int{-time.Second: 0, 0: 1, 4*time.Hour - time.Minute: 1, 4 * time.Hour: 0} {
		t.Run(morning.Add(offset).Format(time.TimeOnly), func(t *testing.T) {
			server, _ := startWithSubscriber(t)

			runSummary(server, morning.Add(offset).UTC())

			assert.Len(t, server.Outbox.GetContents().Messages, expectedCount)
		})
	}
}

func TestLaterRunOnTheSameDaySendsNothing(t *testing.T) {
	server, _ := startWithSubscriber(t)

	runSummary(server, morning)
	runSummary(server, morning.Add(3*time.Hour))

	assert.Len(t, server.Outbox.GetContents().Messages, 1)
}

func TestEachDayHasItsOwnSummaryAndIdempotencyKey(t *testing.T) {
	server, client := startWithSubscriber(t)

	runSummary(server, morning.AddDate(0, 0, -1))
	runSummary(server, morning)

	messages := server.Outbox.GetContents().Messages
	require.Len(t, messages, 2)
	assert.Equal(t, "summary:2027-06-14:"+client.User.ID.String(), messages[0].IdempotencyKey)
	assert.Equal(t, "summary:2027-06-15:"+client.User.ID.String(), messages[1].IdempotencyKey)
}

func TestPreviewEqualsTheMessage(t *testing.T) {
	server, client := startWithSubscriber(t)

	preview := testserver.Decode[testserver.Object](client.Send(http.MethodGet, "/account/summary/preview?language=ko", nil))
	runSummary(server, morning)

	assert.Equal(t, getOnlyMessageText(t, server), preview["text"])
}

func TestPreviewOfASkippedDayIsNull(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignInNewUser()

	assert.JSONEq(t, `{"text":null}`, string(client.Send(http.MethodGet, "/account/summary/preview?language=ko", nil).Body))
}

func TestLandingPageLinksToHomeWithoutASession(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	assert.Contains(t, string(client.Send(http.MethodGet, "/open", nil).Body), `<a href="duedam://home">듀담 앱 열기</a>`)
	assert.Contains(t, string(client.Send(http.MethodGet, "/open?language=en", nil).Body), `<a href="duedam://home">Open Duedam</a>`)
}

func insertClaim(t *testing.T, server *testserver.Server, userID uuid.UUID, age time.Duration) {
	t.Helper()
	require.NoError(t, server.DB.Exec(
		"INSERT INTO summary_logs (user_id, date, result, sent_at) VALUES (?, '2027-06-15', 'sending', now() - make_interval(secs => ?))",
		userID, age.Seconds()).Error)
}

func TestSummaryThatAnotherWorkerIsSendingIsLeftAlone(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.RegisterPushToken("device")
	insertClaim(t, server, client.User.ID, time.Second)

	runSummary(server, morning)

	assert.Empty(t, server.Outbox.GetContents().Messages)
	assert.Empty(t, server.Outbox.GetContents().Pushes)
}

func TestSummaryOfACrashedWorkerIsPushedInsteadOfSentAgain(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.RegisterPushToken("device")
	insertClaim(t, server, client.User.ID, 3*time.Minute)

	runSummary(server, morning)

	assert.Empty(t, server.Outbox.GetContents().Messages)
	assert.Equal(t, []string{"sent", "push", "interrupted"}, getLastOutcome(client))
}
