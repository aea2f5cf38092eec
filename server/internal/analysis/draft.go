// Package analysis turns the text of a campaign announcement into a draft campaign.
package analysis

import (
	"context"
	"errors"
	"time"
)

// ErrUnreadableOutput means that the model answered, but not with a draft.
var ErrUnreadableOutput = errors.New("the model's reply is not a JSON object")

// Limits of a draft's values. They equal the limits of a campaign, so a draft can always be saved.
const (
	MaxNameLength         = 100
	MaxURLLength          = 2000
	MaxPhoneLength        = 30
	MaxKeywordCount       = 50
	MaxDeadlineOffsetDays = 365
	MaxAmount             = 10_000_000_000
)

// MaxYearsFromToday bounds the dates of a draft in both directions. One beyond it is a misreading.
const MaxYearsFromToday = 2

// Campaign kinds.
const (
	KindTrial   = "trial"
	KindProduct = "product"
	KindVisit   = "visit"
	KindArticle = "article"
)

// Posting platforms.
const (
	PlatformBlog      = "blog"
	PlatformInstagram = "instagram"
	PlatformYouTube   = "youtube"
	PlatformOther     = "other"
)

// Draft holds what a text states about a campaign. A nil field was not found. Dates are yyyy-mm-dd.
type Draft struct {
	Title      *string  `json:"title"`
	Brand      *string  `json:"brand"`
	Kind       *string  `json:"kind"`
	Platforms  []string `json:"platforms"`
	IsSelected bool     `json:"isSelected"`
	// VisitAt is midnight in Seoul when VisitAllDay is true.
	VisitAt             *time.Time `json:"visitAt"`
	VisitAllDay         bool       `json:"visitAllDay"`
	VisitWindowStart    *string    `json:"visitWindowStart"`
	VisitWindowEnd      *string    `json:"visitWindowEnd"`
	Deadline            *string    `json:"deadline"`
	DeadlineOffsetDays  *int       `json:"deadlineOffsetDays"`
	PublishDate         *string    `json:"publishDate"`
	ExpectedPaymentDate *string    `json:"expectedPaymentDate"`
	Fee                 *int64     `json:"fee"`
	ManuscriptFee       *int64     `json:"manuscriptFee"`
	GoodsValue          *int64     `json:"goodsValue"`
	Keywords            []string   `json:"keywords"`
	ContactPhone        *string    `json:"contactPhone"`
	GuideURL            *string    `json:"guideUrl"`
}

// Field names the part of a draft that a source span supports.
type Field string

// Fields that can have a source span.
const (
	FieldTitle               Field = "title"
	FieldBrand               Field = "brand"
	FieldVisitAt             Field = "visitAt"
	FieldVisitWindow         Field = "visitWindow"
	FieldDeadline            Field = "deadline"
	FieldPublishDate         Field = "publishDate"
	FieldExpectedPaymentDate Field = "expectedPaymentDate"
	FieldFee                 Field = "fee"
	FieldManuscriptFee       Field = "manuscriptFee"
	FieldGoodsValue          Field = "goodsValue"
	FieldKeywords            Field = "keywords"
	FieldContactPhone        Field = "contactPhone"
	FieldGuideURL            Field = "guideUrl"
)

// SourceSpan is the passage that a field was read from. Start and End are code point offsets into
// the submitted text; End is exclusive.
type SourceSpan struct {
	Field Field  `json:"field"`
	Text  string `json:"text"`
	Start int    `json:"start"`
	End   int    `json:"end"`
}

// ExtractorType tells the app whether a language model read the text.
type ExtractorType string

// Extractor types.
const (
	ExtractorTypeModel ExtractorType = "model"
	ExtractorTypeRules ExtractorType = "rules"
)

// Result is the outcome of one analysis.
type Result struct {
	Draft         Draft         `json:"draft"`
	SourceSpans   []SourceSpan  `json:"sourceSpans"`
	ExtractorType ExtractorType `json:"extractorType"`
}

// NewEmptyResult returns a result without values whose slices encode as [] rather than null.
func NewEmptyResult(extractorType ExtractorType) Result {
	return Result{
		Draft:         Draft{Platforms: []string{}, Keywords: []string{}},
		SourceSpans:   []SourceSpan{},
		ExtractorType: extractorType,
	}
}

// CampaignExtractor reads a draft from text. Relative dates are resolved against the day of now in Seoul.
// With ErrUnreadableOutput, the result is a valid empty one.
type CampaignExtractor interface {
	Extract(ctx context.Context, text string, now time.Time) (Result, error)
}
