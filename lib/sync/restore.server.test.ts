import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import {
  createDevSession,
  pullServerState,
  startRealServerDevice,
  type RealServerDevice,
} from '@/dev/testing/realServer';
import { SERVER_DIRECTORY, startDevServer, type DevServer } from '@/dev/testing/startDevServer';
import { copyDatabase, createTemporaryDatabaseUrl, dropDatabase } from '@/dev/testing/temporaryDatabase';
import { getAutomaticSettlementId } from '@/lib/domain/recordIds';
import type { RecordSet } from '@/lib/domain/records';

/** The first run compiles the production entry point. */
const SETUP_TIMEOUT_MS = 300_000;
const EMAIL = 'restore@example.com';
const LOST_EMAIL = 'lost@example.com';
const ids = {
  edited: randomUUID(),
  deleted: randomUUID(),
  created: randomUUID(),
  queued: randomUUID(),
  withoutSettlement: randomUUID(),
  category: randomUUID(),
  item: randomUUID(),
};

const databaseUrls: string[] = [];
let server: DevServer;
let phone: RealServerDevice;
let tablet: RealServerDevice;
/** Its account is created after the backup. */
let lostAccountPhone: RealServerDevice;
let recordsBeforeRestore: RecordSet;
let serverRecords: RecordSet;

async function restartServer(databaseUrl: string): Promise<void> {
  server = await startDevServer({ databaseUrl, env: { HTTP_ADDR: new URL(server.baseUrl).host } });
}

async function takeBackup(): Promise<string> {
  await server.stop();
  const backupUrl = await copyDatabase(server.databaseUrl);
  databaseUrls.push(backupUrl);
  await restartServer(server.databaseUrl);
  return backupUrl;
}

async function restoreBackup(backupUrl: string): Promise<void> {
  await server.stop();
  await promisify(execFile)('go', ['run', './cmd/duedam', 'renew-epoch'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: backupUrl },
  });
  await restartServer(backupUrl);
}

async function editAfterBackup(): Promise<void> {
  const manualSettlementId = randomUUID();
  await phone.saveEdits([
    buildUpsert('campaign', ids.edited, { fee: 2, notes: '휴대폰 메모' }),
    buildDelete('campaign', ids.deleted),
    buildUpsert('weddingCategory', ids.category, { name: '신혼여행' }),
    buildUpsert('weddingItem', ids.item, { categoryId: ids.category, title: '항공권' }),
    buildUpsert('campaign', ids.created, {
      title: '새 캠페인',
      fee: 3,
      status: 'published',
      weddingItemId: ids.item,
    }),
    buildUpsert('settlement', getAutomaticSettlementId(ids.created), { paidDate: '2027-06-15' }),
    buildUpsert('campaign', ids.withoutSettlement, { title: '정산 없음' }),
    buildUpsert('settlement', manualSettlementId, { campaignId: ids.withoutSettlement, amount: 1 }),
    buildUpsert('campaign', ids.withoutSettlement, { status: 'published' }),
    buildDelete('settlement', manualSettlementId),
  ]);
  await phone.syncOnce();
  await tablet.syncOnce();
  await tablet.saveEdits([buildUpsert('campaign', ids.edited, { notes: '태블릿 메모' })]);
  await tablet.syncOnce();
  await phone.saveEdits([buildUpsert('campaign', ids.queued, { title: '대기 중' })]);
}

async function createAccountAfterBackup(): Promise<void> {
  lostAccountPhone = await startRealServerDevice(server.baseUrl, LOST_EMAIL);
  const userId = String(lostAccountPhone.services.session.getState().user?.id);
  await lostAccountPhone.saveEdits([
    buildUpsert('campaign', ids.created, { title: '새 계정' }),
    buildUpsert('settings', userId, { language: 'en' }),
  ]);
  await lostAccountPhone.syncOnce();
  await lostAccountPhone.saveEdits([
    buildUpsert('campaign', ids.queued, { title: '대기 중' }),
    buildUpsert('settings', userId, { weddingDate: '2027-10-09' }),
  ]);
}

beforeAll(async () => {
  databaseUrls.push(createTemporaryDatabaseUrl());
  server = await startDevServer({ databaseUrl: databaseUrls[0] });
  phone = await startRealServerDevice(server.baseUrl, EMAIL);
  tablet = await startRealServerDevice(server.baseUrl, EMAIL);
  await phone.saveEdits([
    buildUpsert('campaign', ids.edited, { title: '수정', fee: 1 }),
    buildUpsert('campaign', ids.deleted, { title: '삭제', status: 'published' }),
  ]);
  await phone.syncOnce();

  const backupUrl = await takeBackup();
  await editAfterBackup();
  await createAccountAfterBackup();
  recordsBeforeRestore = phone.getRecords();
  await restoreBackup(backupUrl);

  for (const device of [tablet, phone, tablet]) await device.syncOnce();
  serverRecords = (await pullServerState(server.baseUrl, EMAIL)).records;
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  for (const device of [phone, tablet, lostAccountPhone]) device?.services.stop();
  await server?.stop();
  for (const url of databaseUrls) await dropDatabase(url);
});

describe('after the server is restored from a backup', () => {
  test('a record created since the backup returns with its link and its derived status', () => {
    expect(serverRecords.campaign.get(ids.created)).toEqual(recordsBeforeRestore.campaign.get(ids.created));
    expect(serverRecords.campaign.get(ids.created)).toMatchObject({
      status: 'settled',
      weddingItemId: ids.item,
    });
  });

  test('each field has its newest value, although the device with the older copy uploads last', () => {
    expect(serverRecords.campaign.get(ids.edited)).toMatchObject({ fee: 2, notes: '태블릿 메모' });
  });

  test('a record deleted since the backup stays deleted', () => {
    expect(serverRecords.campaign.has(ids.deleted)).toBe(false);
  });

  test('the settlements are exactly those from before the restore', () => {
    expect(serverRecords.settlement).toEqual(recordsBeforeRestore.settlement);
  });

  test('a queued edit is sent', () => {
    expect(serverRecords.campaign.has(ids.queued)).toBe(true);
  });

  test('every device equals the server', () => {
    expect([phone.getRecords(), tablet.getRecords()]).toEqual([serverRecords, serverRecords]);
  });

  test('no rejection is reported to the user', () => {
    expect(phone.services.sync.getState().rejections).toEqual([]);
  });
});

describe('after an account newer than the backup signs in again', () => {
  let recoveredRecords: RecordSet;

  beforeAll(async () => {
    await lostAccountPhone.syncOnce();
    const session = await createDevSession(server.baseUrl, LOST_EMAIL);
    await lostAccountPhone.services.session.getState().startSession(session);
    await lostAccountPhone.syncOnce();
    recoveredRecords = (await pullServerState(server.baseUrl, LOST_EMAIL)).records;
  });

  test('its synced and queued records return', () => {
    expect(new Set(recoveredRecords.campaign.keys())).toEqual(new Set([ids.created, ids.queued]));
  });

  test('its synced and queued settings return under the new user id', () => {
    const id = lostAccountPhone.services.session.getState().user?.id;
    expect([...recoveredRecords.settings.values()]).toMatchObject([
      { id, language: 'en', weddingDate: '2027-10-09' },
    ]);
  });

  test('the device equals the server', () => {
    expect(lostAccountPhone.getRecords()).toEqual(recoveredRecords);
  });
});
