import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chooseMenuAction } from '@/dev/testing/actionMenu';
import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { buildWeddingCategory, buildWeddingItem } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import type { TestDevice } from '@/dev/testing/testServices';
import { buildHallItem, buildWeddingRecordSet } from '@/dev/testing/weddingRecords';
import { DEFAULT_WEDDING_CATEGORY_KEYS, getDefaultWeddingCategoryId } from '@/lib/domain/recordIds';
import type { SettingsFields, WeddingItem } from '@/lib/domain/records';
import { getSettings } from '@/lib/domain/settings';

const ITEMS = ['투어', '계약', '시식', '인원 확정'].map((title, order) => buildHallItem({ title, order }));

function renderChecklist(weddingItem: WeddingItem[] = ITEMS): Promise<TestDevice> {
  return renderApp('/wedding', { records: buildWeddingRecordSet({ weddingItem }) });
}

function saveSettings(device: TestDevice, fields: Partial<SettingsFields>): Promise<void> {
  const userId = device.services.session.getState().user!.id;
  return act(() => device.saveEdits([buildUpsert('settings', userId, fields)]));
}

function listTitles(): string[] {
  return screen.getAllByText(/^(투어|계약|시식|인원 확정)$/).map((text) => text.props.children);
}

function chooseDeleteCategory(name: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(`${name} 메뉴`));
  return chooseMenuAction('카테고리 삭제');
}

test('a first run lists the default categories and stores nothing', async () => {
  const device = await renderApp('/wedding');
  for (const name of ['웨딩홀', '스튜디오', '드레스', '메이크업', '예물', '혼수']) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
  expect(device.getRecords().weddingCategory.size).toBe(0);
});

test('without any category, only adding a category is offered', async () => {
  const device = await renderApp('/wedding');
  const ids = DEFAULT_WEDDING_CATEGORY_KEYS.map(getDefaultWeddingCategoryId);
  await act(() => device.saveEdits(ids.map((id) => buildDelete('weddingCategory', id))));
  expect(screen.getByText('카테고리 추가')).toBeOnTheScreen();
  expect(screen.queryByLabelText('항목 추가')).toBeNull();
});

test('ticking an item updates the overall and the category’s progress', async () => {
  await renderChecklist();
  fireEvent.press(screen.getByLabelText('투어'));
  expect(await screen.findByText('25%')).toBeOnTheScreen();
  expect(screen.getByText('1 / 4 · 25%')).toBeOnTheScreen();
});

test('a tick can be undone', async () => {
  await renderChecklist();
  fireEvent.press(screen.getByLabelText('투어'));
  fireEvent.press(await screen.findByText('되돌리기'));
  expect(await screen.findByText('0%')).toBeOnTheScreen();
});

test('a screen reader action moves an item', async () => {
  await renderChecklist();
  fireEvent(screen.getByLabelText('투어 옮기기'), 'accessibilityAction', {
    nativeEvent: { actionName: '아래로 옮기기' },
  });
  await waitFor(() => expect(listTitles()).toEqual(['계약', '투어', '시식', '인원 확정']));
});

test('a category of 5,000 items renders one page of rows', async () => {
  await renderChecklist(Array.from({ length: 5000 }, (_, order) => buildHallItem({ order })));
  expect(screen.getAllByTestId(/^sortable-row-/)).toHaveLength(30);
  expect(screen.getByText('30개 더 보기')).toBeOnTheScreen();
});

test('spending over the budget names the excess', async () => {
  await renderChecklist([buildHallItem({ budget: 1_000_000, actualCost: 1_250_000 })]);
  expect(screen.getByText('예산보다 25만원 더 썼어요')).toBeOnTheScreen();
});

describe('categories', () => {
  test('default names follow the language', async () => {
    await saveSettings(await renderChecklist(), { language: 'en' });
    expect(screen.getByText('Wedding hall')).toBeOnTheScreen();
  });

  test('a default category with items explains why it cannot be deleted', async () => {
    await renderChecklist();
    await chooseDeleteCategory('웨딩홀');
    expect(await screen.findByText(/비어 있을 때만 삭제할 수 있어요. 항목 4개/)).toBeOnTheScreen();
  });

  test('an empty default category can be deleted', async () => {
    await renderChecklist();
    await chooseDeleteCategory('혼수');
    fireEvent.press(screen.getByText('삭제'));
    await waitFor(() => expect(screen.queryByText('혼수')).toBeNull());
  });

  test('deleting a user’s category names the item count and then deletes the items', async () => {
    const category = buildWeddingCategory({ name: '신혼여행' });
    const weddingItem = [1, 2].map(() => buildWeddingItem({ categoryId: category.id }));
    const device = await renderApp('/wedding', {
      records: buildWeddingRecordSet({ weddingCategory: [category], weddingItem }),
    });
    await chooseDeleteCategory('신혼여행');
    expect(await screen.findByText(/항목 2개도 함께 삭제/)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('삭제'));
    await waitFor(() => expect(device.getRecords().weddingItem.size).toBe(0));
  });
});

describe('the wedding date', () => {
  test.each([
    ['2027-12-18', '결혼식까지 186일'],
    ['2027-06-15', '오늘 결혼해요!'],
    ['2027-06-12', '결혼한 지 3일'],
  ])('%s reads "%s"', async (weddingDate, label) => {
    await saveSettings(await renderChecklist(), { weddingDate });
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test.each([
    ['함께 옮기기', '2027-10-26'],
    ['그대로 두기', '2027-10-19'],
  ])('after a postponement, "%s" leaves the item due on %s', async (answer, dueDate) => {
    const item = buildHallItem({ dueDate: '2027-10-19' });
    const device = await renderChecklist([item]);
    await saveSettings(device, { weddingDate: '2027-12-18' });
    fireEvent.press(screen.getByText(/결혼식까지/));
    fireEvent(screen.getByTestId('date-time-picker'), 'change', '2027-12-25');
    fireEvent.press(await screen.findByText(answer));
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(getSettings(device.getRecords()).weddingDate).toBe('2027-12-25');
    expect(device.getRecords().weddingItem.get(item.id)?.dueDate).toBe(dueDate);
  });
});
