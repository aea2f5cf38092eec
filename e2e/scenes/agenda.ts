import { randomUUID } from 'node:crypto';

import { toInstant } from '@/lib/domain/dates';

import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

const LONG_TITLE = '성수동 프리미엄 오마카세 디너 코스 2인 방문 체험단과 릴스 촬영 '.repeat(3).slice(0, 100);

async function openWithSampleData(app: AppDriver, path: string): Promise<void> {
  await app.signIn({ hasSampleData: true });
  await app.open(path);
}

async function addEdgeCases(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.addCampaign({
    title: LONG_TITLE,
    brand: LONG_TITLE,
    status: 'selected',
    platforms: ['blog', 'instagram', 'youtube'],
    visitAt: toInstant(app.getDate(), '23:30'),
    deadline: app.getDate(),
    fee: 9_999_999_999,
  });
  for (const dayCount of [-1, -2, -3, -40, -400]) {
    await app.addCampaign({
      title: `밀린 리뷰 ${-dayCount}`,
      status: 'written',
      deadline: app.getDate(dayCount),
    });
  }
  await app.addCampaign({
    title: '망원 꽃집',
    status: 'selected',
    visitAt: toInstant(app.getDate(-2), '15:00'),
  });
  await app.addCampaign({ title: '한남 헤어 클리닉', status: 'selected', visitWindowEnd: app.getDate(3) });
  await app.addCampaign({ title: '제주 감귤 선물 세트', status: 'visited', brand: '귤밭상회' });
}

/** Signs in with a first pull that never answers. */
async function openWhileLoading(app: AppDriver): Promise<void> {
  const response = await app.page.request.post(`${app.apiUrl}/dev/sessions`, {
    data: { email: `${randomUUID()}@example.com` },
  });
  await app.page.route('**/sync', () => {});
  await app.launch('/sign-in');
  await app.page.evaluate(
    (session) => window.duedam.services.session.getState().startSession(session),
    await response.json(),
  );
  await app.page.getByRole('progressbar').waitFor();
}

export const scenes: Scenes = {
  home: (app) => openWithSampleData(app, '/'),
  homeFirstRun: (app) => app.signIn(),
  homeLoading: openWhileLoading,
  homeEdgeCases: addEdgeCases,
  async homeFreeWeek(app) {
    await app.signIn();
    await app.addCampaign({ title: '연남 브런치 카페' });
  },
  async addMenu(app) {
    await openWithSampleData(app, '/');
    await app.getButton(app.t('campaignList.add')).click();
  },
  calendar: (app) => openWithSampleData(app, '/calendar'),
  async calendarHoliday(app) {
    await app.signIn();
    await app.addCampaign({ title: '추석 선물 세트', status: 'settled', deadline: '2026-09-24' });
    await app.open('/calendar?date=2026-09-25');
  },
  async calendarFiltered(app) {
    await openWithSampleData(app, '/calendar');
    await app.page.getByRole('checkbox', { name: app.t('eventType.visit') }).click();
    await app.getButton(app.t('calendar.platform')).click();
  },
  campaigns: (app) => openWithSampleData(app, '/campaigns'),
  async campaignsApplied(app) {
    await openWithSampleData(app, '/campaigns');
    await app.page.getByRole('radio', { name: app.t('status.applied') }).click();
  },
  async campaignsEdgeCases(app) {
    await addEdgeCases(app);
    await app.open('/campaigns');
  },
  async campaignsStatusSheet(app) {
    await openWithSampleData(app, '/campaigns');
    await app.getButton(app.t('campaignList.status')).click();
  },
  async campaignsNoResult(app) {
    await openWithSampleData(app, '/campaigns');
    await app.page.getByRole('searchbox').fill('우주 여행');
  },
};
