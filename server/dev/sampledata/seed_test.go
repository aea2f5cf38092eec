package sampledata_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/seoul"
)

type listedRecord struct {
	Status, PaidDate string
}

func listRecords(client *testserver.Client, path string) []listedRecord {
	return testserver.Decode[struct{ Items []listedRecord }](client.Send(http.MethodGet, path, nil).RequireStatus(http.StatusOK)).Items
}

func seedAccount(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	email := testserver.NewEmail()
	_, err := server.EnsureAccount(t.Context(), email, true)
	require.NoError(t, err)
	return server.SignIn(email)
}

func TestSampleHasEveryCampaignAndSettlementStatus(t *testing.T) {
	client := seedAccount(t, testserver.Start(t))
	listStatuses := func(path string) (statuses []string) {
		for _, item := range listRecords(client, path) {
			statuses = append(statuses, item.Status)
		}
		return statuses
	}

	assert.Subset(t, listStatuses("/campaigns"), []string{"applied", "selected", "visited", "written", "published", "settled", "cancelled"})
	assert.Subset(t, listStatuses("/settlements"), []string{"pending", "invoiced", "paid", "overdue"})
}

func TestSampleHasSixMonthsOfPastPaymentsOnAnyDay(t *testing.T) {
	server := testserver.Start(t)
	for _, today := range []string{"2027-01-01", "2027-03-31", "2028-02-29"} {
		now, err := time.ParseInLocation(time.DateOnly, today, seoul.Location)
		require.NoError(t, err)
		server.SetTime(now)

		settlements := listRecords(seedAccount(t, server), "/settlements")

		paidMonths := map[string]bool{}
		for _, settlement := range settlements {
			if settlement.PaidDate != "" {
				assert.LessOrEqual(t, settlement.PaidDate, today)
				paidMonths[settlement.PaidDate[:len("2006-01")]] = true
			}
		}
		assert.Len(t, paidMonths, 6, "today is %s", today)
	}
}
