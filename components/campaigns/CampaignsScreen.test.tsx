import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { recordListRowRenders } from '@/dev/testing/recordListRowRenders';
import { renderApp } from '@/dev/testing/renderApp';
import { createCampaignEdit } from '@/lib/domain/campaign/campaignEdits';

const serum = buildCampaign({
  title: '수분 앰플',
  status: 'written',
  deadline: '2027-06-14',
  goodsValue: 42_000,
});
const campaigns = [
  serum,
  buildCampaign({
    title: '캠핑 기사',
    kind: 'article',
    status: 'applied',
    fee: 30_000,
    manuscriptFee: 20_000,
  }),
  buildCampaign({ title: '연남 카페', status: 'settled' }),
  buildCampaign({ title: '네일 아트', status: 'cancelled' }),
];
const records = buildRecordSet({ campaign: campaigns });

function listShownTitles(): string[] {
  return campaigns.map(({ title }) => title).filter((title) => screen.queryByText(title));
}

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const typeQuery = (query: string) => fireEvent.changeText(screen.getByLabelText('캠페인 검색'), query);

async function chooseOption(chipLabel: string, optionLabel: string) {
  pressButton(chipLabel);
  fireEvent.press(await screen.findByRole('radio', { name: optionLabel }));
}

test('an account without campaigns is invited to add one', async () => {
  await renderApp('/campaigns');
  expect(screen.getByText('첫 캠페인을 담아 보세요')).toBeOnTheScreen();
});

test('the list starts with the active campaigns', async () => {
  await renderApp('/campaigns', { records });
  expect(listShownTitles()).toEqual(['수분 앰플', '캠핑 기사']);
});

test.each([
  [0, /수분 앰플.*마감 D\+1.*작성 완료.*제품 42,000원/],
  [1, /캠핑 기사.*신청.*50,000원/],
])('card %d shows its next event, status and reward', async (index, expected) => {
  await renderApp('/campaigns', { records });
  expect(screen.getAllByTestId('campaign-card')[index]).toHaveTextContent(expected);
});

test('the finished shortcut shows its count and its campaigns', async () => {
  await renderApp('/campaigns', { records });
  fireEvent.press(screen.getByRole('radio', { name: '완료 1' }));
  expect(listShownTitles()).toEqual(['연남 카페']);
});

test('the status sheet reaches cancelled campaigns', async () => {
  await renderApp('/campaigns', { records });
  await chooseOption('상태', '취소됨');
  expect(listShownTitles()).toEqual(['네일 아트']);
});

test('the kind filter narrows the list', async () => {
  await renderApp('/campaigns', { records });
  await chooseOption('종류', '기자단');
  expect(listShownTitles()).toEqual(['캠핑 기사']);
});

test('a search covers every status', async () => {
  await renderApp('/campaigns', { records });
  typeQuery('ㅇㄴ ㅋㅍ');
  expect(listShownTitles()).toEqual(['연남 카페']);
});

test('a search that a chosen status empties can be widened', async () => {
  await renderApp('/campaigns', { records });
  fireEvent.press(screen.getByRole('radio', { name: '신청 1' }));
  typeQuery('카페');
  pressButton('전체 캠페인에서 찾기');
  expect(listShownTitles()).toEqual(['연남 카페']);
});

test('the search field keeps the spaces that were typed', async () => {
  await renderApp('/campaigns', { records });
  typeQuery('연남 ');
  expect(screen.getByLabelText('캠페인 검색').props.value).toBe('연남 ');
});

test('only a screenful of 500 campaigns is rendered', async () => {
  const campaign = Array.from({ length: 500 }, () => buildCampaign({ status: 'selected' }));
  await renderApp('/campaigns', { records: buildRecordSet({ campaign }) });
  expect(screen.getAllByTestId('campaign-card').length).toBeLessThan(30);
});

test('an edit and its sync re-render only the card that changes', async () => {
  const renders = recordListRowRenders();
  const device = await renderApp('/campaigns', { records });
  renders.clear();

  await act(() => device.saveEdits([createCampaignEdit(serum.id, { fee: 10_000 })]));
  await act(() => device.syncNow());

  expect(renders.getTitles()).toEqual(['수분 앰플']);
});

test("pressing a card's progress opens the stepper", async () => {
  await renderApp('/campaigns', { records });
  pressButton(/^작성 완료.*진행 단계 바꾸기/);
  expect(await screen.findByRole('heading', { name: '수분 앰플' })).toBeOnTheScreen();
});
