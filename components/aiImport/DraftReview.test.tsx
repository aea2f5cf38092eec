import { act, screen, waitFor } from '@testing-library/react-native';

import { ANNOUNCEMENT, buildAnalysis, pressButton, renderDraft, typeText } from '@/dev/testing/importDriver';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { renderRoutes } from '@/dev/testing/renderApp';
import type { TestDevice } from '@/dev/testing/testServices';
import { EMPTY_ANALYSIS } from '@/lib/domain/aiImport/analysis';
import { toInstant } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';
import { readAiDraft } from '@/lib/store/aiDraftStorage';

function listCampaigns(device: TestDevice): Campaign[] {
  return [...device.getRecords().campaign.values()];
}

function withCampaign(fields: Partial<Campaign>) {
  return { records: buildRecordSet({ campaign: [buildCampaign(fields)] }) };
}

test('the passage behind a field is highlighted', async () => {
  await renderDraft();
  expect(screen.getByTestId('source-deadline')).toHaveTextContent('6/27까지');
});

test('a missing date is flagged', async () => {
  await renderDraft();
  expect(screen.getAllByText('찾지 못했어요')).not.toHaveLength(0);
});

test.each([
  [{}, '카페온도 체험단'],
  [{ brand: null }, '6월 27일 체험단'],
  [{ brand: null, kind: null, deadline: null }, '6월 15일 캠페인'],
  [{ title: '봄 신메뉴' }, '봄 신메뉴'],
  [{ brand: '가'.repeat(100) }, '가'.repeat(100)],
])('the title is proposed from %j', async (fields, expected) => {
  await renderDraft(buildAnalysis(fields));
  expect(screen.getByLabelText('제목')).toHaveDisplayValue(expected);
});

test('a draft without dates asks for them', async () => {
  await renderDraft({ ...EMPTY_ANALYSIS, extractorType: 'model' });
  expect(screen.getByText('날짜를 읽지 못했어요. 직접 입력해 주세요')).toBeOnTheScreen();
});

test('a draft says when no model read it', async () => {
  await renderDraft({ ...buildAnalysis(), extractorType: 'rules' });
  expect(screen.getByText('AI 없이 규칙으로 분석')).toBeOnTheScreen();
});

test('a conflicting visit is flagged', async () => {
  const analysis = buildAnalysis({ kind: 'visit', visitAt: '2027-06-20T14:00:00+09:00' });
  await renderDraft(
    analysis,
    withCampaign({ title: '연남 브런치', visitAt: toInstant('2027-06-20', '13:00') }),
  );
  expect(screen.getByText(/연남 브런치/)).toBeOnTheScreen();
});

test('saving a selection notice creates a selected campaign with the text as its guide', async () => {
  const device = await renderDraft(buildAnalysis({ isSelected: true, manuscriptFee: 50_000 }));
  await pressButton('저장');
  await waitFor(() => expect(listCampaigns(device)).toHaveLength(1));
  expect(listCampaigns(device)[0]).toMatchObject({
    status: 'selected',
    source: 'ai_paste',
    deadline: '2027-06-27',
    manuscriptFee: 50_000,
    guideText: ANNOUNCEMENT,
  });
});

test('saving deletes the draft', async () => {
  const { dependencies } = await renderDraft();
  await pressButton('저장');
  await waitFor(async () => expect(await readAiDraft(dependencies.storage)).toBeNull());
});

test('a failed save keeps the draft', async () => {
  const { dependencies } = await renderDraft();
  dependencies.storage.isFailing = true;
  await pressButton('저장');
  await screen.findByText(/^저장하지 못했어요/);
  expect(screen.getByLabelText('제목')).toHaveDisplayValue('카페온도 체험단');
});

test('discarding deletes the draft', async () => {
  const { dependencies } = await renderDraft();
  await pressButton('버리기');
  expect(await readAiDraft(dependencies.storage)).toBeNull();
});

test('discarding can be undone, with the edits', async () => {
  await renderDraft();
  await typeText('제목', '고친 제목');
  await pressButton('버리기');
  await pressButton('되돌리기');
  expect(await screen.findByLabelText('제목')).toHaveDisplayValue('고친 제목');
});

test('an edited draft survives a restart', async () => {
  const device = await renderDraft();
  await typeText('제목', '고친 제목');
  screen.unmount();
  await device.relaunchApp();
  await renderRoutes(device.services, '/import');
  expect(await screen.findByLabelText('제목')).toHaveDisplayValue('고친 제목');
});

test('signing out deletes the draft', async () => {
  const { services, dependencies } = await renderDraft();
  await act(() => services.session.getState().signOut());
  expect(await readAiDraft(dependencies.storage)).toBeNull();
});

test('an extension updates the matching campaign instead of adding one', async () => {
  const device = await renderDraft(
    buildAnalysis(),
    withCampaign({ title: '카페온도 2인', deadline: '2027-06-20' }),
  );
  expect(screen.getByText('6월 20일 → 6월 27일')).toBeOnTheScreen();
  await pressButton('이 캠페인에 반영하기');
  await waitFor(() =>
    expect(listCampaigns(device)).toMatchObject([{ title: '카페온도 2인', deadline: '2027-06-27' }]),
  );
});

test('a notice that changes nothing offers no update', async () => {
  await renderDraft(buildAnalysis(), withCampaign({ title: '카페온도 2인', deadline: '2027-06-27' }));
  expect(screen.getByText(/바뀐 내용은 없어요/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '이 캠페인에 반영하기' })).toBeNull();
});
