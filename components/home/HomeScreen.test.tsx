import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  buildCampaign,
  buildRecordSet,
  buildSettlement,
  buildWeddingItem,
  buildWeddingCategory,
} from '@/dev/testing/recordBuilders';
import { recordListRowRenders } from '@/dev/testing/recordListRowRenders';
import { renderApp } from '@/dev/testing/renderApp';
import { createCampaignEdit } from '@/lib/domain/campaign/campaignEdits';
import { toEpochMs, toInstant } from '@/lib/domain/dates';
import { getPlatformPostId } from '@/lib/domain/recordIds';
import type { Campaign } from '@/lib/domain/records';
import { PALETTES } from '@/lib/theme/palette';

const TODAY = '2027-06-15';

function renderHome(...campaignFields: Partial<Campaign>[]) {
  const campaign = campaignFields.map((fields) => buildCampaign({ status: 'selected', ...fields }));
  return renderApp('/', { records: buildRecordSet({ campaign }) });
}

const getRow = (title: string) => screen.getByRole('button', { name: new RegExp(title) });

test('a first run offers to add or import a campaign', async () => {
  await renderHome();
  expect(screen.getByRole('button', { name: '캠페인 추가' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'AI로 가져오기' })).toBeOnTheScreen();
});

test("the headline counts today's events by type", async () => {
  await renderHome(
    { visitAt: toInstant(TODAY, '14:00') },
    { deadline: TODAY },
    { deadline: TODAY },
    { deadline: '2027-06-16' },
  );
  expect(screen.getByText('오늘 방문 1건, 마감 2건')).toBeOnTheScreen();
});

test.each([
  ['09:40', '40분 후'],
  ['13:30', '4시간 후'],
  ['08:00', 'D-day'],
])('at 09:00 a visit at %s reads %s', async (time, expected) => {
  await renderHome({ title: '연남 카페', visitAt: toInstant(TODAY, time) });
  expect(within(getRow('연남 카페')).getByText(expected)).toBeOnTheScreen();
});

test('a deadline turns red when the day changes in Seoul', async () => {
  const { dependencies } = await renderHome({ title: '수분 앰플', deadline: TODAY });
  expect(screen.getByText('수분 앰플')).toHaveStyle({ color: PALETTES.light.text });

  dependencies.clock.setTime(toEpochMs('2027-06-16', '00:00'));
  await act(async () => dependencies.foreground.setForeground(true));

  expect(screen.getByText('수분 앰플')).toHaveStyle({ color: PALETTES.light.tones.danger.foreground });
});

test('a long overdue list shows its three most recent rows until it is expanded', async () => {
  await renderHome(
    ...[10, 11, 12, 13, 14].map((day) => ({ title: `리뷰 ${day}`, deadline: `2027-06-${day}` })),
  );
  expect(screen.getAllByText(/^리뷰 /)).toHaveLength(3);

  fireEvent.press(screen.getByRole('button', { name: '2건 더 보기' }));

  expect(screen.getAllByText(/^리뷰 /)).toHaveLength(5);
});

test.each<[string, Partial<Campaign>]>([
  ['예약이 필요해요', { visitWindowStart: '2027-06-14', visitWindowEnd: '2027-06-30' }],
  ['날짜가 필요해요', { status: 'visited' }],
  ['다녀오셨나요?', { visitAt: toInstant('2027-06-14', '14:00') }],
  ['다음 일정', { deadline: '2027-07-20' }],
  ['앞으로 7일은 여유로워요', { status: 'applied' }],
])('shows "%s" for %j', async (heading, fields) => {
  await renderHome(fields);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('the unpaid card shows the total and the late payments', async () => {
  const campaign = buildCampaign({ status: 'published' });
  const settlement = [
    buildSettlement({ campaignId: campaign.id, amount: 80_000, expectedDate: '2027-06-10' }),
    buildSettlement({ campaignId: campaign.id, amount: 35_000 }),
  ];
  await renderApp('/', { records: buildRecordSet({ campaign: [campaign], settlement }) });
  expect(getRow('아직 못 받은 돈')).toHaveTextContent(/2건115,000원지연 1건/);
});

test('a wedding task is listed without any campaign', async () => {
  const category = buildWeddingCategory();
  const item = buildWeddingItem({ categoryId: category.id, title: '드레스 투어', dueDate: '2027-06-19' });
  await renderApp('/', { records: buildRecordSet({ weddingCategory: [category], weddingItem: [item] }) });
  expect(getRow('드레스 투어')).toHaveTextContent(/D-4/);
});

test('tapping a row opens its campaign', async () => {
  const campaign = buildCampaign({ title: '수분 앰플', deadline: TODAY });
  await renderHome(campaign);
  fireEvent.press(getRow('수분 앰플'));
  expect(screen).toHavePathname(`/campaign/${campaign.id}`);
});

test('pulling to refresh syncs', async () => {
  const { server } = await renderHome({ deadline: TODAY });
  const requestCount = server.requests.length;

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(server.requests.length).toBeGreaterThan(requestCount);
});

test('an edit and its sync re-render only the row that changes', async () => {
  const renders = recordListRowRenders();
  const edited = buildCampaign({ title: '수분 앰플', deadline: TODAY });
  const device = await renderHome(edited, { title: '무선 청소기', deadline: TODAY }, { title: '날짜 없음' });
  renders.clear();

  await act(() => device.saveEdits([createCampaignEdit(edited.id, { title: '보습 앰플' })]));
  await act(() => device.syncNow());

  expect(renders.getTitles()).toEqual(['보습 앰플']);
});

test("ticking a platform does not re-render other campaigns' rows", async () => {
  const renders = recordListRowRenders();
  const ticked = buildCampaign({ title: '무선 청소기', platforms: ['blog', 'instagram'], deadline: TODAY });
  const device = await renderHome(ticked, { title: '수분 앰플', platforms: ['blog'], deadline: TODAY });
  renders.clear();

  const fields = { campaignId: ticked.id, platform: 'blog', completedDate: TODAY } as const;
  await act(() =>
    device.saveEdits([
      { entity: 'platformPost', id: getPlatformPostId(ticked.id, 'blog'), operation: 'upsert', fields },
    ]),
  );

  expect(renders.getTitles()).toEqual(['무선 청소기']);
});
