package sampledata

import (
	"github.com/google/uuid"

	"duedam/server/internal/api"
)

const vacuumGuideText = `안녕하세요, 클린웨이브입니다. 무선 청소기 협찬에 함께해 주셔서 감사해요!

[촬영 가이드]
- 릴스는 30초 이상, 실제로 청소하는 장면을 꼭 넣어 주세요.
- 블로그는 사진 15장, 1,000자 이상으로 작성해 주세요.
- 제목과 본문에 필수 키워드를 3회 이상 넣어 주세요.
- 게시물은 6개월 이상 유지해 주세요.

원고료는 발행 확인 후 다음 달 10일에 입금됩니다.`

const brunchGuideText = `축하드려요! 카페 느린오후 체험단에 선정되셨습니다.

- 제공: 브런치 플레이트 2종 + 음료 2잔
- 방문 하루 전까지 전화로 예약해 주세요.
- 매장 외관, 메뉴판, 음식 사진을 포함해 10장 이상 올려 주세요.
- 리뷰는 방문 후 7일 이내에 등록해 주세요.`

func (b *builder) addActiveCampaigns() {
	b.addCampaign(-20, fields{
		"title": "수분 앰플 2주 체험", "brand": "루미에르랩", "agency": "모아체험단", "kind": "trial", "status": "written",
		"selectedDate": b.getDate(-18), "deadline": b.getDate(-1), "goodsValue": 42_000,
		"keywords": []string{"수분앰플", "속건조"}, "notes": "사용 전후 비교 사진만 넣으면 끝",
	})
	b.addCampaign(-8, fields{
		"title": "연남 브런치 카페", "brand": "카페 느린오후", "agency": "리뷰한입", "kind": "visit", "status": "selected",
		"selectedDate": b.getDate(-5), "visitAt": b.getInstant(0, 14, 0), "deadlineOffsetDays": 7, "deadline": b.getDate(7),
		"goodsValue": 48_000, "contactPhone": "02-000-0142", "guideUrl": "https://example.com/guides/brunch",
		"guideText": brunchGuideText, "keywords": []string{"연남동브런치", "연남동카페", "연남데이트"}, "source": "ai_paste",
	})
	vacuumID := b.addCampaign(-12, fields{
		"title": "무선 청소기 릴스", "brand": "클린웨이브", "agency": "브랜드 직접 연락", "kind": "product", "status": "visited",
		"platforms": []string{"instagram", "blog"}, "selectedDate": b.getDate(-11), "deadline": b.getDate(7),
		"manuscriptFee": 150_000, "goodsValue": 289_000, "expectedPaymentDate": b.getDate(25),
		"guideUrl": "https://example.com/guides/vacuum", "guideText": vacuumGuideText, "keywords": []string{"무선청소기", "원룸청소"},
	})
	b.addPlatformPost(vacuumID, "instagram", fields{"deadline": b.getDate(0)})
	b.addCampaign(-10, fields{
		"title": "감성 캠핑 용품 기사", "brand": "숲결아웃도어", "agency": "글담기자단", "kind": "article", "status": "written",
		"selectedDate": b.getDate(-9), "publishDate": b.getDate(1), "manuscriptFee": 60_000, "expectedPaymentDate": b.getDate(20),
	})
	b.addCampaign(-4, fields{
		"title": "한남 헤어 클리닉", "brand": "살롱 결", "agency": "모아체험단", "kind": "visit", "status": "selected",
		"selectedDate": b.getDate(-2), "visitWindowStart": b.getDate(-1), "visitWindowEnd": b.getDate(10),
		"deadlineOffsetDays": 5, "goodsValue": 120_000, "contactPhone": "02-000-0178", "notes": "평일 오전만 예약 가능",
	})
	b.addCampaign(-6, fields{
		"title": "성수 파스타 디너", "brand": "오스테리아 달", "agency": "리뷰한입", "kind": "visit", "status": "selected",
		"selectedDate": b.getDate(-3), "visitAt": b.getInstant(4, 18, 30), "deadline": b.getDate(12),
		"goodsValue": 70_000, "expenseAmount": 12_000, "keywords": []string{"성수파스타", "성수데이트"}, "source": "ai_share",
	})
	b.addCampaign(-14, fields{
		"title": "반려견 수제 간식 쇼츠", "brand": "멍담키친", "kind": "product", "status": "visited", "platforms": []string{"youtube"},
		"selectedDate": b.getDate(-12), "deadline": b.getDate(3), "fee": 100_000, "goodsValue": 36_000,
	})
}

func (b *builder) addApplications() {
	b.addCampaign(-1, fields{"title": "망원 도자기 원데이 클래스", "brand": "흙과바람 공방", "agency": "모아체험단", "kind": "visit", "goodsValue": 65_000})
	b.addCampaign(-2, fields{
		"title": "저당 그래놀라 3종", "brand": "곡물정원", "agency": "리뷰한입", "kind": "trial", "goodsValue": 27_000,
		"platforms": []string{"other"}, "otherPlatformName": "스레드",
	})
	b.addCampaign(-3, fields{"title": "경추 베개 한 달 체험", "brand": "단잠연구소", "kind": "trial", "goodsValue": 89_000})
	b.addCampaign(-16, fields{
		"title": "을지로 와인 바", "brand": "밤의포도", "agency": "리뷰한입", "kind": "visit", "status": "cancelled", "notes": "미선정",
	})
}

func (b *builder) addUnpaidCampaigns() {
	b.addCampaign(-34, fields{
		"title": "비건 베이커리 기사", "brand": "밀밭사이", "agency": "글담기자단", "kind": "article", "status": "published",
		"selectedDate": b.getDate(-32), "publishDate": b.getDate(-24), "postUrl": "https://example.com/posts/vegan-bakery",
		"manuscriptFee": 80_000, "expectedPaymentDate": b.getDate(-5),
	})

	stayID := b.addCampaign(-28, fields{
		"title": "제주 숙소 리뷰", "brand": "스테이 돌담결", "agency": "브랜드 직접 연락", "kind": "visit", "status": "published",
		"selectedDate": b.getDate(-26), "visitAt": b.getInstant(-10, 0, 0), "visitAllDay": true, "deadline": b.getDate(-3),
		"postUrl": "https://example.com/posts/jeju-stay", "fee": 200_000, "goodsValue": 320_000, "expenseAmount": 96_000,
		"expectedPaymentDate": b.getDate(10),
	})
	b.updateAutomaticSettlement(stayID, fields{"status": "invoiced", "withholdingType": b.getWithholdingType(10)})

	coffeeID := b.addCampaign(-19, fields{
		"title": "홈카페 원두", "brand": "로스터리 아침결", "agency": "모아체험단", "kind": "trial", "status": "published",
		"selectedDate": b.getDate(-17), "deadline": b.getDate(-7), "postUrl": "https://example.com/posts/coffee-beans",
		"goodsValue": 35_000, "notes": "먼저 구매하고 리뷰 확인 후 페이백",
	})
	b.addRecord(api.EntitySettlement, uuid.New(), fields{
		"campaignId": coffeeID, "type": "reimbursement", "amount": 35_000, "expectedDate": b.getDate(15),
	})

	b.addCampaign(-22, fields{
		"title": "필라테스 체험 후기", "brand": "바른선 필라테스", "agency": "모아체험단", "kind": "visit", "status": "published",
		"platforms": []string{"instagram"}, "selectedDate": b.getDate(-20), "visitAt": b.getInstant(-7, 11, 0),
		"deadline": b.getDate(-2), "postUrl": "https://example.com/posts/pilates", "fee": 70_000, "goodsValue": 55_000,
		"expectedPaymentDate": b.getDate(18),
	})
}
