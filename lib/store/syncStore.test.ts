import { randomUUID } from 'node:crypto';

import { HttpError } from '@/dev/inMemoryServer/router';
import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { dropNextSyncResponse, holdNextSyncResponse, listSyncRequests } from '@/dev/testing/interceptSync';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { startSignedInDevice, TEST_EMAIL, type TestDevice } from '@/dev/testing/testServices';
import { readCursor } from '@/lib/db/queries';
import type { CampaignFields, Edit } from '@/lib/domain/records';

const campaign = buildCampaign({ title: '연남 카페' });
let device: TestDevice;

const editCampaign = (fields: Partial<CampaignFields>) => [buildUpsert('campaign', campaign.id, fields)];
const getSyncState = () => device.services.sync.getState();
const saveOnOtherDevice = (edits: Edit[]) =>
  device.server.accounts.getAccount(TEST_EMAIL).records.saveEdits(edits);
const createCampaigns = (count: number) =>
  Array.from({ length: count }, () => buildUpsert('campaign', randomUUID(), { title: '새 캠페인' }));

async function reconnectAndSync(): Promise<void> {
  device.dependencies.network.setOnline(true);
  await device.syncNow();
}

beforeEach(async () => {
  device = await startSignedInDevice({ records: buildRecordSet({ campaign: [campaign] }) });
  device.dependencies.network.setOnline(false);
});

test('a sync sends the queue and records its time', async () => {
  await device.saveEdits(editCampaign({ fee: 1 }));
  device.dependencies.clock.advanceTime(1000);
  await reconnectAndSync();
  expect(device.getServerRecords().campaign.get(campaign.id)?.fee).toBe(1);
  expect(getSyncState()).toMatchObject({
    pendingCount: 0,
    lastSyncedAt: device.dependencies.clock.getTime(),
  });
});

test('edits of different fields on two devices both survive', async () => {
  await device.saveEdits(editCampaign({ fee: 1 }));
  device.dependencies.clock.advanceTime(1000);
  saveOnOtherDevice(editCampaign({ notes: '메모' }));
  await reconnectAndSync();
  expect(device.getRecords().campaign.get(campaign.id)).toMatchObject({ fee: 1, notes: '메모' });
});

test("a stale edit gives way to the server's newer value", async () => {
  await device.saveEdits(editCampaign({ fee: 1 }));
  device.dependencies.clock.advanceTime(1000);
  saveOnOtherDevice(editCampaign({ fee: 2 }));
  await reconnectAndSync();
  expect(device.getRecords().campaign.get(campaign.id)?.fee).toBe(2);
});

test('a stale delete brings the record back', async () => {
  await device.saveEdits([buildDelete('campaign', campaign.id)]);
  device.dependencies.clock.advanceTime(1000);
  saveOnOtherDevice(editCampaign({ fee: 2 }));
  await reconnectAndSync();
  expect(device.getRecords().campaign.has(campaign.id)).toBe(true);
  expect(device.services.records.getState().tombstones.campaign.has(campaign.id)).toBe(false);
});

test('after a lost response the same mutation id is sent again', async () => {
  await device.saveEdits(editCampaign({ fee: 1 }));
  dropNextSyncResponse(device.server);
  await reconnectAndSync();
  await device.syncNow();
  const [first, second] = listSyncRequests(device.server).flatMap(({ mutations }) => mutations);
  expect(first?.mutationId).toEqual(expect.any(String));
  expect(second).toEqual(first);
});

test('an edit made during a push stays visible and queued when the response arrives', async () => {
  await device.saveEdits(editCampaign({ fee: 1 }));
  const firstResponse = holdNextSyncResponse(device.server);
  device.dependencies.network.setOnline(true);
  const releaseResponse = await firstResponse;
  await device.saveEdits(editCampaign({ fee: 2 }));
  const secondResponse = holdNextSyncResponse(device.server);
  releaseResponse();
  await secondResponse;
  expect([device.getRecords().campaign.get(campaign.id)?.fee, getSyncState().pendingCount]).toEqual([2, 1]);
});

test('an action of more than 500 mutations is sent in batches', async () => {
  await device.saveEdits(createCampaigns(501));
  await reconnectAndSync();
  expect([device.getServerRecords().campaign.size, getSyncState().pendingCount]).toEqual([502, 0]);
});

test('a pull follows every page', async () => {
  saveOnOtherDevice(createCampaigns(2100));
  await reconnectAndSync();
  expect(device.getRecords().campaign.size).toBe(2101);
});

test('nothing is stored when a later page fails', async () => {
  saveOnOtherDevice(createCampaigns(1100));
  const cursor = readCursor(device.dependencies.database);
  device.server.interceptNextResponse('POST /sync', () => {
    device.server.addRoute('POST /sync', () => Promise.reject(new HttpError(503, 'unavailable')));
  });
  await reconnectAndSync();
  expect([device.getRecords().campaign.size, readCursor(device.dependencies.database)]).toEqual([1, cursor]);
});

test("a captive portal's 200 response acknowledges nothing", async () => {
  await device.saveEdits(editCampaign({ fee: 1 }));
  device.server.addRoute('POST /sync', () => ({ status: 200, body: '<html>Log in to Wi-Fi</html>' }));
  await reconnectAndSync();
  expect(getSyncState()).toMatchObject({ pendingCount: 1, hasFailed: true });
});

test('a successful sync clears hasFailed', async () => {
  const removeRoute = device.server.addRoute('POST /sync', () => ({ status: 500 }));
  await reconnectAndSync();
  expect(getSyncState().hasFailed).toBe(true);
  removeRoute();
  await device.syncNow();
  expect(getSyncState().hasFailed).toBe(false);
});

describe('a rejected mutation', () => {
  beforeEach(async () => {
    await device.saveEdits(editCampaign({ fee: -1 }));
    await device.saveEdits(editCampaign({ notes: '메모' }));
  });

  test('is reverted while the rest of the queue continues', async () => {
    await reconnectAndSync();
    expect(device.getRecords().campaign.get(campaign.id)).toMatchObject({ fee: 0, notes: '메모' });
  });

  test("is reported with its record's title", async () => {
    await reconnectAndSync();
    expect(getSyncState().rejections).toMatchObject([{ title: '연남 카페', code: 'invalid_request' }]);
  });

  test('is reported once when it is sent twice', async () => {
    jest.spyOn(device.dependencies.storage, 'removeItem').mockRejectedValueOnce(new Error('I/O error'));
    await reconnectAndSync();
    await device.syncNow();
    expect(getSyncState().rejections).toHaveLength(1);
  });

  test('is still reported after a relaunch', async () => {
    await reconnectAndSync();
    await device.relaunchApp();
    expect(getSyncState().rejections).toHaveLength(1);
  });

  test('stays dismissed after a relaunch', async () => {
    await reconnectAndSync();
    getSyncState().dismissRejections(getSyncState().rejections);
    await device.relaunchApp();
    expect(getSyncState().rejections).toEqual([]);
  });
});
