import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { HALL_CATEGORY_ID } from '@/dev/testing/weddingRecords';

function submitName(name: string): void {
  fireEvent.changeText(screen.getByLabelText('카테고리 이름'), name);
  fireEvent.press(screen.getByRole('button', { name: '저장' }));
}

test('a new category is saved after the default ones', async () => {
  const { getRecords } = await renderApp('/wedding/category/new');
  submitName('신혼여행');
  await waitFor(() =>
    expect([...getRecords().weddingCategory.values()]).toMatchObject([
      { name: '신혼여행', isDefault: false, order: 1 },
    ]),
  );
});

test.each([
  ['드레스', '같은 이름의 카테고리가 이미 있어요'],
  [' ', '꼭 입력해 주세요'],
])('the name "%s" is refused at the field', async (name, message) => {
  await renderApp('/wedding/category/new');
  submitName(name);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['예식장', '예식장'],
  ['웨딩홀', null],
  ['', null],
])('a default category named "%s" stores %p', async (typedName, name) => {
  const { getRecords } = await renderApp(`/wedding/category/${HALL_CATEGORY_ID}`);
  submitName(typedName);
  await waitFor(() =>
    expect(getRecords().weddingCategory.get(HALL_CATEGORY_ID)).toMatchObject({ name, isDefault: true }),
  );
});
