package records

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"duedam/server/internal/api"
	"duedam/server/internal/caller"
)

const defaultPageSize = 100

// Handler serves /sync and the REST routes of the records.
type Handler struct {
	Service *Service
}

func getUserID(ctx context.Context) uuid.UUID {
	return caller.FromContext(ctx).UserID
}

// Sync serves POST /sync.
func (h *Handler) Sync(ctx context.Context, request api.SyncRequestObject) (api.SyncResponseObject, error) {
	response, err := h.Service.Sync(ctx, getUserID(ctx), *request.Body)
	return api.Sync200JSONResponse(response), err
}

// listPage returns one page of entity and the cursor of the next page.
func (h *Handler) listPage(
	ctx context.Context, entity api.Entity, pageCursor *api.PageCursor, limit *api.PageLimit,
) ([]Fields, nullable.Nullable[string], error) {
	if limit == nil {
		limit = new(defaultPageSize)
	}
	items, hasMore, err := h.Service.listRecords(ctx, getUserID(ctx), entity, pageCursor, *limit)
	if err != nil || !hasMore {
		return items, nullable.NewNullNullable[string](), err
	}
	lastID, _ := items[len(items)-1]["id"].(string)
	return items, nullable.NewNullableWithValue(lastID), nil
}

// ListCampaigns serves GET /campaigns.
func (h *Handler) ListCampaigns(
	ctx context.Context, request api.ListCampaignsRequestObject,
) (api.ListCampaignsResponseObject, error) {
	items, nextCursor, err := h.listPage(ctx, api.EntityCampaign, request.Params.Cursor, request.Params.Limit)
	return api.ListCampaigns200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetCampaign serves GET /campaigns/{id}.
func (h *Handler) GetCampaign(
	ctx context.Context, request api.GetCampaignRequestObject,
) (api.GetCampaignResponseObject, error) {
	body, err := h.Service.getRecord(ctx, getUserID(ctx), recordKey{api.EntityCampaign, request.ID})
	return api.GetCampaign200JSONResponse{CampaignRecordJSONResponse: body}, err
}

// PutCampaign serves PUT /campaigns/{id}.
func (h *Handler) PutCampaign(
	ctx context.Context, request api.PutCampaignRequestObject,
) (api.PutCampaignResponseObject, error) {
	body, err := h.Service.putRecord(ctx, getUserID(ctx), recordKey{api.EntityCampaign, request.ID}, *request.Body)
	return api.PutCampaign200JSONResponse{CampaignRecordJSONResponse: body}, err
}

// DeleteCampaign serves DELETE /campaigns/{id}.
func (h *Handler) DeleteCampaign(
	ctx context.Context, request api.DeleteCampaignRequestObject,
) (api.DeleteCampaignResponseObject, error) {
	return api.DeleteCampaign204Response{}, h.Service.deleteRecord(ctx, getUserID(ctx), recordKey{api.EntityCampaign, request.ID})
}

// ListSettlements serves GET /settlements.
func (h *Handler) ListSettlements(
	ctx context.Context, request api.ListSettlementsRequestObject,
) (api.ListSettlementsResponseObject, error) {
	items, nextCursor, err := h.listPage(ctx, api.EntitySettlement, request.Params.Cursor, request.Params.Limit)
	return api.ListSettlements200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetSettlement serves GET /settlements/{id}.
func (h *Handler) GetSettlement(
	ctx context.Context, request api.GetSettlementRequestObject,
) (api.GetSettlementResponseObject, error) {
	body, err := h.Service.getRecord(ctx, getUserID(ctx), recordKey{api.EntitySettlement, request.ID})
	return api.GetSettlement200JSONResponse{SettlementRecordJSONResponse: body}, err
}

// PutSettlement serves PUT /settlements/{id}.
func (h *Handler) PutSettlement(
	ctx context.Context, request api.PutSettlementRequestObject,
) (api.PutSettlementResponseObject, error) {
	body, err := h.Service.putRecord(ctx, getUserID(ctx), recordKey{api.EntitySettlement, request.ID}, *request.Body)
	return api.PutSettlement200JSONResponse{SettlementRecordJSONResponse: body}, err
}

// DeleteSettlement serves DELETE /settlements/{id}.
func (h *Handler) DeleteSettlement(
	ctx context.Context, request api.DeleteSettlementRequestObject,
) (api.DeleteSettlementResponseObject, error) {
	return api.DeleteSettlement204Response{}, h.Service.deleteRecord(ctx, getUserID(ctx), recordKey{api.EntitySettlement, request.ID})
}

// ListWeddingCategories serves GET /wedding/categories.
func (h *Handler) ListWeddingCategories(
	ctx context.Context, request api.ListWeddingCategoriesRequestObject,
) (api.ListWeddingCategoriesResponseObject, error) {
	items, nextCursor, err := h.listPage(ctx, api.EntityWeddingCategory, request.Params.Cursor, request.Params.Limit)
	return api.ListWeddingCategories200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetWeddingCategory serves GET /wedding/categories/{id}.
func (h *Handler) GetWeddingCategory(
	ctx context.Context, request api.GetWeddingCategoryRequestObject,
) (api.GetWeddingCategoryResponseObject, error) {
	body, err := h.Service.getRecord(ctx, getUserID(ctx), recordKey{api.EntityWeddingCategory, request.ID})
	return api.GetWeddingCategory200JSONResponse{WeddingCategoryRecordJSONResponse: body}, err
}

// PutWeddingCategory serves PUT /wedding/categories/{id}.
func (h *Handler) PutWeddingCategory(
	ctx context.Context, request api.PutWeddingCategoryRequestObject,
) (api.PutWeddingCategoryResponseObject, error) {
	body, err := h.Service.putRecord(ctx, getUserID(ctx), recordKey{api.EntityWeddingCategory, request.ID}, *request.Body)
	return api.PutWeddingCategory200JSONResponse{WeddingCategoryRecordJSONResponse: body}, err
}

// DeleteWeddingCategory serves DELETE /wedding/categories/{id}.
func (h *Handler) DeleteWeddingCategory(
	ctx context.Context, request api.DeleteWeddingCategoryRequestObject,
) (api.DeleteWeddingCategoryResponseObject, error) {
	return api.DeleteWeddingCategory204Response{}, h.Service.deleteRecord(ctx, getUserID(ctx), recordKey{api.EntityWeddingCategory, request.ID})
}

// ListWeddingItems serves GET /wedding/items.
func (h *Handler) ListWeddingItems(
	ctx context.Context, request api.ListWeddingItemsRequestObject,
) (api.ListWeddingItemsResponseObject, error) {
	items, nextCursor, err := h.listPage(ctx, api.EntityWeddingItem, request.Params.Cursor, request.Params.Limit)
	return api.ListWeddingItems200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetWeddingItem serves GET /wedding/items/{id}.
func (h *Handler) GetWeddingItem(
	ctx context.Context, request api.GetWeddingItemRequestObject,
) (api.GetWeddingItemResponseObject, error) {
	body, err := h.Service.getRecord(ctx, getUserID(ctx), recordKey{api.EntityWeddingItem, request.ID})
	return api.GetWeddingItem200JSONResponse{WeddingItemRecordJSONResponse: body}, err
}

// PutWeddingItem serves PUT /wedding/items/{id}.
func (h *Handler) PutWeddingItem(
	ctx context.Context, request api.PutWeddingItemRequestObject,
) (api.PutWeddingItemResponseObject, error) {
	body, err := h.Service.putRecord(ctx, getUserID(ctx), recordKey{api.EntityWeddingItem, request.ID}, *request.Body)
	return api.PutWeddingItem200JSONResponse{WeddingItemRecordJSONResponse: body}, err
}

// DeleteWeddingItem serves DELETE /wedding/items/{id}.
func (h *Handler) DeleteWeddingItem(
	ctx context.Context, request api.DeleteWeddingItemRequestObject,
) (api.DeleteWeddingItemResponseObject, error) {
	return api.DeleteWeddingItem204Response{}, h.Service.deleteRecord(ctx, getUserID(ctx), recordKey{api.EntityWeddingItem, request.ID})
}
