package summary

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"duedam/server/internal/api"
	"duedam/server/internal/caller"
)

const defaultLanguage = "ko"

//go:embed landing.html
var landingSource string

var landingTemplate = template.Must(template.New("landing").Parse(landingSource))

// Handler serves the summary's preview and the page behind its https link.
type Handler struct {
	DB        *gorm.DB
	PublicURL string
	Now       func() time.Time
}

// GetSummaryPreview returns the text that the job would send for today.
func (h *Handler) GetSummaryPreview(
	ctx context.Context, request api.GetSummaryPreviewRequestObject,
) (api.GetSummaryPreviewResponseObject, error) {
	userID := caller.FromContext(ctx).UserID
	campaignsByUserID, err := loadOpenCampaigns(ctx, h.DB, []uuid.UUID{userID})
	if err != nil {
		return nil, err
	}
	content := buildDigest(campaignsByUserID[userID], h.Now())
	if content.isEmpty() {
		return api.GetSummaryPreview200JSONResponse{Text: nullable.NewNullNullable[string]()}, nil
	}
	language := string(request.Params.Language)
	text := wordings[language].formatMessage(content, getLandingURL(h.PublicURL, language))
	return api.GetSummaryPreview200JSONResponse{Text: nullable.NewNullableWithValue(text)}, nil
}

// GetLandingPage serves a button that opens the app, for messengers that link only https URLs.
func (h *Handler) GetLandingPage(
	_ context.Context, request api.GetLandingPageRequestObject,
) (api.GetLandingPageResponseObject, error) {
	language := defaultLanguage
	if request.Params.Language != nil {
		language = string(*request.Params.Language)
	}
	var page bytes.Buffer
	err := landingTemplate.Execute(&page, map[string]any{"Language": language, "Text": wordings[language].landing})
	if err != nil {
		return nil, fmt.Errorf("render landing page: %w", err)
	}
	return api.GetLandingPage200TextHTMLResponse{Body: &page, ContentLength: int64(page.Len())}, nil
}

func getLandingURL(publicURL, language string) string {
	if language == defaultLanguage {
		return publicURL + "/open"
	}
	return publicURL + "/open?language=" + language
}
