import { createTestDependencies } from '@/dev/testing/createTestDependencies';
import { buildUpsert } from '@/dev/testing/editBuilders';
import { holdNextSyncResponse } from '@/dev/testing/interceptSync';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { startServices, startSignedInDevice, TEST_EMAIL, type TestDevice } from '@/dev/testing/testServices';
import { readCursor } from '@/lib/db/queries';

const campaign = buildCampaign();
const feeEdits = [buildUpsert('campaign', campaign.id, { fee: 1 })];
let device: TestDevice;

const getSession = () => device.services.session.getState();

async function signIn(email: string): Promise<void> {
  await getSession().startSession(device.server.accounts.createSession(email));
  await device.syncNow();
}

beforeEach(async () => {
  device = await startSignedInDevice({ records: buildRecordSet({ campaign: [campaign] }) });
});

test('an offline relaunch restores the session and the records', async () => {
  device.dependencies.network.setOnline(false);
  await device.relaunchApp();
  expect(getSession()).toMatchObject({ status: 'signedIn', user: { email: TEST_EMAIL } });
  expect(device.services.records.getState()).toMatchObject({
    hasLoaded: true,
    records: { campaign: { size: 1 } },
  });
});

test('a token that survived a reinstall is deleted', async () => {
  const dependencies = await createTestDependencies();
  dependencies.tokenStore.token = 'left over';
  const services = await startServices(dependencies);
  expect([services.session.getState().status, dependencies.tokenStore.token]).toEqual(['signedOut', null]);
});

test('hasLoaded is false until the first pull finishes', async () => {
  await getSession().signOut();
  const response = holdNextSyncResponse(device.server);
  await getSession().startSession(device.server.accounts.createSession('new@example.com'));
  const releaseResponse = await response;
  expect(device.services.records.getState().hasLoaded).toBe(false);
  releaseResponse();
  await device.syncNow();
  expect(device.services.records.getState().hasLoaded).toBe(true);
});

test('corrupt stored rejections do not block the launch', async () => {
  await device.dependencies.storage.setItem('user:rejections', '[{"mutationId"');
  await device.relaunchApp();
  expect(getSession().status).toBe('signedIn');
});

describe('after a 401', () => {
  beforeEach(async () => {
    device.dependencies.network.setOnline(false);
    await device.saveEdits(feeEdits);
    device.server.accounts.revokeAllSessions(TEST_EMAIL);
    device.dependencies.network.setOnline(true);
    await device.syncNow();
  });

  test('the user is signed out as expired', () => {
    expect(getSession()).toMatchObject({ status: 'signedOut', isExpired: true });
  });

  test("the same user's sign-in sends the queue, also after a relaunch", async () => {
    await device.relaunchApp();
    await signIn(TEST_EMAIL);
    expect(device.getServerRecords().campaign.get(campaign.id)?.fee).toBe(1);
  });

  test("another user's sign-in clears the records and the queue first", async () => {
    device.server.requests.length = 0;
    await signIn('other@example.com');
    expect(device.getRecords().campaign.size).toBe(0);
    expect(JSON.stringify(device.server.requests)).not.toContain(campaign.id);
  });
});

describe('after the account is lost in a restore', () => {
  beforeEach(async () => {
    device.server.accounts.loseAccount(TEST_EMAIL);
    await device.syncNow();
  });

  test("the same address's sign-in uploads the records, also after a relaunch", async () => {
    await device.relaunchApp();
    await signIn(TEST_EMAIL);
    expect(device.getServerRecords().campaign.has(campaign.id)).toBe(true);
  });

  test("another address's sign-in clears the records", async () => {
    await signIn('other@example.com');
    expect(device.getRecords().campaign.size).toBe(0);
  });
});

describe('after the account is deleted on another device', () => {
  test('the 401 removes the records, the queue and the drafts', async () => {
    const { network, storage, database } = device.dependencies;
    network.setOnline(false);
    await device.saveEdits(feeEdits);
    await storage.setItem('user:draft', 'text');
    device.server.accounts.deleteAccount(TEST_EMAIL);
    network.setOnline(true);
    await new Promise<void>((resolve) => device.services.onLocalDataCleared(resolve));
    const userKeys = [...storage.values.keys()].filter((key) => key.startsWith('user:'));
    expect([userKeys, readCursor(database), device.getRecords().campaign.size]).toEqual([[], null, 0]);
  });

  test('a device whose session had already expired starts empty', async () => {
    device.server.accounts.revokeAllSessions(TEST_EMAIL);
    await device.syncNow();
    device.server.accounts.deleteAccount(TEST_EMAIL);
    await signIn(TEST_EMAIL);
    expect(device.getRecords().campaign.size).toBe(0);
  });
});

describe('sign-out', () => {
  test('revokes the token on the server', async () => {
    const { token } = getSession();
    await getSession().signOut();
    expect(device.server.accounts.findAccount(token)).toBeUndefined();
  });

  test("removes the user's data from the device, also while offline", async () => {
    const { network, storage, database, tokenStore } = device.dependencies;
    network.setOnline(false);
    await device.saveEdits(feeEdits);
    await storage.setItem('user:draft', 'text');
    await storage.setItem('device:preference', 'kept');
    await getSession().signOut();
    expect([...storage.values.keys()]).toEqual(['device:preference']);
    expect([device.getRecords().campaign.size, readCursor(database), tokenStore.token]).toEqual([
      0,
      null,
      null,
    ]);
  });

  test('drops a response that arrives afterwards', async () => {
    const response = holdNextSyncResponse(device.server);
    await device.saveEdits(feeEdits);
    const releaseResponse = await response;
    await getSession().signOut();
    releaseResponse();
    await device.syncNow();
    expect([device.getRecords().campaign.size, readCursor(device.dependencies.database)]).toEqual([0, null]);
  });

  test('refuses later edits', async () => {
    await getSession().signOut();
    await expect(device.saveEdits([buildUpsert('campaign', 'id', { title: '카페' })])).rejects.toThrow(
      'signed-in',
    );
  });

  test('notifies onBeforeSignOut while signed in and onLocalDataCleared afterwards', async () => {
    const statuses: string[] = [];
    device.services.onLocalDataCleared(() => void statuses.push(`cleared:${getSession().status}`));
    device.services.onBeforeSignOut(() => void statuses.push(`before:${getSession().status}`));
    await getSession().signOut();
    expect(statuses).toEqual(['before:signedIn', 'cleared:signedOut']);
  });

  test('is not stopped by a failing listener', async () => {
    device.services.onBeforeSignOut(() => {
      throw new Error('unavailable');
    });
    await getSession().signOut();
    expect(getSession().status).toBe('signedOut');
  });

  test('that fails halfway leaks no queued edit to the next user', async () => {
    device.dependencies.network.setOnline(false);
    await device.saveEdits([buildUpsert('campaign', buildCampaign().id, { title: '비공개' })]);
    device.dependencies.storage.isFailing = true;
    await expect(getSession().signOut()).rejects.toThrow();
    device.dependencies.storage.isFailing = false;
    device.dependencies.network.setOnline(true);
    await device.relaunchApp();
    await signIn('other@example.com');
    expect(device.getRecords().campaign.size).toBe(0);
  });
});
