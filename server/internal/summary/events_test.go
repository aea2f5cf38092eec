package summary

import (
	"cmp"
	"encoding/json"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type caseEvent struct {
	Type, Date, Time string
	Platforms        []string
	IsOverdue        bool
}

func TestSharedEventCases(t *testing.T) {
	var file struct {
		Today string
		Cases []struct {
			Name          string
			Campaign      campaign
			PlatformPosts []platformPost
			OpenEvents    []caseEvent
		}
	}
	content, err := os.ReadFile("testdata/event_cases.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cases)

	for _, testCase := range file.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			testCase.Campaign.Status = cmp.Or(testCase.Campaign.Status, "applied")
			testCase.Campaign.PlatformPosts = testCase.PlatformPosts
			expected := slices.DeleteFunc(testCase.OpenEvents, func(event caseEvent) bool {
				return event.Type != eventVisit && event.Type != eventDeadline
			})

			var actual []caseEvent
			for _, event := range testCase.Campaign.listOpenEvents() {
				platforms := append([]string{}, event.Platforms...)
				actual = append(actual, caseEvent{event.Type, event.Date, event.Time, platforms, event.isOverdue(file.Today)})
			}

			assert.ElementsMatch(t, expected, actual)
		})
	}
}
