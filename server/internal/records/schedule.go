package records

import (
	"duedam/server/internal/api"
	"duedam/server/internal/fastjson"
)

// openSchedule is the value of the open_schedule column: the campaign fields that the morning summary reads.
// They are stored apart because parsing every campaign's whole JSON would take most of a summary's time.
type openSchedule struct {
	Title             string `json:"title"`
	Status            string `json:"status"`
	Platforms         any    `json:"platforms"`
	OtherPlatformName string `json:"otherPlatformName,omitempty"`
	VisitAt           string `json:"visitAt,omitempty"`
	VisitAllDay       bool   `json:"visitAllDay,omitempty"`
	Deadline          string `json:"deadline,omitempty"`
}

// encodeOpenSchedule returns nil unless saved is a live campaign that is neither published nor cancelled.
func encodeOpenSchedule(saved *record) ([]byte, error) {
	status := getCampaignState(saved).status
	if saved.entity != api.EntityCampaign || saved.isDeleted || hasReachedPublished(status) || status == api.CampaignStatusCancelled {
		return nil, nil
	}
	return fastjson.Codec.Marshal(openSchedule{
		Title:             saved.getString("title"),
		Status:            string(status),
		Platforms:         saved.fields["platforms"],
		OtherPlatformName: saved.getString("otherPlatformName"),
		VisitAt:           saved.getString("visitAt"),
		VisitAllDay:       saved.getBool("visitAllDay"),
		Deadline:          saved.getString("deadline"),
	})
}
