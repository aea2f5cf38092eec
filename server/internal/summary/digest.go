package summary

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"duedam/server/internal/seoul"
)

// digest is the content of one user's summary for one day.
type digest struct {
	Day           time.Time
	Visits        []event
	Deadlines     []event
	Overdue       []event
	TomorrowCount int
}

func buildDigest(campaigns []*campaign, now time.Time) digest {
	result := digest{Day: now.In(seoul.Location)}
	today := result.Day.Format(time.DateOnly)
	tomorrow := result.Day.AddDate(0, 0, 1).Format(time.DateOnly)

	for _, campaign := range campaigns {
		for _, event := range campaign.listOpenEvents() {
			switch {
			case event.isOverdue(today):
				result.Overdue = append(result.Overdue, event)
			case event.Date == today && event.Type == eventVisit:
				result.Visits = append(result.Visits, event)
			case event.Date == today:
				result.Deadlines = append(result.Deadlines, event)
			case event.Date == tomorrow:
				result.TomorrowCount++
			}
		}
	}
	slices.SortFunc(result.Visits, compareEvents)
	slices.SortFunc(result.Deadlines, compareEvents)
	slices.SortFunc(result.Overdue, compareEvents)
	return result
}

// compareEvents puts later dates first, so that truncation drops the longest-overdue deadlines,
// and within a day lists timed visits by time before the rest.
func compareEvents(first, second event) int {
	if order := strings.Compare(second.Date, first.Date); order != 0 {
		return order
	}
	return cmp.Or(
		strings.Compare(cmp.Or(first.Time, "24:00"), cmp.Or(second.Time, "24:00")),
		strings.Compare(first.Campaign.Title, second.Campaign.Title),
		slices.Compare(first.Platforms, second.Platforms),
	)
}

func (d digest) countListedEvents() int {
	return len(d.Visits) + len(d.Deadlines) + len(d.Overdue)
}

func (d digest) isEmpty() bool {
	return d.countListedEvents() == 0 && d.TomorrowCount == 0
}
