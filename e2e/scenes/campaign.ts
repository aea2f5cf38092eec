import { createPlatformPostEdit } from '@/lib/domain/campaign/campaignEdits';
import { toInstant } from '@/lib/domain/dates';
import { getAutomaticSettlementId } from '@/lib/domain/recordIds';
import type { CampaignFields } from '@/lib/domain/records';

import type { AppDriver } from '../support/AppDriver';
import { getLabelledRow, openCampaign, openMenuAction, selectStep } from '../support/campaignActions';
import type { Scenes } from '../support/scenes';

type Fields = Partial<CampaignFields> & { title: string };

function buildProductFields(app: AppDriver): Fields {
  return {
    title: '무선 청소기 릴스',
    brand: '클린웨이브',
    agency: '브랜드 직접 연락',
    kind: 'product',
    status: 'visited',
    platforms: ['blog', 'instagram'],
    deadline: app.getDate(7),
    manuscriptFee: 150_000,
    goodsValue: 329_000,
    keywords: ['무선청소기', '원룸 청소'],
    guideUrl: 'https://example.com/guide/cleanwave',
    guideText:
      '축하드려요! 클린웨이브 무선 청소기 협찬에 선정되셨습니다.\n\n· 릴스 30초 이상, 블로그 사진 15장 이상\n· 흡입력 비교 장면을 꼭 넣어 주세요\n· 게시물은 6개월 동안 유지해 주세요',
  };
}

function buildVisitFields(app: AppDriver): Fields {
  return {
    title: '한남 헤어 클리닉',
    brand: '살롱 드 한남',
    kind: 'visit',
    status: 'selected',
    platforms: ['blog'],
    selectedDate: app.getDate(-1),
    visitWindowStart: app.getDate(-1),
    visitWindowEnd: app.getDate(10),
    deadlineOffsetDays: 7,
    goodsValue: 120_000,
    contactPhone: '02-123-4567',
    notes: '주말 예약 불가. 건물 뒤편에 1시간 무료 주차.',
  };
}

async function showCampaign(app: AppDriver, fields: Fields): Promise<string> {
  await app.signIn();
  return openCampaign(app, fields);
}

async function showForm(app: AppDriver, query = ''): Promise<void> {
  await app.signIn({ hasSampleData: true });
  await app.open(`/campaign/new${query}`);
  await app.getField(app.t('campaignField.title')).waitFor();
}

async function showProduct(app: AppDriver, fields: Partial<CampaignFields> = {}): Promise<string> {
  const id = await showCampaign(app, { ...buildProductFields(app), ...fields });
  await app.saveEdits([createPlatformPostEdit(id, 'instagram', { deadline: app.getDate(0) })]);
  return id;
}

export const scenes: Scenes = {
  form: (app) => showForm(app),
  formFromCalendar: (app) => showForm(app, `?date=${app.getDate(4)}`),
  async formExpanded(app) {
    await showForm(app);
    await app.page.getByRole('radio', { name: app.t('kind.visit') }).click();
    await app.page.getByRole('checkbox', { name: app.t('platform.other') }).click();
    await app.getButton(app.t('campaignForm.showMore')).click();
    await app.getField(app.t('campaignField.title')).focus();
  },
  async formErrors(app) {
    await showForm(app);
    await app.getField(app.t('campaignField.goodsValue')).fill('3만5');
    await app.getButton(app.t('common.save')).click();
  },
  async formWarnings(app) {
    await app.signIn();
    await app.addCampaign({ title: '연남 브런치 카페', visitAt: toInstant(app.getDate(3), '13:00') });
    const id = await app.addCampaign({
      title: '성수 파스타 디너',
      platforms: ['blog'],
      visitAt: toInstant(app.getDate(3), '14:00'),
      deadline: app.getDate(2),
    });
    await app.open(`/campaign/${id}/edit`);
  },
  async formDeletedElsewhere(app) {
    const id = await showProduct(app);
    await app.getButton(app.t('campaignForm.editTitle')).click();
    await app.getField(app.t('campaignField.title')).waitFor();
    await app.saveEdits([{ entity: 'campaign', id, operation: 'delete' }]);
  },
  detail: (app) => showProduct(app),
  detailTitleOnly: (app) => showCampaign(app, { title: '홈카페 원두 체험' }),
  detailNeedsBooking: (app) => showCampaign(app, buildVisitFields(app)),
  detailOverdueLongTitle: (app) =>
    showCampaign(app, {
      title: '[서울/성수] 제철 재료로 만드는 이탈리안 코스 디너 2인 체험단 '.repeat(3).slice(0, 100),
      status: 'written',
      platforms: ['blog'],
      visitAt: toInstant(app.getDate(-8), '18:30'),
      deadline: app.getDate(-1),
    }),
  detailPublished: (app) =>
    showCampaign(app, {
      title: '비건 베이커리 기사',
      kind: 'article',
      status: 'published',
      platforms: ['blog'],
      publishDate: app.getDate(-2),
      postUrl: 'https://blog.example.com/reviewer/223456789012',
      manuscriptFee: 80_000,
      expectedPaymentDate: app.getDate(12),
    }),
  detailCancelled: (app) => showCampaign(app, { ...buildVisitFields(app), status: 'cancelled' }),
  async detailDeleted(app) {
    const id = await showProduct(app);
    await app.saveEdits([{ entity: 'campaign', id, operation: 'delete' }]);
  },
  async detailNotFound(app) {
    await app.signIn();
    await app.open('/campaign/unknown');
  },
  async deleteConfirmation(app) {
    await showProduct(app);
    await openMenuAction(app, app.t('common.delete'));
    await app.getText(app.t('campaignDetail.deleteTitle')).waitFor();
  },
  async booking(app) {
    await showCampaign(app, buildVisitFields(app));
    await app.getButton(app.t('campaignDetail.book')).click();
    await app.getButton(`${app.t('campaignField.visitDate')}: ${app.t('common.tomorrow')}`).click();
  },
  async platformPost(app) {
    await showProduct(app);
    await getLabelledRow(app, app.t('platform.instagram')).click();
  },
  async notice(app) {
    await showProduct(app);
    await app.getButton(app.t('campaignDetail.showNotice')).click();
  },
  async stepperSheet(app) {
    await showProduct(app);
    await app.open('/campaigns');
    await app.page.getByTestId('campaign-card').getByRole('button').first().click({ delay: 800 });
    await app.getButton(app.t('stepper.openDetail')).waitFor();
  },
  async deliveryPrompt(app) {
    await showProduct(app, { status: 'selected', deadline: null, deadlineOffsetDays: 14 });
    await selectStep(app, 'received');
  },
  async publishPrompt(app) {
    await showProduct(app);
    await selectStep(app, 'published');
  },
  async settlePrompt(app) {
    await showProduct(app, { status: 'published' });
    await selectStep(app, 'settled');
  },
  async reopenPrompt(app) {
    const id = await showProduct(app, { status: 'published' });
    const fields = { campaignId: id, paidDate: app.getDate(-1) };
    await app.saveEdits([
      { entity: 'settlement', id: getAutomaticSettlementId(id), operation: 'upsert', fields },
    ]);
    await selectStep(app, 'written');
  },
};
