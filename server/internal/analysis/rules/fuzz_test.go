package rules

import (
	"encoding/json"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"duedam/server/internal/analysis"
)

// seedInterval keeps the seed corpus small, so that a short run gets past measuring it.
const seedInterval = 10

// FuzzExtract checks that any text gives values that a campaign accepts, and spans that quote the input.
func FuzzExtract(f *testing.F) {
	for index, current := range loadCases(f) {
		if index%seedInterval == 0 {
			f.Add(current.Text)
		}
	}
	f.Add("")
	f.Add("리뷰 마감 \xff\xfe6/27 ㈜ﷺ 원고료 99999999999억원")
	f.Add("방문 2999.12.31 리뷰는 방문 후 365일 이내")
	f.Add("방문 150년 1월 1일, 리뷰 마감 0년 2월 첫째 주 월요일")

	f.Fuzz(func(t *testing.T, text string) {
		result := extractResult(t, text)

		requireValuesWithinLimits(t, result.Draft)
		for _, source := range result.SourceSpans {
			require.NotEmpty(t, source.Text)
			require.Equal(t, string([]rune(text)[source.Start:source.End]), source.Text)
		}
		_, err := json.Marshal(result)
		require.NoError(t, err)
	})
}

func requireValuesWithinLimits(t *testing.T, draft analysis.Draft) {
	t.Helper()
	dates := []*string{draft.VisitWindowStart, draft.VisitWindowEnd, draft.Deadline, draft.PublishDate, draft.ExpectedPaymentDate}
	if draft.VisitAt != nil {
		dates = append(dates, formatDate(*draft.VisitAt))
	}
	for _, date := range dates {
		if date != nil {
			parsed, err := time.Parse(time.DateOnly, *date)
			require.NoError(t, err)
			require.WithinRange(t, parsed, makeDate(1900, 1, 1), makeDate(2999, 12, 31))
		}
	}
	for _, amount := range []*int64{draft.Fee, draft.ManuscriptFee, draft.GoodsValue} {
		require.True(t, amount == nil || *amount > 0 && *amount <= analysis.MaxAmount)
	}
	for _, name := range []*string{draft.Title, draft.Brand} {
		require.True(t, name == nil || utf8.ValidString(*name) && utf8.RuneCountInString(*name) <= analysis.MaxNameLength)
	}
}
