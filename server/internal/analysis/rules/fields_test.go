package rules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"duedam/server/internal/analysis"
)

func TestVisitWindow(t *testing.T) {
	draft := extractDraft(t, "맛집 체험단 선정! 체험기간: 6.12(토) ~ 6.25(금)")

	assert.Equal(t, new("2027-06-12"), draft.VisitWindowStart)
	assert.Equal(t, new("2027-06-25"), draft.VisitWindowEnd)
	assert.Nil(t, draft.VisitAt)
}

func TestVisitWindowWithOnlyAnEnd(t *testing.T) {
	draft := extractDraft(t, "6/25까지 방문하시고 후기 남겨 주세요")

	assert.Nil(t, draft.VisitWindowStart)
	assert.Equal(t, new("2027-06-25"), draft.VisitWindowEnd)
}

func TestShippedTrialHasNoVisitWindow(t *testing.T) {
	assert.Nil(t, extractDraft(t, "배송형 체험단, 제품은 택배로 갑니다. 체험기간: 6/12~6/25").VisitWindowEnd)
}

func TestDeadlineOffsetWithoutAVisit(t *testing.T) {
	draft := extractDraft(t, "리뷰는 제품 수령 후 열흘 이내에 올려 주세요")

	assert.Equal(t, new(10), draft.DeadlineOffsetDays)
	assert.Nil(t, draft.Deadline)
}

func TestBookingNoticeIsNotADeadlineOffset(t *testing.T) {
	assert.Nil(t, extractDraft(t, "선정 후 3일 이내에 예약해 주세요. 리뷰는 정성껏 부탁드려요").DeadlineOffsetDays)
}

func TestExpectedPaymentDate(t *testing.T) {
	assert.Equal(t, new("2027-07-10"), extractDraft(t, "리뷰 마감 6/27, 원고료는 다음 달 10일에 입금됩니다").ExpectedPaymentDate)
}

func TestAmountsAreKeptApart(t *testing.T) {
	draft := extractDraft(t, "광고비 30만원\n원고료 5만원\n제공: 앰플 (42,000원 상당)")

	assert.Equal(t, new(int64(300_000)), draft.Fee)
	assert.Equal(t, new(int64(50_000)), draft.ManuscriptFee)
	assert.Equal(t, new(int64(42_000)), draft.GoodsValue)
}

func TestAmountAboveTheLimitIsDropped(t *testing.T) {
	assert.Nil(t, extractDraft(t, "광고비 101억 원을 드립니다").Fee)
}

func TestKeywords(t *testing.T) {
	for text, expected := range map[string][]string{
		"필수 키워드: 성수 맛집, 서울숲 데이트":      {"성수 맛집", "서울숲 데이트"},
		"검색 키워드\n성수 맛집 / 바비큐":         {"성수 맛집", "바비큐"},
		"태그는 #협찬 #Cafe_Ondo #협찬 부탁해요": {"협찬", "Cafe_Ondo"},
		"키워드는 본문에 4회 넣어 주세요":          {},
	} {
		assert.Equal(t, expected, extractDraft(t, text).Keywords, text)
	}
}

func TestContactPhonePrefersTheBookingNumber(t *testing.T) {
	assert.Equal(t, new("010-0000-0927"), extractDraft(t, "대행사 1588-0000\n예약 문자 010-0000-0927").ContactPhone)
}

func TestGuideURLKeepsItsCase(t *testing.T) {
	draft := extractDraft(t, "스토어 https://shop.example.com/1\n가이드(https://example.com/AbC?x=1)를 확인해 주세요")

	assert.Equal(t, new("https://example.com/AbC?x=1"), draft.GuideURL)
}

func TestTitleComesOnlyFromALabel(t *testing.T) {
	assert.Equal(t, new("레드향 3kg 체험단"), extractDraft(t, "선정 안내\n캠페인명: 레드향 3kg 체험단").Title)
	assert.Nil(t, extractDraft(t, "레드향 체험단에 선정되셨어요").Title)
}

func TestIsSelected(t *testing.T) {
	for text, expected := range map[string]bool{
		"체험단에 선정되셨습니다":                    true,
		"Congrats, you were selected!":    true,
		"아쉽게도 이번에는 선정되지 않았어요":             false,
		"선정되면 6/20에 방문해 주세요":              false,
		"체험단을 모집합니다. 신청은 6/20까지":          false,
		"You were not selected this time": false,
	} {
		assert.Equal(t, expected, extractDraft(t, text).IsSelected, text)
	}
}

func TestTodayIsTheDayInSeoul(t *testing.T) {
	result, err := Extractor{}.Extract(t.Context(), "리뷰는 내일까지 부탁드려요", time.Date(2027, time.June, 10, 15, 0, 0, 0, time.UTC))

	require.NoError(t, err)
	assert.Equal(t, new("2027-06-12"), result.Draft.Deadline)
}

func TestSourceSpans(t *testing.T) {
	result := extractResult(t, "🎉 방문: 6/20(일) 오후 2시\n리뷰는 방문 후 7일 이내\n원고료 5만원")

	assert.Equal(t, []analysis.SourceSpan{
		{Field: analysis.FieldVisitAt, Text: "6/20(일) 오후 2시", Start: 6, End: 19},
		{Field: analysis.FieldDeadline, Text: "방문 후 7일 이내", Start: 24, End: 34},
		{Field: analysis.FieldManuscriptFee, Text: "5만원", Start: 39, End: 42},
	}, result.SourceSpans)
}

func TestSourceSpanQuotesTheInputAsWritten(t *testing.T) {
	passage := norm.NFD.String("６월\u00A0２７일까지")

	spans := extractResult(t, norm.NFD.String("안내\r\n리뷰는 ")+passage+" 올려 주세요").SourceSpans

	require.Len(t, spans, 1)
	assert.Equal(t, passage, spans[0].Text)
}
