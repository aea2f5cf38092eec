// Package service serves POST /ai/analyse: it chooses the extractor and applies the daily limit.
package service

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"
	"unicode/utf8"

	"gorm.io/gorm"

	"duedam/server/internal/analysis"
	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/caller"
)

const minTextLength = 10

var (
	errModelTimeout     = apperror.New(http.StatusGatewayTimeout, "model_timeout", "the model did not answer in time")
	errModelUnavailable = apperror.New(http.StatusBadGateway, "model_unavailable", "the model endpoint failed")
)

// Handler neither stores nor logs the text.
type Handler struct {
	DB        *gorm.DB
	Extractor analysis.CampaignExtractor
	Now       func() time.Time
}

// AnalyseText returns the draft of the text. Only an analysis that yields the extractor's answer is counted.
func (h *Handler) AnalyseText(ctx context.Context, request api.AnalyseTextRequestObject) (api.AnalyseTextResponseObject, error) {
	text, userID, now := request.Body.Text, caller.FromContext(ctx).UserID, h.Now()
	if utf8.RuneCountInString(strings.TrimSpace(text)) < minTextLength {
		return nil, apperror.NewInvalidField("text", fmt.Sprintf("must have at least %d characters without outer whitespace", minTextLength))
	}
	if err := reserveAnalysis(ctx, h.DB, userID, now); err != nil {
		return nil, err
	}

	result, err := h.Extractor.Extract(ctx, text, now)
	if err == nil {
		return api.AnalyseText200JSONResponse(result), nil
	}
	if releaseError := releaseAnalysis(ctx, h.DB, userID, now); releaseError != nil {
		return nil, errors.Join(releaseError, err)
	}
	switch {
	case errors.Is(err, analysis.ErrUnreadableOutput):
		return api.AnalyseText200JSONResponse(result), nil
	case errors.Is(err, context.Canceled):
		return nil, err
	case errors.Is(err, context.DeadlineExceeded):
		return nil, errors.Join(errModelTimeout, err)
	default:
		return nil, errors.Join(errModelUnavailable, err)
	}
}
