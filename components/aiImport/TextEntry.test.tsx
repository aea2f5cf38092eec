import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { HttpError } from '@/dev/inMemoryServer/router';
import { ANNOUNCEMENT, buildAnalysis, pressButton, renderWithText } from '@/dev/testing/importDriver';

function getText(): string {
  return screen.getByLabelText('안내문').props.value;
}

async function analyseWithFailure(error: Error) {
  const device = await renderWithText(ANNOUNCEMENT);
  device.server.addRoute('POST /ai/analyse', () => {
    throw error;
  });
  await pressButton('분석하기');
  return device;
}

test('pasting adds the clipboard below the text', async () => {
  const { dependencies } = await renderWithText('첫 번째 메시지');
  dependencies.clipboard.text = '두 번째 메시지';
  await pressButton('붙여 넣기');
  await waitFor(() => expect(getText()).toBe('첫 번째 메시지\n두 번째 메시지'));
});

test('pasting an empty clipboard says what to do', async () => {
  await renderWithText('');
  await pressButton('붙여 넣기');
  expect(await screen.findByText(/안내문을 먼저 복사해 주세요/)).toBeOnTheScreen();
});

test('short text is refused only once it is submitted', async () => {
  await renderWithText('마감 내일');
  expect(screen.queryByText('10자 이상 입력해 주세요')).toBeNull();
  await pressButton('분석하기');
  expect(screen.getByText('10자 이상 입력해 주세요')).toBeOnTheScreen();
});

test('text over the limit is kept whole, with the number of characters to remove', async () => {
  await renderWithText('가'.repeat(8120));
  expect(getText()).toHaveLength(8120);
  expect(screen.getByText(/120자 이상 지워 주세요/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '분석하기' })).toBeDisabled();
});

test('a bare link says to copy the page', async () => {
  await renderWithText('https://example.com/campaigns/1');
  expect(screen.getByText(/링크만으로는 읽을 수 없어요/)).toBeOnTheScreen();
});

test('offline, the text can still be entered by hand', async () => {
  const { dependencies, getRecords } = await renderWithText(ANNOUNCEMENT);
  act(() => dependencies.network.setOnline(false));
  await pressButton('직접 입력');
  await pressButton('저장');
  await waitFor(() =>
    expect([...getRecords().campaign.values()]).toMatchObject([{ guideText: ANNOUNCEMENT }]),
  );
});

test.each([
  ['the app', new AxiosError('timeout', AxiosError.ETIMEDOUT)],
  ['the server', new HttpError(504, 'model_timeout')],
])('a timeout in %s offers a retry', async (_origin, error) => {
  const { server } = await analyseWithFailure(error);
  await screen.findByText('20초 안에 답을 받지 못했어요');
  server.addRoute('POST /ai/analyse', () => ({ status: 200, body: buildAnalysis() }));
  await pressButton('다시 시도');
  expect(await screen.findByText('이렇게 읽었어요')).toBeOnTheScreen();
});

test('a 429 with another code offers a retry', async () => {
  await analyseWithFailure(new HttpError(429, 'rate_limited'));
  expect(await screen.findByRole('button', { name: '다시 시도' })).toBeOnTheScreen();
});

test('a daily_limit error shows the daily limit', async () => {
  await analyseWithFailure(new HttpError(429, 'daily_limit'));
  expect(await screen.findByText(/오늘 분석 30회를 모두 썼어요/)).toBeOnTheScreen();
});

test('a failed analysis keeps the text', async () => {
  await analyseWithFailure(new HttpError(502, 'model_unavailable'));
  await screen.findByText(/분석하지 못했어요/);
  expect(getText()).toBe(ANNOUNCEMENT);
});

test('a failed write of the draft is shown', async () => {
  const { dependencies } = await renderWithText(ANNOUNCEMENT);
  dependencies.storage.isFailing = true;
  dependencies.clipboard.text = '추가';
  await pressButton('붙여 넣기');
  expect(await screen.findByText(/임시 저장하지 못했어요/)).toBeOnTheScreen();
});
