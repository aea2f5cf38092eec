package records_test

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
)

type page struct {
	Items      []object
	NextCursor *string
}

func sendForObject(client *testserver.Client, method, path string, body any) object {
	return testserver.Decode[object](client.Send(method, path, body).RequireStatus(http.StatusOK))
}

func getPage(client *testserver.Client, path string) page {
	return testserver.Decode[page](client.Send(http.MethodGet, path, nil).RequireStatus(http.StatusOK))
}

func TestEachCollectionStoresListsAndDeletes(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	campaignID := client.CreateRecord(api.EntityCampaign, object{"title": "parent"}).String()
	categoryID := client.CreateRecord(api.EntityWeddingCategory, object{"name": "parent"}).String()

	for collection, fields := range map[string]object{
		"/campaigns":          {"title": "cafe", "fee": 1000.0},
		"/settlements":        {"campaignId": campaignID, "amount": 1000.0},
		"/wedding/categories": {"name": "honeymoon", "order": 1.5},
		"/wedding/items":      {"categoryId": categoryID, "title": "flight", "done": true},
	} {
		t.Run(collection, func(t *testing.T) {
			client, path := client.WithTest(t), collection+"/"+uuid.NewString()

			stored := sendForObject(client, http.MethodPut, path, fields)
			assert.Subset(t, stored, fields)
			assert.Equal(t, stored, sendForObject(client, http.MethodGet, path, nil))
			assert.Contains(t, getPage(client, collection).Items, stored)

			client.Send(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
			client.Send(http.MethodGet, path, nil).RequireError(http.StatusNotFound, "not_found")
			assert.NotContains(t, getPage(client, collection).Items, stored)
		})
	}
}

func TestPutAcceptsTheBodyOfAGet(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	path := "/campaigns/" + client.CreateRecord(api.EntityCampaign, object{"title": "cafe"}).String()
	stored := sendForObject(client, http.MethodGet, path, nil)

	assert.Equal(t, stored, sendForObject(client, http.MethodPut, path, stored))
}

func TestStalePutReturnsTheStoredRecord(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	path := "/campaigns/" + client.CreateRecord(api.EntityCampaign, object{"title": "newer"}).String()

	stored := sendForObject(client, http.MethodPut, path, object{"title": "older", "updatedAt": testserver.StartTime.Add(-time.Second)})

	assert.Equal(t, "newer", stored["title"])
}

func TestPutWithoutUpdatedAtWinsWithinTheSameMillisecond(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	path := "/campaigns/" + client.CreateRecord(api.EntityCampaign, object{"title": "first"}).String()

	assert.Equal(t, "second", sendForObject(client, http.MethodPut, path, object{"title": "second"})["title"])
}

func TestPutOfDeletedIDIsGone(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	path := "/campaigns/" + client.CreateRecord(api.EntityCampaign, object{"title": "cafe"}).String()
	client.Send(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)

	client.Send(http.MethodPut, path, object{"title": "again"}).RequireError(http.StatusGone, "deleted")
}

func TestDeleteOfAutomaticSettlementIsAConflict(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	campaignID := client.CreateRecord(api.EntityCampaign, object{"title": "cafe", "status": "published"})

	response := client.Send(http.MethodDelete, "/settlements/"+records.GetAutomaticSettlementID(campaignID).String(), nil)

	response.RequireError(http.StatusConflict, "not_deletable")
}

func TestListIsPaged(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	client.Sync("", newCampaignUpserts(4, object{"title": "cafe"})...)

	firstPage := getPage(client, "/campaigns?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := getPage(client, "/campaigns?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, getPage(client, "/campaigns").Items, append(firstPage.Items, secondPage.Items...))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListRefusesLimitAbove1000(t *testing.T) {
	response := testserver.Start(t).SignInNewUser().Send(http.MethodGet, "/campaigns?limit=1001", nil)

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request").Fields["limit"], "1000")
}

func TestSettlementBecomesOverdueAtMidnightInSeoul(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	client.CreateRecord(api.EntityCampaign, object{"title": "cafe", "fee": 1000, "status": "published", "expectedPaymentDate": "2027-06-15"})

	server.SetTime(time.Date(2027, time.June, 15, 14, 59, 59, 0, time.UTC))
	assert.Equal(t, "pending", getPage(client, "/settlements").Items[0]["status"])
	server.AdvanceTime(time.Second)
	assert.Equal(t, "overdue", getPage(client, "/settlements").Items[0]["status"])
}

func TestAutomaticSettlementOfUnpublishedCampaignIsNotOverdue(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	id := client.CreateRecord(api.EntityCampaign, object{"title": "cafe", "fee": 1000, "status": "published", "expectedPaymentDate": "2027-01-01"})

	sendForObject(client, http.MethodPut, "/campaigns/"+id.String(), object{"status": "written"})

	assert.Equal(t, "pending", getPage(client, "/settlements").Items[0]["status"])
}

func TestOverdueIsNeverStored(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	campaignID, id := client.CreateRecord(api.EntityCampaign, object{"title": "cafe"}), uuid.New()
	fields := object{"campaignId": campaignID, "amount": 1000, "expectedDate": "2027-01-01", "status": "overdue"}

	assert.Equal(t, "overdue", sendForObject(client, http.MethodPut, "/settlements/"+id.String(), fields)["status"])

	change, _ := findChange(client.Sync("").Changes, api.EntitySettlement, id)
	assert.Equal(t, "pending", decodeObject(t, change.Fields)["status"])
}
