import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { Button } from '@/components/ui/Button';
import { buildUpsert } from '@/dev/testing/editBuilders';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import { startSignedInDevice } from '@/dev/testing/testServices';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';

import { AppProviders } from './AppProviders';
import { RenderErrorBoundary } from './RecoveryScreen';

const campaign = buildCampaign({ title: '처음 제목' });
const records = buildRecordSet({ campaign: [campaign] });

function RenameButton() {
  const saveEdits = useSaveEdits();
  const edits = [buildUpsert('campaign', campaign.id, { title: '새 제목' })];
  return <Button label="rename" onPress={() => saveEdits(edits, { message: '바꿨어요', canUndo: true })} />;
}

async function renderRenameButton() {
  const device = await startSignedInDevice({ records });
  jest.useFakeTimers();
  render(
    <AppProviders services={device.services}>
      <RenameButton />
    </AppProviders>,
  );
  return device;
}

test('undo restores the previous value', async () => {
  const device = await renderRenameButton();
  fireEvent.press(screen.getByText('rename'));
  fireEvent.press(await screen.findByText('되돌리기'));
  await waitFor(() => expect(device.getRecords().campaign.get(campaign.id)?.title).toBe('처음 제목'));
});

test('a failed storage write is reported as not saved', async () => {
  const device = await renderRenameButton();
  device.dependencies.storage.isFailing = true;
  fireEvent.press(screen.getByText('rename'));
  expect(await screen.findByText(/저장하지 못했어요/)).toBeOnTheScreen();
});

test('a rejected edit is reported with its title and cause', async () => {
  const { services } = await renderApp('/');
  const rejection = {
    mutationId: '1',
    entity: 'campaign',
    id: campaign.id,
    title: '처음 제목',
    code: 'record_limit',
  } as const;
  await act(async () => services.sync.setState({ rejections: [rejection] }));
  expect(screen.getByText(/처음 제목 · 50,000개까지만/)).toBeOnTheScreen();
});

test('a render error shows the recovery screen', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenScreen(): never {
    throw new Error('render failed');
  }
  renderRouter({ index: { default: BrokenScreen, ErrorBoundary: RenderErrorBoundary } });
  expect(screen.getByText('화면을 열지 못했어요')).toBeOnTheScreen();
});
