import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { buildHallItem, buildWeddingRecordSet } from '@/dev/testing/weddingRecords';

test('only the ticked tasks are added', async () => {
  const { getRecords } = await renderApp('/wedding/starter');
  fireEvent.press(screen.getByText('예단 전달'));
  fireEvent.press(screen.getByText('21개 담기'));
  await waitFor(() => expect(getRecords().weddingItem.size).toBe(21));
  expect([...getRecords().weddingItem.values()].map(({ title }) => title)).not.toContain('예단 전달');
});

test('a task that was added in another language is not offered again', async () => {
  const records = buildWeddingRecordSet({ weddingItem: [buildHallItem({ title: 'Menu tasting' })] });
  await renderApp('/wedding/starter', { records });
  expect(screen.getByText('21개 담기')).toBeOnTheScreen();
});
