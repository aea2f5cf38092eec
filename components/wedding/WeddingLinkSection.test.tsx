import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCampaign } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import { buildHallItem, buildWeddingRecordSet } from '@/dev/testing/weddingRecords';
import type { WeddingItem } from '@/lib/domain/records';

const campaign = buildCampaign({ title: '뷔페 체험' });

function renderDetail(weddingItem: WeddingItem[]) {
  return renderApp(`/campaign/${campaign.id}`, {
    records: buildWeddingRecordSet({ campaign: [campaign], weddingItem }),
  });
}

test('people without wedding items see no wedding section', async () => {
  await renderDetail([]);
  expect(screen.getByText('뷔페 체험')).toBeOnTheScreen();
  expect(screen.queryByText('웨딩 체크리스트')).toBeNull();
});

test('choosing an item links the campaign at once', async () => {
  const item = buildHallItem({ title: '시식' });
  const { getRecords } = await renderDetail([item]);
  fireEvent.press(screen.getByText('준비 항목 연결하기'));
  fireEvent.press(screen.getByText('시식'));
  await waitFor(() => expect(getRecords().campaign.get(campaign.id)?.weddingItemId).toBe(item.id));
});

test('a long list of items is searched by initial consonants', async () => {
  await renderDetail([
    buildHallItem({ title: '시식' }),
    ...Array.from({ length: 7 }, () => buildHallItem({ title: '투어' })),
  ]);
  fireEvent.press(screen.getByText('준비 항목 연결하기'));
  fireEvent.changeText(screen.getByLabelText('항목 검색'), 'ㅅㅅ');
  expect(screen.getByText('시식')).toBeOnTheScreen();
  expect(screen.queryByText('투어')).toBeNull();
});
