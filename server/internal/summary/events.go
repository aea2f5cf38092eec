package summary

import (
	"slices"
	"time"

	"duedam/server/internal/seoul"
)

const (
	eventVisit    = "visit"
	eventDeadline = "deadline"
)

var (
	statusesBeforeVisited   = []string{"applied", "selected"}
	statusesBeforePublished = []string{"applied", "selected", "visited", "written"}
)

// campaign holds the fields that events depend on. Dates are yyyy-mm-dd, or empty when unset.
type campaign struct {
	Title             string         `json:"title"`
	Status            string         `json:"status"`
	Platforms         []string       `json:"platforms"`
	OtherPlatformName string         `json:"otherPlatformName"`
	VisitAt           *time.Time     `json:"visitAt"`
	VisitAllDay       bool           `json:"visitAllDay"`
	Deadline          string         `json:"deadline"`
	PlatformPosts     []platformPost `json:"platformPosts"`
}

type platformPost struct {
	Platform      string
	Deadline      string
	CompletedDate string
}

// event is an open visit or deadline. lib/domain/agenda/events.ts derives the same events in the app;
// testdata/event_cases.json runs against both.
type event struct {
	Type string
	Date string
	// Time is hh:mm for a visit with a time, and otherwise empty.
	Time      string
	Platforms []string
	Campaign  *campaign
}

func (e event) isOverdue(today string) bool {
	return e.Type == eventDeadline && e.Date < today
}

func (c *campaign) listOpenEvents() []event {
	var events []event
	if c.VisitAt != nil && slices.Contains(statusesBeforeVisited, c.Status) {
		visitAt := c.VisitAt.In(seoul.Location)
		visit := event{Type: eventVisit, Date: visitAt.Format(time.DateOnly), Platforms: c.Platforms, Campaign: c}
		if !c.VisitAllDay {
			visit.Time = visitAt.Format("15:04")
		}
		events = append(events, visit)
	}
	if slices.Contains(statusesBeforePublished, c.Status) {
		events = append(events, c.listUntickedDeadlines()...)
	}
	return events
}

// listUntickedDeadlines returns one event per distinct date: platforms that are due on the same day share it.
func (c *campaign) listUntickedDeadlines() []event {
	if len(c.Platforms) == 0 && c.Deadline != "" {
		return []event{{Type: eventDeadline, Date: c.Deadline, Campaign: c}}
	}
	var deadlines []event
	for _, platform := range c.Platforms {
		post := c.getEffectivePost(platform)
		if post.Deadline == "" || post.CompletedDate != "" {
			continue
		}
		index := slices.IndexFunc(deadlines, func(deadline event) bool { return deadline.Date == post.Deadline })
		if index < 0 {
			deadlines = append(deadlines, event{Type: eventDeadline, Date: post.Deadline, Platforms: []string{platform}, Campaign: c})
		} else {
			deadlines[index].Platforms = append(deadlines[index].Platforms, platform)
		}
	}
	return deadlines
}

// getEffectivePost fills in the campaign's deadline where the platform has none of its own.
func (c *campaign) getEffectivePost(platform string) platformPost {
	var post platformPost
	if index := slices.IndexFunc(c.PlatformPosts, func(post platformPost) bool { return post.Platform == platform }); index >= 0 {
		post = c.PlatformPosts[index]
	}
	if post.Deadline == "" {
		post.Deadline = c.Deadline
	}
	return post
}
