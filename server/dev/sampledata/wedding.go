package sampledata

import (
	"time"

	"github.com/google/uuid"

	"duedam/server/internal/api"
	"duedam/server/internal/records"
)

const minDaysUntilWedding = 182

// weddingTask is due dueDay days from today. A task whose day has passed is done.
type weddingTask struct {
	title              string
	dueDay             int
	budget, actualCost int
}

var weddingCategories = []struct {
	key   string
	tasks []weddingTask
}{
	{"hall", []weddingTask{
		{"웨딩홀 투어", -140, 0, 0}, {"웨딩홀 계약", -110, 12_000_000, 3_000_000}, {"시식", 126, 0, 0}, {"보증 인원 확정", 170, 0, 0},
	}},
	{"studio", []weddingTask{
		{"본식 스냅 예약", -80, 1_200_000, 1_100_000}, {"스드메 계약", -55, 2_500_000, 1_700_000}, {"스튜디오 촬영", 66, 0, 0}, {"사진 셀렉", 96, 300_000, 0},
	}},
	{"dress", []weddingTask{{"드레스 투어 예약", 4, 150_000, 0}, {"촬영 가봉", 51, 0, 0}, {"본식 드레스 셀렉", 156, 800_000, 0}}},
	{"makeup", []weddingTask{
		{"메이크업 숍 예약", -50, 600_000, 300_000}, {"메이크업 리허설", 62, 0, 0}, {"혼주 메이크업 예약", 96, 450_000, 0}, {"시간 확인", 177, 0, 0},
	}},
	{"gifts", []weddingTask{{"예물 예산 정하기", -6, 0, 0}, {"반지 주문", 36, 2_000_000, 0}, {"반지 수령", 61, 0, 0}}},
	{"dowry", []weddingTask{{"혼수 목록 정하기", 36, 0, 0}, {"가전·가구 주문", 96, 4_000_000, 0}, {"예단 전달", 156, 0, 0}}},
}

func (b *builder) addWedding() {
	weddingDay := minDaysUntilWedding
	for b.today.AddDate(0, 0, weddingDay).Weekday() != time.Saturday {
		weddingDay++
	}
	b.addRecord(api.EntitySettings, b.userID, fields{"weddingDate": b.getDate(weddingDay)})

	itemIDsByTitle := map[string]uuid.UUID{}
	for categoryIndex, category := range weddingCategories {
		categoryID := b.addRecord(api.EntityWeddingCategory, records.GetDefaultCategoryID(category.key),
			fields{"isDefault": true, "order": categoryIndex})
		for taskIndex, task := range category.tasks {
			itemIDsByTitle[task.title] = b.addWeddingTask(categoryID, taskIndex, task)
		}
	}
	honeymoonID := b.addRecord(api.EntityWeddingCategory, uuid.New(), fields{"name": "신혼여행", "order": len(weddingCategories)})
	b.addWeddingTask(honeymoonID, 0, weddingTask{"항공권 예매", 30, 2_400_000, 0})

	b.addCampaign(-5, fields{
		"title": "촬영 드레스 피팅", "brand": "아뜰리에 하얀달", "agency": "웨딩결", "kind": "visit", "status": "selected",
		"platforms": []string{"blog", "instagram"}, "selectedDate": b.getDate(-4), "visitAt": b.getInstant(51, 15, 0),
		"deadline": b.getDate(58), "goodsValue": 850_000, "weddingItemId": itemIDsByTitle["촬영 가봉"],
	})
	b.addCampaign(-70, fields{
		"title": "웨딩 메이크업 상담 후기", "brand": "살롱 결", "agency": "웨딩결", "kind": "visit", "status": "published",
		"selectedDate": b.getDate(-66), "visitAt": b.getInstant(-52, 11, 0), "deadline": b.getDate(-45),
		"postUrl": "https://example.com/posts/wedding-makeup", "goodsValue": 500_000, "weddingItemId": itemIDsByTitle["메이크업 숍 예약"],
	})
}

func (b *builder) addWeddingTask(categoryID uuid.UUID, order int, task weddingTask) uuid.UUID {
	values := fields{"categoryId": categoryID, "title": task.title, "order": order, "dueDate": b.getDate(task.dueDay), "done": task.dueDay < 0}
	if task.budget > 0 {
		values["budget"] = task.budget
	}
	if task.actualCost > 0 {
		values["actualCost"] = task.actualCost
	}
	return b.addRecord(api.EntityWeddingItem, uuid.New(), values)
}
