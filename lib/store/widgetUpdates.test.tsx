import { waitFor } from '@testing-library/react-native';

import { startSignedInDevice, TEST_EMAIL, type TestDevice } from '@/dev/testing/testServices';
import { HOUR_MS } from '@/lib/domain/dates';
import type { Edit } from '@/lib/domain/records';

import { startWidgetUpdates } from './widgetUpdates';

const CAMPAIGN_CREATION: Edit = {
  entity: 'campaign',
  id: '00000000-0000-4000-8000-0000000000aa',
  operation: 'upsert',
  fields: { title: '카페 리뷰', deadline: '2027-06-15' },
};
const SNAPSHOT_WITH_CAMPAIGN = { events: [{ title: '카페 리뷰' }] };

let device: TestDevice;
let stopUpdates: () => void;

function getLastSnapshot() {
  return device.dependencies.widget.snapshots.at(-1);
}

function waitForSnapshot(expectedSnapshot: object): Promise<void> {
  return waitFor(() => expect(getLastSnapshot()).toMatchObject(expectedSnapshot), { timeout: 5000 });
}

beforeEach(async () => {
  device = await startSignedInDevice();
  stopUpdates = startWidgetUpdates(device.services, 'ko');
  await waitForSnapshot({ status: 'ready' });
});

afterEach(() => {
  stopUpdates();
  jest.restoreAllMocks();
});

it('writes one snapshot on launch', () => {
  expect(device.dependencies.widget.snapshots).toMatchObject([{ language: 'ko', events: [] }]);
});

it('writes a snapshot after an edit', async () => {
  await device.saveEdits([CAMPAIGN_CREATION]);
  await waitForSnapshot(SNAPSHOT_WITH_CAMPAIGN);
});

it('does not write before the edit has been drawn', async () => {
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  await device.saveEdits([CAMPAIGN_CREATION]);
  expect(getLastSnapshot()).toMatchObject({ events: [] });
});

it('writes a pending snapshot at once when the app leaves the foreground', async () => {
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  await device.saveEdits([CAMPAIGN_CREATION]);
  device.dependencies.foreground.setForeground(false);
  expect(getLastSnapshot()).toMatchObject(SNAPSHOT_WITH_CAMPAIGN);
});

it('writes a snapshot after syncing another device’s edit', async () => {
  const otherDevice = await startSignedInDevice({ server: device.server });
  await otherDevice.saveEdits([CAMPAIGN_CREATION]);
  await otherDevice.syncNow();
  await device.syncNow();
  await waitForSnapshot(SNAPSHOT_WITH_CAMPAIGN);
});

it('renews the timestamp on foreground', async () => {
  const { clock, foreground } = device.dependencies;
  clock.advanceTime(HOUR_MS);
  foreground.setForeground(true);
  await waitForSnapshot({ writtenAt: clock.getTime() });
});

it('clears the snapshot at sign-out', async () => {
  await device.saveEdits([CAMPAIGN_CREATION]);
  await device.services.session.getState().signOut();
  await waitFor(() => expect(getLastSnapshot()).toEqual({ status: 'signedOut', language: 'ko' }));
});

it('clears the snapshot when the account is deleted on another device', async () => {
  await device.saveEdits([CAMPAIGN_CREATION]);
  await waitForSnapshot(SNAPSHOT_WITH_CAMPAIGN);
  device.server.accounts.deleteAccount(TEST_EMAIL);
  await device.syncNow();
  await waitFor(() => expect(getLastSnapshot()).toEqual({ status: 'signedOut', language: 'ko' }));
});

it('writes again on foreground after a failed write', async () => {
  const { widget, foreground } = device.dependencies;
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  widget.isFailing = true;
  await device.saveEdits([CAMPAIGN_CREATION]);
  await waitFor(() => expect(warn).toHaveBeenCalled());

  widget.isFailing = false;
  foreground.setForeground(true);
  await waitForSnapshot(SNAPSHOT_WITH_CAMPAIGN);
});
