import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { buildCampaign } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import type { TestDevice } from '@/dev/testing/testServices';
import { buildHallItem, buildWeddingRecordSet, HALL_CATEGORY_ID } from '@/dev/testing/weddingRecords';
import { getDefaultWeddingCategoryId } from '@/lib/domain/recordIds';
import type { Campaign } from '@/lib/domain/records';

const item = buildHallItem({ title: '시식', budget: 100_000 });

function renderEditor(campaign: Campaign[] = []): Promise<TestDevice> {
  return renderApp(`/wedding/item/${item.id}`, {
    records: buildWeddingRecordSet({ weddingItem: [item], campaign }),
  });
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByText(name));
}

function waitForItem(device: TestDevice, expectedFields: object): Promise<void> {
  return waitFor(() => expect([...device.getRecords().weddingItem.values()]).toMatchObject([expectedFields]));
}

test('a new item is saved with amounts as people type them', async () => {
  const device = await renderApp('/wedding/item/new');
  fireEvent.changeText(screen.getByLabelText('할 일'), ' 드레스 투어 ');
  pressButton('드레스');
  fireEvent.changeText(screen.getByLabelText('예산'), '15만원');
  pressButton('저장');
  await waitForItem(device, {
    title: '드레스 투어',
    categoryId: getDefaultWeddingCategoryId('dress'),
    budget: 150_000,
    actualCost: null,
  });
});

test('an item without a title is refused at the field', async () => {
  await renderApp('/wedding/item/new');
  pressButton('저장');
  expect(await screen.findByText('꼭 입력해 주세요')).toBeOnTheScreen();
});

test('a category deleted while the form is open is refused at the field', async () => {
  const device = await renderApp('/wedding/item/new');
  fireEvent.changeText(screen.getByLabelText('할 일'), '투어');
  await act(() => device.saveEdits([buildDelete('weddingCategory', HALL_CATEGORY_ID)]));
  pressButton('저장');
  expect(await screen.findByText('카테고리를 골라 주세요')).toBeOnTheScreen();
});

test('a failed save keeps the typed text', async () => {
  const device = await renderEditor();
  device.dependencies.storage.isFailing = true;
  fireEvent.changeText(screen.getByLabelText('할 일'), '뷔페 시식');
  pressButton('저장');
  expect(await screen.findByText(/저장하지 못했어요/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('뷔페 시식')).toBeOnTheScreen();
});

test('saving keeps a field that another device changed meanwhile', async () => {
  const device = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('할 일'), '뷔페 시식');
  await act(() => device.saveEdits([buildUpsert('weddingItem', item.id, { budget: 70_000 })]));
  pressButton('저장');
  await waitForItem(device, { title: '뷔페 시식', budget: 70_000 });
});

test('an item deleted on another device says so', async () => {
  const device = await renderEditor();
  await act(() => device.saveEdits([buildDelete('weddingItem', item.id)]));
  expect(screen.getByText('삭제된 항목이에요')).toBeOnTheScreen();
});

test('choosing a campaign links it on save', async () => {
  const campaign = buildCampaign({ title: '뷔페 체험' });
  const device = await renderEditor([campaign]);
  pressButton('캠페인 연결하기');
  pressButton(/뷔페 체험/);
  pressButton('저장');
  await waitFor(() => expect(device.getRecords().campaign.get(campaign.id)?.weddingItemId).toBe(item.id));
});

test('unlinking clears the campaign’s link on save', async () => {
  const campaign = buildCampaign({ weddingItemId: item.id });
  const device = await renderEditor([campaign]);
  fireEvent.press(screen.getByLabelText('연결 해제'));
  pressButton('저장');
  await waitFor(() => expect(device.getRecords().campaign.get(campaign.id)?.weddingItemId).toBeNull());
});

test('deleting the linked campaign unlinks the item', async () => {
  const campaign = buildCampaign({ weddingItemId: item.id });
  const device = await renderEditor([campaign]);
  await act(() => device.saveEdits([buildDelete('campaign', campaign.id)]));
  expect(screen.getByText('이 항목으로 캠페인 만들기')).toBeOnTheScreen();
});
