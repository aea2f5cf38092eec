import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  CAMPAIGN_ID,
  pickValue,
  pressControl,
  renderWithCampaign,
  typeText,
} from '@/dev/testing/campaignScreens';
import { buildRecordSet, buildWeddingCategory, buildWeddingItem } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import type { TestDevice } from '@/dev/testing/testServices';
import { toInstant } from '@/lib/domain/dates';

function listNewCampaigns(device: TestDevice) {
  return [...device.getRecords().campaign.values()].filter(({ id }) => id !== CAMPAIGN_ID);
}

async function renderTitledForm(query = '') {
  const device = await renderApp(`/campaign/new${query}`);
  await typeText('제목', '연남 브런치');
  return device;
}

test('a title alone saves a campaign and opens it', async () => {
  const device = await renderTitledForm();
  await pressControl('저장');
  const [campaign] = listNewCampaigns(device);
  expect(campaign).toMatchObject({ title: '연남 브런치', status: 'applied' });
  expect(screen).toHavePathname(`/campaign/${campaign?.id}`);
});

test('a double tap on Save creates one campaign', async () => {
  const device = await renderTitledForm();
  const saveButton = screen.getByRole('button', { name: '저장' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(listNewCampaigns(device)).toHaveLength(1);
});

test('each invalid field shows its own cause and keeps its text', async () => {
  await renderApp('/campaign/new');
  await typeText('제공 가치', '협의');
  await pressControl('저장');
  expect(screen.getByText('꼭 입력해 주세요')).toBeOnTheScreen();
  expect(screen.getByText(/금액만 입력해 주세요/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('협의')).toBeOnTheScreen();
});

test('a failed save keeps the form open with its text', async () => {
  const { dependencies } = await renderTitledForm();
  dependencies.storage.isFailing = true;
  await pressControl('저장');
  expect(screen.getByText(/저장하지 못했어요/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('연남 브런치')).toBeOnTheScreen();
});

test('a value stays visible when the kind changes to one that hides its field', async () => {
  await renderApp('/campaign/new');
  await typeText('제공 가치', '5만');
  await pressControl('기자단', 'radio');
  expect(screen.getByDisplayValue('5만')).toBeOnTheScreen();
});

test('an earlier agency is filled in with one tap', async () => {
  await renderWithCampaign('/campaign/new', { agency: '리뷰마당' });
  await pressControl('항목 더 보기');
  await pressControl('대행사: 리뷰마당');
  expect(screen.getByDisplayValue('리뷰마당')).toBeOnTheScreen();
});

describe('dates', () => {
  test('the deadline shortcuts count from the visit', async () => {
    const device = await renderTitledForm();
    await pressControl('방문일: 내일');
    await pressControl('마감일: 방문 +7일');
    await pressControl('저장');
    expect(listNewCampaigns(device)).toMatchObject([{ deadline: '2027-06-23' }]);
  });

  test('a deadline before the visit warns but saves', async () => {
    const device = await renderTitledForm();
    await pressControl('마감일: 내일');
    await pickValue('방문일', '2027-06-20');
    expect(screen.getByText('마감일이 방문일보다 빨라요')).toBeOnTheScreen();
    await pressControl('저장');
    expect(listNewCampaigns(device)).toHaveLength(1);
  });

  test('a visit within two hours of another names it', async () => {
    await renderWithCampaign('/campaign/new', { visitAt: toInstant('2027-06-16', '13:00') });
    await pressControl('방문일: 내일');
    await pickValue('방문 시간', '14:30');
    expect(screen.getByText('6월 16일 (수) 오후 1:00에 ‘성수 카페’ 방문이 있어요')).toBeOnTheScreen();
  });

  test('a window that ends before it starts is refused at the field', async () => {
    const device = await renderTitledForm();
    await pressControl('방문 협찬', 'radio');
    await pickValue('방문 기간 종료', '2027-06-19');
    await pickValue('방문 기간 시작', '2027-06-20');
    expect(screen.getByText('시작일과 같거나 더 늦은 날짜를 골라 주세요')).toBeOnTheScreen();
    await pressControl('저장');
    expect(listNewCampaigns(device)).toEqual([]);
  });
});

describe('a relative deadline', () => {
  async function renderRelativeForm() {
    const device = await renderTitledForm();
    await pressControl('방문 협찬', 'radio');
    await typeText('방문 후 마감까지', '7');
    return device;
  }

  test('is filled in when the visit is chosen', async () => {
    await renderRelativeForm();
    await pressControl('방문일: 내일');
    expect(screen.getByText('6월 23일 (수)')).toBeOnTheScreen();
  });

  test('is dropped when a deadline is chosen by hand', async () => {
    const device = await renderRelativeForm();
    await pickValue('마감일', '2027-06-30');
    await pressControl('저장');
    expect(listNewCampaigns(device)).toMatchObject([{ deadline: '2027-06-30', deadlineOffsetDays: null }]);
  });

  test('keeps its date when the number of days is erased digit by digit', async () => {
    await renderRelativeForm();
    await typeText('방문 후 마감까지', '10');
    await pressControl('방문일: 내일');
    fireEvent(screen.getByLabelText('방문 후 마감까지'), 'focus');
    await typeText('방문 후 마감까지', '1');
    await typeText('방문 후 마감까지', '');
    expect(screen.getByText('6월 26일 (토)')).toBeOnTheScreen();
  });
});

describe('link parameters', () => {
  test('date becomes the deadline and can be moved to the visit', async () => {
    const device = await renderTitledForm('?date=2027-06-19');
    await pressControl('방문', 'radio');
    await pressControl('저장');
    expect(listNewCampaigns(device)).toMatchObject([{ visitAt: toInstant('2027-06-19'), deadline: null }]);
  });

  test('an invalid date is ignored', async () => {
    const device = await renderTitledForm('?date=2027-02-30');
    await pressControl('저장');
    expect(listNewCampaigns(device)).toMatchObject([{ deadline: null }]);
  });

  test('duplicateOf copies the terms into a new campaign', async () => {
    const device = await renderWithCampaign(`/campaign/new?duplicateOf=${CAMPAIGN_ID}`, {
      fee: 30_000,
      status: 'written',
    });
    await pressControl('저장');
    expect(listNewCampaigns(device)).toMatchObject([{ title: '성수 카페', fee: 30_000, status: 'applied' }]);
  });

  test('weddingItemId links the item and takes its title', async () => {
    const category = buildWeddingCategory();
    const item = buildWeddingItem({ categoryId: category.id, title: '드레스 투어' });
    const records = buildRecordSet({ weddingCategory: [category], weddingItem: [item] });
    const device = await renderApp(`/campaign/new?weddingItemId=${item.id}`, { records });
    await pressControl('저장');
    expect(listNewCampaigns(device)).toMatchObject([{ title: '드레스 투어', weddingItemId: item.id }]);
  });
});
