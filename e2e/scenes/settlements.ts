import { addMonths, getMonth } from '@/lib/domain/dates';
import { MAX_AMOUNT } from '@/lib/domain/limits';
import { getAutomaticSettlementId } from '@/lib/domain/recordIds';

import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';
import { addPublishedCampaign, addSettlement, chooseWithholding, getRow } from '../support/settlements';

const LONG_TITLE = '제주 애월 바다가 보이는 독채 풀빌라 2박 3일 숙박과 조식 바비큐 체험 후기 '
  .repeat(3)
  .slice(0, 100);

async function openWithSampleData(app: AppDriver, path: string): Promise<void> {
  await app.signIn({ hasSampleData: true });
  await app.open(path);
}

async function openAutomaticSettlement(app: AppDriver): Promise<void> {
  await app.signIn();
  const campaignId = await addPublishedCampaign(app, {
    title: '비건 베이커리 기사',
    agency: '리뷰랩',
    fee: 150_000,
    expectedPaymentDate: app.getDate(-5),
  });
  await app.open(`/settlement/${getAutomaticSettlementId(campaignId)}`);
}

export const scenes: Scenes = {
  month: (app) => openWithSampleData(app, '/settlements'),
  async firstRun(app) {
    await app.signIn();
    await app.open('/settlements');
  },
  async emptyMonth(app) {
    await app.signIn();
    await addPublishedCampaign(app, { title: '홈카페 원두' });
    await app.open('/settlements');
    const lastMonth = addMonths(getMonth(app.getDate()), -1);
    await app.page.getByRole('radio', { name: app.translator.formatMonth(lastMonth) }).click();
  },
  async longValues(app) {
    await app.signIn();
    const campaignId = await addPublishedCampaign(app, {
      title: LONG_TITLE,
      fee: MAX_AMOUNT,
      expectedPaymentDate: app.getDate(-400),
    });
    await addSettlement(app, {
      campaignId,
      amount: MAX_AMOUNT,
      paidDate: app.getDate(),
      withholdingType: 'otherIncome',
    });
    await addSettlement(app, { campaignId, amount: 35_000, type: 'reimbursement', paidDate: app.getDate() });
    await app.open('/settlements');
  },
  async editor(app) {
    await openAutomaticSettlement(app);
    await chooseWithholding(app, app.t('withholdingType.business2Percent'));
  },
  async withholdingSheet(app) {
    await openAutomaticSettlement(app);
    await getRow(app, app.t('settlementEditor.withholding')).click();
  },
  async editorError(app) {
    await openAutomaticSettlement(app);
    await app.getField(app.t('settlements.actualNet')).fill('200000');
    await app.getButton(app.t('common.save')).click();
  },
  async newReimbursement(app) {
    await app.signIn();
    const campaignId = await app.addCampaign({
      title: '홈카페 원두',
      status: 'selected',
      expenseAmount: 35_000,
    });
    await app.open(`/settlement/new?campaignId=${campaignId}`);
  },
  async deleted(app) {
    await app.signIn();
    await app.open('/settlement/deleted');
  },
  async campaignBlock(app) {
    await app.signIn();
    const campaignId = await app.addCampaign({
      title: '무선 청소기 릴스',
      status: 'written',
      manuscriptFee: 150_000,
      goodsValue: 289_000,
      expenseAmount: 35_000,
    });
    await addSettlement(app, {
      campaignId,
      amount: 150_000,
      expectedDate: app.getDate(9),
      withholdingType: 'business2Percent',
    });
    await addSettlement(app, {
      campaignId,
      amount: 35_000,
      type: 'reimbursement',
      paidDate: app.getDate(-2),
    });
    await app.open(`/campaign/${campaignId}`);
  },
  async income(app) {
    await app.signIn();
    const year = Number(app.getDate().slice(0, 4)) - 1;
    for (const [index, tenThousands] of [18, 26, 0, 34, 45, 42, 30, 55, 61, 38, 72, 50].entries()) {
      const date = `${addMonths(`${year}-01`, index)}-15`;
      const goodsValue = ((index % 4) + 1) * 65_000;
      const campaignId = await app.addCampaign({
        title: '체험단',
        status: 'written',
        deadline: date,
        goodsValue,
        expenseAmount: 8000,
      });
      await addSettlement(app, {
        campaignId,
        amount: tenThousands * 10_000,
        paidDate: date,
        withholdingType: 'business3Percent',
      });
    }
    await app.open(`/income?year=${year}`);
  },
  async emptyIncome(app) {
    await app.signIn();
    await app.open('/income');
  },
};
