package sampledata

import (
	"fmt"
	"time"
)

// paidCampaign is a campaign whose fee arrived on paidDay of the month monthsAgo months before this one.
type paidCampaign struct {
	monthsAgo, paidDay int
	title, brand, kind string
	fee, goodsValue    int
	isWithheld         bool
}

var paidCampaigns = []paidCampaign{
	{0, 3, "공기청정기 사용기", "맑은숨", "product", 250_000, 219_000, true},
	{0, 8, "가계부 앱 소개 기사", "차곡페이지", "article", 120_000, 0, true},
	{0, 10, "익선동 한옥 디저트", "다과상 온", "visit", 50_000, 38_000, false},
	{1, 5, "로봇 물걸레 비교 리뷰", "클린웨이브", "product", 300_000, 349_000, true},
	{1, 15, "온라인 영어 회화 기사", "말문클래스", "article", 150_000, 0, true},
	{1, 25, "강릉 오션뷰 펜션", "파도소리 스테이", "visit", 80_000, 240_000, false},
	{2, 10, "비타민 세럼 4주 체험", "루미에르랩", "trial", 100_000, 56_000, true},
	{2, 20, "캠핑 의자 리뷰", "숲결아웃도어", "product", 180_000, 98_000, true},
	{2, 27, "판교 샐러드 런치", "초록한그릇", "visit", 30_000, 32_000, false},
	{3, 10, "밀키트 정기 배송", "오늘부엌", "product", 120_000, 64_000, true},
	{3, 24, "이사 견적 서비스 기사", "가뿐이사", "article", 80_000, 0, false},
	{4, 7, "전동 칫솔 체험", "하얀아침", "trial", 60_000, 79_000, false},
	{4, 18, "홈 오피스 책상 리뷰", "나무결가구", "product", 200_000, 259_000, true},
	{5, 12, "잠실 스시 런치", "스시 여울", "visit", 50_000, 90_000, false},
	{5, 26, "독서 구독 서비스 기사", "책갈피클럽", "article", 90_000, 0, true},
}

func (b *builder) addPaidHistory() {
	for index, paid := range paidCampaigns {
		paidDate := time.Date(b.today.Year(), b.today.Month()-time.Month(paid.monthsAgo), paid.paidDay, 0, 0, 0, 0, b.today.Location())
		paidDay := min(0, int(paidDate.Sub(b.today).Hours()/24))

		values := fields{
			"title": paid.title, "brand": paid.brand, "kind": paid.kind, "status": "published", "goodsValue": paid.goodsValue,
			"selectedDate": b.getDate(paidDay - 28), "deadline": b.getDate(paidDay - 14), "expectedPaymentDate": b.getDate(paidDay),
			"postUrl": fmt.Sprintf("https://example.com/posts/%d", index+1), "fee": paid.fee,
		}
		switch paid.kind {
		case "visit":
			values["visitAt"], values["agency"] = b.getInstant(paidDay-20, 13, 0), "리뷰한입"
		case "article":
			values["fee"], values["manuscriptFee"], values["agency"] = 0, paid.fee, "글담기자단"
		}

		payment := fields{"paidDate": b.getDate(paidDay)}
		if paid.isWithheld {
			payment["withholdingType"] = b.getWithholdingType(paidDay)
		}
		b.updateAutomaticSettlement(b.addCampaign(paidDay-30, values), payment)
	}
}
