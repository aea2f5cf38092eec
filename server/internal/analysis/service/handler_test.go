package service_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/scriptedmodel"
	"duedam/server/dev/testserver"
	"duedam/server/internal/analysis"
	"duedam/server/internal/analysis/service"
	"duedam/server/internal/validation"
)

const announcement = "Selected! Visit 6/20, post blog review by 6/27, fee 50,000 won"

func analyseText(client *testserver.Client, text string) testserver.Response {
	return client.Send(http.MethodPost, "/ai/analyse", testserver.Object{"text": text})
}

func analyseRepeatedly(client *testserver.Client, requestCount, expectedStatus int) {
	for range requestCount {
		analyseText(client, announcement).RequireStatus(expectedStatus)
	}
}

func TestRuleExtractorIsTheDefault(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()

	result := testserver.Decode[analysis.Result](analyseText(client, announcement).RequireStatus(http.StatusOK))

	assert.Equal(t, analysis.ExtractorTypeRules, result.ExtractorType)
	assert.Equal(t, new("2027-06-27"), result.Draft.Deadline)
}

func TestResponseSatisfiesTheOpenAPISchema(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	spec, err := validation.LoadSpec()
	require.NoError(t, err)

	for _, text := range []string{announcement + "\nBook: 02-000-0614 #cafe\nGuide https://example.com", "nothing to be found"} {
		body := testserver.Decode[any](analyseText(client, text).RequireStatus(http.StatusOK))

		require.NoError(t, spec.Components.Schemas["Analysis"].Value.VisitJSON(body, validation.SchemaOptions...))
	}
}

func TestTextLengthCountsCodePoints(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()

	analyseText(client, strings.Repeat("🎉", 10)).RequireStatus(http.StatusOK)
	analyseText(client, strings.Repeat("🎉", 8000)).RequireStatus(http.StatusOK)
	for _, text := range []string{strings.Repeat("가", 9), strings.Repeat("가", 8001), "가" + strings.Repeat(" ", 20)} {
		assert.Contains(t, analyseText(client, text).RequireError(http.StatusBadRequest, "invalid_request").Fields, "text")
	}
}

func TestDailyLimitIsExactUnderConcurrentRequests(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	statuses := make([]int, 50)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() {
			response, err := client.TrySend(http.MethodPost, "/ai/analyse", testserver.Object{"text": announcement})
			assert.NoError(t, err)
			statuses[index] = response.Status
		})
	}
	requests.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 20}, countsByStatus)
}

func TestDailyLimitEndsAtMidnightInSeoul(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	analyseRepeatedly(client, service.DailyAnalysisLimit, http.StatusOK)

	server.AdvanceTime(14*time.Hour - time.Second)
	refusal := analyseText(client, announcement)
	refusal.RequireError(http.StatusTooManyRequests, "daily_limit")
	assert.Equal(t, "1", refusal.Header.Get("Retry-After"))

	server.AdvanceTime(time.Second)
	analyseRepeatedly(client, service.DailyAnalysisLimit, http.StatusOK)
}

func TestDailyLimitIsPerUser(t *testing.T) {
	server := testserver.Start(t)
	analyseRepeatedly(server.SignInNewUser(), service.DailyAnalysisLimit, http.StatusOK)

	analyseRepeatedly(server.SignInNewUser(), 1, http.StatusOK)
}

func TestFailureOnOurSideIsNotCounted(t *testing.T) {
	server := testserver.Start(t)
	for expectedStatus, reply := range map[int]scriptedmodel.Reply{
		http.StatusBadGateway: {Status: http.StatusTooManyRequests},
		http.StatusOK:         {Content: "garbage"},
	} {
		client := server.SignInNewUser()
		server.Model.SetReply(client.User.ID.String(), reply)
		analyseRepeatedly(client, 2, expectedStatus)

		server.Model.SetReply(client.User.ID.String(), scriptedmodel.Reply{Content: "{}"})
		analyseRepeatedly(client, service.DailyAnalysisLimit, http.StatusOK)
		analyseRepeatedly(client, 1, http.StatusTooManyRequests)
	}
}

func TestUncountedAttemptsAreBounded(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	server.Model.SetReply(client.User.ID.String(), scriptedmodel.Reply{Content: "garbage"})

	analyseRepeatedly(client, service.DailyAttemptLimit, http.StatusOK)

	analyseRepeatedly(client, 1, http.StatusTooManyRequests)
}

func TestTextIsNotLogged(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	analyseRepeatedly(client, 1, http.StatusOK)
	server.Model.SetReply(client.User.ID.String(), scriptedmodel.Reply{Status: http.StatusInternalServerError, Content: announcement})

	analyseText(client, announcement).RequireError(http.StatusBadGateway, "model_unavailable")

	require.Contains(t, server.GetLog(), "status 500")
	assert.NotContains(t, server.GetLog(), "blog review")
}
