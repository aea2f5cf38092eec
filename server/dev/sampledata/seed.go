// Package sampledata fills a development account with a reviewer's month, dated from today.
// Every business, phone number and link in it is invented.
package sampledata

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"duedam/server/internal/api"
	"duedam/server/internal/records"
	"duedam/server/internal/seoul"
)

type fields = records.Fields

// builder collects the mutations of the sample account.
type builder struct {
	userID    uuid.UUID
	now       time.Time
	today     time.Time
	mutations []api.Mutation
}

// Seed writes the sample records through the same path as a device's sync.
func Seed(ctx context.Context, service *records.Service, userID uuid.UUID, now time.Time) error {
	year, month, day := now.In(seoul.Location).Date()
	sample := &builder{userID: userID, now: now, today: time.Date(year, month, day, 0, 0, 0, 0, seoul.Location)}
	sample.addActiveCampaigns()
	sample.addApplications()
	sample.addUnpaidCampaigns()
	sample.addPaidHistory()
	sample.addWedding()

	// The service expects decoded JSON values, not Go's ints and typed slices.
	encoded, err := json.Marshal(sample.mutations)
	if err != nil {
		return err
	}
	var request api.SyncRequest
	if err := json.Unmarshal(encoded, &request.Mutations); err != nil {
		return err
	}

	response, err := service.Sync(ctx, userID, request)
	if err != nil {
		return err
	}
	for index, result := range response.Results {
		if result.Status != api.MutationResultStatusApplied {
			return fmt.Errorf("sample mutation %d is %s: %+v", index, result.Status, result.Error)
		}
	}
	return nil
}

func (b *builder) addRecord(entity api.Entity, id uuid.UUID, values fields) uuid.UUID {
	b.mutations = append(b.mutations, api.Mutation{
		Entity: entity, ID: id, Operation: api.MutationOperationUpsert, UpdatedAt: b.now, Fields: values,
	})
	return id
}

// addCampaign adds a blog campaign, unless values names other platforms, created createdDay days from today.
func (b *builder) addCampaign(createdDay int, values fields) uuid.UUID {
	values["createdAt"] = b.getInstant(createdDay, 9, 0)
	if values["platforms"] == nil {
		values["platforms"] = []string{"blog"}
	}
	return b.addRecord(api.EntityCampaign, uuid.New(), values)
}

func (b *builder) addPlatformPost(campaignID uuid.UUID, platform string, values fields) {
	values["campaignId"], values["platform"] = campaignID, platform
	b.addRecord(api.EntityPlatformPost, records.GetPlatformPostID(campaignID, platform), values)
}

func (b *builder) updateAutomaticSettlement(campaignID uuid.UUID, values fields) {
	values["campaignId"] = campaignID
	b.addRecord(api.EntitySettlement, records.GetAutomaticSettlementID(campaignID), values)
}

// getDate returns the date dayOffset days from today.
func (b *builder) getDate(dayOffset int) string {
	return seoul.FormatDate(b.today.AddDate(0, 0, dayOffset))
}

// getInstant returns a time of day in Seoul, dayOffset days from today.
func (b *builder) getInstant(dayOffset, hour, minute int) time.Time {
	return b.today.AddDate(0, 0, dayOffset).Add(time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute)
}

// getWithholdingType returns the business income rate in force dayOffset days from today.
func (b *builder) getWithholdingType(dayOffset int) api.WithholdingType {
	if b.getDate(dayOffset) < "2027-01-01" {
		return api.WithholdingTypeBusiness3Percent
	}
	return api.WithholdingTypeBusiness2Percent
}
