package records

import "duedam/server/internal/api"

// entityDefinition holds what the merge rules need to know about an entity beyond its schema.
type entityDefinition struct {
	// schemaName is the schema of the entity's fields in openapi.yaml.
	schemaName string
	// defaults match lib/domain/defaults.ts. A nullable field that is not listed defaults to null.
	defaults Fields
	// requiredFields must be sent on creation.
	requiredFields []string
	// identityFields are fixed on creation and have no timestamp.
	identityFields []string
	// referenceField holds the id of a record of referenceEntity.
	referenceField  string
	referenceEntity api.Entity
	// hasParent means that the referenced record must be live, and that its deletion cascades.
	hasParent bool
}

var entityDefinitions = map[api.Entity]*entityDefinition{
	api.EntityCampaign: {
		schemaName: "CampaignFields",
		defaults: Fields{
			"kind": "trial", "platforms": []any{}, "status": "applied", "visitAllDay": false,
			"fee": 0.0, "manuscriptFee": 0.0, "goodsValue": 0.0, "expenseAmount": 0.0,
			"keywords": []any{}, "source": "manual",
		},
		requiredFields:  []string{"title"},
		referenceField:  "weddingItemId",
		referenceEntity: api.EntityWeddingItem,
	},
	api.EntityPlatformPost: {
		schemaName:      "PlatformPostFields",
		requiredFields:  []string{"campaignId", "platform"},
		identityFields:  []string{"campaignId", "platform"},
		referenceField:  "campaignId",
		referenceEntity: api.EntityCampaign,
		hasParent:       true,
	},
	api.EntitySettlement: {
		schemaName:      "SettlementFields",
		defaults:        Fields{"type": "fee", "amount": 0.0, "status": "pending", "withholdingType": "none", "isAutomatic": false},
		requiredFields:  []string{"campaignId"},
		identityFields:  []string{"campaignId"},
		referenceField:  "campaignId",
		referenceEntity: api.EntityCampaign,
		hasParent:       true,
	},
	api.EntityWeddingCategory: {
		schemaName: "WeddingCategoryFields",
		defaults:   Fields{"order": 0.0, "isDefault": false},
	},
	api.EntityWeddingItem: {
		schemaName:      "WeddingItemFields",
		defaults:        Fields{"done": false, "order": 0.0},
		requiredFields:  []string{"categoryId", "title"},
		referenceField:  "categoryId",
		referenceEntity: api.EntityWeddingCategory,
		hasParent:       true,
	},
	api.EntitySettings: {
		schemaName: "SettingsFields",
		defaults:   Fields{"reminderLeadHours": 24.0},
	},
}
