package records

import "github.com/google/uuid"

// idNamespace and the names below must match lib/domain/recordIds.ts.
var idNamespace = uuid.MustParse("6f1d2c3a-8b4e-4f57-9a60-d0eda3000001")

// GetAutomaticSettlementID returns the id of the settlement that publishing a campaign creates.
func GetAutomaticSettlementID(campaignID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte("settlement:"+campaignID.String()))
}

// GetPlatformPostID returns the id of a campaign's post on platform.
func GetPlatformPostID(campaignID uuid.UUID, platform string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte("platformPost:"+campaignID.String()+":"+platform))
}

// GetDefaultCategoryID returns the id of the default wedding category with key, such as "hall".
func GetDefaultCategoryID(key string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte("weddingCategory:"+key))
}
