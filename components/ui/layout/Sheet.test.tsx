import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CAMPAIGN_ID, pressControl, renderWithCampaign, typeText } from '@/dev/testing/campaignScreens';

const CLOSE_BUTTON = { name: '닫기' };

async function openPostSheet() {
  await renderWithCampaign(`/campaign/${CAMPAIGN_ID}`, { platforms: ['blog', 'instagram'] });
  await pressControl(/^인스타그램/);
}

test('the screen under a sheet is hidden from screen readers', async () => {
  await openPostSheet();
  expect(screen.queryByRole('button', { name: '뒤로' })).toBeNull();
});

test('the screen is reachable again after its sheet closes', async () => {
  await openPostSheet();
  await pressControl('닫기');
  expect(screen.getByRole('button', { name: '뒤로' })).toBeOnTheScreen();
});

test('a sheet under a dialog is hidden from screen readers', async () => {
  await openPostSheet();
  await typeText('포스트 링크', 'https://blog.example/1');
  await pressControl('닫기');
  expect(screen.queryByRole('button', CLOSE_BUTTON)).toBeNull();
});

test('a sheet closes when a link opens another screen', async () => {
  await openPostSheet();
  await act(async () => router.navigate('/wedding'));
  expect(screen.queryByRole('button', CLOSE_BUTTON)).toBeNull();
});

describe('a snackbar', () => {
  const fields = { guideText: '가이드', keywords: ['성수'] };

  it('is hidden when a sheet opens', async () => {
    await renderWithCampaign(`/campaign/${CAMPAIGN_ID}`, fields);
    await pressControl('해시태그로 복사');
    expect(screen.getByText('복사했어요')).toBeOnTheScreen();
    await pressControl('원문 보기');
    expect(screen.queryByText('복사했어요')).toBeNull();
  });

  it('is shown above an open sheet', async () => {
    await renderWithCampaign(`/campaign/${CAMPAIGN_ID}`, fields);
    await pressControl('원문 보기');
    await pressControl('원문 복사');
    expect(screen.getByText('복사했어요')).toBeOnTheScreen();
  });
});
