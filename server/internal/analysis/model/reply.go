package model

import (
	"encoding/json"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"duedam/server/internal/analysis"
	"duedam/server/internal/seoul"
)

var (
	kinds        = []string{analysis.KindTrial, analysis.KindProduct, analysis.KindVisit, analysis.KindArticle}
	platforms    = []string{analysis.PlatformBlog, analysis.PlatformInstagram, analysis.PlatformYouTube, analysis.PlatformOther}
	phonePattern = regexp.MustCompile(`^\+?[0-9][0-9 .()-]{5,}[0-9]$`)
)

// reply is the model's JSON object. Each member is validated alone, so one bad value costs only that field.
type reply struct {
	members map[string]json.RawMessage
	text    string
	now     time.Time
}

func parseReply(content, text string, now time.Time) (analysis.Result, error) {
	result := analysis.NewEmptyResult(analysis.ExtractorTypeModel)
	r := reply{text: text, now: now}
	// Some models put reasoning, prose or a Markdown fence around the object.
	if _, answer, hasReasoning := strings.Cut(content, "</think>"); hasReasoning {
		content = answer
	}
	start := strings.Index(content, "{")
	if start < 0 || json.NewDecoder(strings.NewReader(content[start:])).Decode(&r.members) != nil {
		return result, analysis.ErrUnreadableOutput
	}

	r.fillDraft(&result.Draft)
	result.SourceSpans = r.locateSources(result.Draft)
	return result, nil
}

func (r reply) fillDraft(draft *analysis.Draft) {
	draft.Title, draft.Brand = getMember(r, "title", isName), getMember(r, "brand", isName)
	draft.Kind = getMember(r, "kind", func(kind string) bool { return slices.Contains(kinds, kind) })
	draft.IsSelected = getMember(r, "isSelected", func(isSelected bool) bool { return isSelected }) != nil
	for _, platform := range platforms {
		if slices.Contains(getList[string](r, "platforms"), platform) {
			draft.Platforms = append(draft.Platforms, platform)
		}
	}

	r.fillDates(draft)
	draft.Fee, draft.ManuscriptFee = getMember(r, "fee", isAmount), getMember(r, "manuscriptFee", isAmount)
	draft.GoodsValue = getMember(r, "goodsValue", isAmount)

	for _, keyword := range getList[string](r, "keywords") {
		keyword = strings.TrimSpace(strings.TrimPrefix(keyword, "#"))
		if isName(keyword) && !slices.Contains(draft.Keywords, keyword) && len(draft.Keywords) < analysis.MaxKeywordCount {
			draft.Keywords = append(draft.Keywords, keyword)
		}
	}
	// The user will call this number and open this address, so neither may be invented.
	draft.ContactPhone = getMember(r, "contactPhone", func(phone string) bool {
		return phonePattern.MatchString(phone) && len(phone) <= analysis.MaxPhoneLength && strings.Contains(keepDigits(r.text), keepDigits(phone))
	})
	draft.GuideURL = getMember(r, "guideUrl", func(address string) bool { return isWebAddress(address) && strings.Contains(r.text, address) })
}

func (r reply) fillDates(draft *analysis.Draft) {
	draft.Deadline, draft.PublishDate = getMember(r, "deadline", r.isDate), getMember(r, "publishDate", r.isDate)
	draft.ExpectedPaymentDate = getMember(r, "expectedPaymentDate", r.isDate)
	draft.DeadlineOffsetDays = getMember(r, "deadlineOffsetDays", func(dayCount int) bool {
		return dayCount >= 0 && dayCount <= analysis.MaxDeadlineOffsetDays
	})
	start, end := getMember(r, "visitWindowStart", r.isDate), getMember(r, "visitWindowEnd", r.isDate)
	if start == nil || end == nil || *start <= *end {
		draft.VisitWindowStart, draft.VisitWindowEnd = start, end
	}

	visitDate := getMember(r, "visitDate", r.isDate)
	if visitDate == nil {
		return
	}
	visitTime := getMember(r, "visitTime", isTimeOfDay)
	if draft.VisitAllDay = visitTime == nil; draft.VisitAllDay {
		visitTime = new("00:00")
	}
	visitAt, _ := time.ParseInLocation(time.DateOnly+" 15:04", *visitDate+" "+*visitTime, seoul.Location) // both parts are validated
	draft.VisitAt = &visitAt
	if draft.Deadline == nil && draft.DeadlineOffsetDays != nil {
		draft.Deadline = new(seoul.FormatDate(visitAt.AddDate(0, 0, *draft.DeadlineOffsetDays)))
	}
}

// getMember returns nil when the member is missing, null, of another type or not valid.
func getMember[Value any](r reply, name string, isValid func(Value) bool) *Value {
	var value *Value
	if json.Unmarshal(r.members[name], &value) != nil || value == nil || !isValid(*value) {
		return nil
	}
	return value
}

// getList returns the elements of the member that have the right type.
func getList[Element any](r reply, name string) []Element {
	var encodedElements []json.RawMessage
	if json.Unmarshal(r.members[name], &encodedElements) != nil {
		return nil
	}
	var elements []Element
	for _, encoded := range encodedElements {
		var element Element
		if json.Unmarshal(encoded, &element) == nil {
			elements = append(elements, element)
		}
	}
	return elements
}

func (r reply) isDate(value string) bool {
	date, err := time.Parse(time.DateOnly, value)
	return err == nil && date.After(r.now.AddDate(-analysis.MaxYearsFromToday, 0, 0)) && date.Before(r.now.AddDate(analysis.MaxYearsFromToday, 0, 0))
}

func isTimeOfDay(value string) bool {
	_, err := time.Parse("15:04", value)
	return err == nil
}

func isName(value string) bool {
	return strings.TrimSpace(value) != "" && utf8.RuneCountInString(value) <= analysis.MaxNameLength && !strings.ContainsFunc(value, unicode.IsControl)
}

func isAmount(won int64) bool { return won > 0 && won <= analysis.MaxAmount }

func isWebAddress(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != "" &&
		len(value) <= analysis.MaxURLLength && !strings.ContainsFunc(value, unicode.IsSpace)
}

func keepDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, text)
}
