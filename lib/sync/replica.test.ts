import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { listSyncRequests } from '@/dev/testing/interceptSync';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { startSignedInDevice, type TestDevice } from '@/dev/testing/testServices';
import { readRecordState } from '@/lib/db/queries';

const campaign = buildCampaign();
const otherCampaign = buildCampaign();
let device: TestDevice;

const saveFee = (fee: number) => device.saveEdits([buildUpsert('campaign', campaign.id, { fee })]);
const getFee = () => device.getRecords().campaign.get(campaign.id)?.fee;
const listQueueKeys = () =>
  [...device.dependencies.storage.values.keys()].filter((key) => key.includes('queue'));

beforeEach(async () => {
  device = await startSignedInDevice({ records: buildRecordSet({ campaign: [campaign, otherCampaign] }) });
  device.dependencies.network.setOnline(false);
});

test('an offline edit is visible at once', async () => {
  await saveFee(1);
  expect(getFee()).toBe(1);
});

test('an offline edit survives a relaunch', async () => {
  await saveFee(1);
  await device.relaunchApp();
  expect([getFee(), device.services.sync.getState().pendingCount]).toEqual([1, 1]);
});

test('the database holds only confirmed records', async () => {
  await saveFee(1);
  expect(readRecordState(device.dependencies.database).records.campaign.get(campaign.id)?.fee).toBe(0);
});

test('one user action is stored under one key', async () => {
  await device.saveEdits([buildDelete('campaign', campaign.id), buildDelete('campaign', otherCampaign.id)]);
  expect(listQueueKeys()).toHaveLength(1);
});

test('the queue keeps its order across a relaunch and beyond nine actions', async () => {
  const fees = Array.from({ length: 12 }, (_, index) => index + 1);
  for (const fee of fees.slice(0, 11)) await saveFee(fee);
  await device.relaunchApp();
  await saveFee(12);
  device.dependencies.network.setOnline(true);
  await device.syncNow();
  const mutations = listSyncRequests(device.server).flatMap((request) => request.mutations);
  expect(mutations.map(({ fields }) => fields?.fee)).toEqual(fees);
});

test('concurrent saves apply in call order', async () => {
  await Promise.all([saveFee(1), saveFee(2), saveFee(3)]);
  await device.relaunchApp();
  expect(getFee()).toBe(3);
});

test('a failed queue write rejects and leaves the visible records unchanged', async () => {
  device.dependencies.storage.isFailing = true;
  await expect(saveFee(1)).rejects.toThrow('The storage is full');
  expect(getFee()).toBe(0);
});

test('saving works again after a failed write', async () => {
  device.dependencies.storage.isFailing = true;
  await expect(saveFee(1)).rejects.toThrow();
  device.dependencies.storage.isFailing = false;
  await saveFee(2);
  expect(getFee()).toBe(2);
});

test('an action with one impossible edit saves none of its edits', async () => {
  const edits = [buildUpsert('campaign', campaign.id, { fee: 1 }), buildDelete('settings', 'id')];
  await expect(device.saveEdits(edits)).rejects.toMatchObject({ code: 'not_deletable' });
  expect([getFee(), listQueueKeys()]).toEqual([0, []]);
});

test('a corrupt queue entry does not block the entries after it', async () => {
  await saveFee(1);
  await saveFee(2);
  device.dependencies.storage.values.set(String(listQueueKeys()[0]), '[{"entity":');
  await device.relaunchApp();
  expect(getFee()).toBe(2);
});

test('acknowledged actions are dequeued oldest first', async () => {
  await saveFee(1);
  await saveFee(2);
  const keys = listQueueKeys();
  const removeItem = jest.spyOn(device.dependencies.storage, 'removeItem');
  device.dependencies.network.setOnline(true);
  await device.syncNow();
  expect(removeItem.mock.calls.flat()).toEqual(keys);
});

test('a failed database commit keeps the queue', async () => {
  await saveFee(1);
  jest.spyOn(device.dependencies.database, 'transaction').mockImplementation(() => {
    throw new Error('The database is full');
  });
  device.dependencies.network.setOnline(true);
  await device.syncNow();
  expect([getFee(), listQueueKeys().length, device.services.sync.getState().hasFailed]).toEqual([1, 1, true]);
});

test('a failed dequeue is completed by the next sync', async () => {
  await saveFee(1);
  device.dependencies.storage.isFailing = true;
  device.dependencies.network.setOnline(true);
  await device.syncNow();
  device.dependencies.storage.isFailing = false;
  await device.syncNow();
  expect([getFee(), listQueueKeys()]).toEqual([1, []]);
});

test('the acknowledgement of an edit keeps the identity of the visible records', async () => {
  await device.saveEdits([buildUpsert('campaign', campaign.id, { status: 'published', fee: 1 })]);
  const records = device.getRecords();
  device.dependencies.network.setOnline(true);
  await device.syncNow();
  expect(device.services.sync.getState().pendingCount).toBe(0);
  expect(device.getRecords()).toBe(records);
});
