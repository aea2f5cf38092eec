package datacopy_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/application"
	"duedam/server/internal/datacopy"
)

const path = "/account/data-copy"

type fixture struct {
	t      *testing.T
	server *testserver.Server
	queue  *testserver.JobQueue
	client *testserver.Client
}

type archive struct {
	Users, Campaigns, Settlements, SummarySubscriptions, Devices []testserver.Object
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	queue := testserver.NewJobQueue(t)
	server := testserver.Start(t, queue.Configure)
	return fixture{t: t, server: server, queue: queue, client: server.SignInNewUser()}
}

func (f fixture) getCopy() api.DataCopy {
	return testserver.Decode[api.DataCopy](f.client.Send(http.MethodGet, path, nil).RequireStatus(http.StatusOK))
}

func (f fixture) requestCopy() {
	f.client.Send(http.MethodPost, path, nil).RequireStatus(http.StatusAccepted)
}

func (f fixture) buildCopy() api.DataCopy {
	f.requestCopy()
	f.server.StartWorker()
	f.queue.WaitUntilIdle()
	return f.getCopy()
}

func (f fixture) downloadArchive() testserver.Response {
	return testserver.NewClient(f.t, f.buildCopy().URL.MustGet()).Send(http.MethodGet, "", nil).RequireStatus(http.StatusOK)
}

func TestArchiveHoldsTheAccountAndItsRecords(t *testing.T) {
	f := startFixture(t)
	title := "카페 \"온도\" 😀"
	campaignID := f.client.CreateRecord(api.EntityCampaign, testserver.Object{"title": title, "status": "published", "fee": 50000})
	f.server.Subscribe(f.client, "+821012345678")

	content := testserver.Decode[archive](f.downloadArchive())

	assert.Equal(t, f.client.User.Email, content.Users[0]["email"])
	assert.Subset(t, content.Campaigns[0], testserver.Object{"id": campaignID.String(), "title": title})
	assert.EqualValues(t, 50000, content.Settlements[0]["amount"])
	assert.Equal(t, "+821012345678", content.SummarySubscriptions[0]["phone"])
}

func TestArchiveHoldsNoDeletedOrForeignRecord(t *testing.T) {
	f := startFixture(t)
	f.server.SignInNewUser().CreateRecord(api.EntityCampaign, testserver.Object{"title": "Foreign"})
	deletedID := f.client.CreateRecord(api.EntityCampaign, testserver.Object{"title": "Deleted"})
	f.client.Sync("", testserver.NewDelete(api.EntityCampaign, deletedID))

	content := testserver.Decode[archive](f.downloadArchive())

	assert.Empty(t, content.Campaigns)
	assert.Len(t, content.Users, 1)
	assert.Len(t, content.Devices, 1)
}

func TestArchiveHoldsNoPushToken(t *testing.T) {
	f := startFixture(t)
	f.client.RegisterPushToken("secret-push-token")

	assert.NotContains(t, string(f.downloadArchive().Body), "secret-push-token")
}

func TestArchiveDownloadsAsADatedFile(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, "attachment; filename=duedam-2027-06-15.json", f.downloadArchive().Header.Get("Content-Disposition"))
}

func TestLinkExpiresAfterFifteenMinutes(t *testing.T) {
	dataCopy := startFixture(t).buildCopy()

	link, err := url.Parse(dataCopy.URL.MustGet())
	require.NoError(t, err)
	assert.Equal(t, "900", link.Query().Get("X-Amz-Expires"))
	assert.Equal(t, testserver.StartTime.Add(15*time.Minute).UTC(), dataCopy.ExpiresAt.MustGet())
}

func TestArchiveIsNotOfferedAfterADay(t *testing.T) {
	f := startFixture(t)
	f.buildCopy()

	f.server.AdvanceTime(24 * time.Hour)

	assert.Equal(t, "none", f.getCopy().Status)
}

func TestArchiveIsNotOfferedToAnotherUser(t *testing.T) {
	f := startFixture(t)
	f.buildCopy()

	f.client = f.server.SignInNewUser()

	assert.Equal(t, "none", f.getCopy().Status)
}

func TestRepeatedRequestEnqueuesOneJob(t *testing.T) {
	f := startFixture(t)

	f.requestCopy()
	f.requestCopy()

	pending, err := f.queue.Inspector.ListPendingTasks(f.queue.Name)
	require.NoError(t, err)
	assert.Len(t, pending, 1)
}

func TestCopyWhoseJobNeverRunsIsReportedAsFailed(t *testing.T) {
	f := startFixture(t)
	f.requestCopy()
	require.Equal(t, "pending", f.getCopy().Status)

	f.server.AdvanceTime(11 * time.Minute)

	assert.Equal(t, "failed", f.getCopy().Status)
}

func TestStorageFailureIsReportedAsFailed(t *testing.T) {
	t.Parallel()
	queue := testserver.NewJobQueue(t)
	server := testserver.Start(t, queue.Configure, testserver.WithOptionalServices(func(services *application.OptionalServices) {
		services.Storage = failingStorage{services.Storage}
	}))

	dataCopy := fixture{t: t, server: server, queue: queue, client: server.SignInNewUser()}.buildCopy()

	assert.Equal(t, "failed", dataCopy.Status)
}

func TestSixthRequestOfADayIsRefused(t *testing.T) {
	f := startFixture(t)
	for range 5 {
		f.requestCopy()
		f.server.AdvanceTime(time.Hour)
	}

	f.client.Send(http.MethodPost, path, nil).RequireError(http.StatusTooManyRequests, "too_many_requests_today")
}

func TestRequestWithoutStorageIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithOptionalServices(func(services *application.OptionalServices) { services.Storage = nil }))

	server.SignInNewUser().Send(http.MethodPost, path, nil).RequireError(http.StatusServiceUnavailable, "storage_unavailable")
}

type failingStorage struct{ datacopy.Storage }

func (failingStorage) PutJSON(context.Context, string, string, io.ReadSeeker) error {
	return errors.New("bucket is full")
}
