import { InMemoryLiveSocket } from '@/dev/inMemoryServer/liveSocket';
import { buildUpsert } from '@/dev/testing/editBuilders';
import { listSyncRequests } from '@/dev/testing/interceptSync';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { startSignedInDevice, TEST_EMAIL, type TestDevice } from '@/dev/testing/testServices';

const campaign = buildCampaign();
const feeEdits = [buildUpsert('campaign', campaign.id, { fee: 1 })];
let device: TestDevice;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getFee = () => device.getRecords().campaign.get(campaign.id)?.fee;
const saveOnOtherDevice = () => device.server.accounts.getAccount(TEST_EMAIL).records.saveEdits(feeEdits);
const countOpenSockets = () => device.server.sockets.filter(({ isClosed }) => !isClosed).length;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  device = await startSignedInDevice({
    records: buildRecordSet({ campaign: [campaign] }),
    now: '2027-06-15T23:59:30+09:00',
  });
  await flushPromises();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('sync starts', () => {
  test('after an edit', async () => {
    await device.saveEdits(feeEdits);
    await flushPromises();
    expect(device.getServerRecords().campaign.get(campaign.id)?.fee).toBe(1);
  });

  test('when the connection returns', async () => {
    device.dependencies.network.setOnline(false);
    await device.saveEdits(feeEdits);
    device.dependencies.network.setOnline(true);
    await flushPromises();
    expect(device.getServerRecords().campaign.get(campaign.id)?.fee).toBe(1);
  });

  test('when the app returns to the foreground', async () => {
    device.dependencies.foreground.setForeground(false);
    saveOnOtherDevice();
    device.dependencies.foreground.setForeground(true);
    await flushPromises();
    expect(getFee()).toBe(1);
  });

  test("when the socket reports another device's edit", async () => {
    saveOnOtherDevice();
    await flushPromises();
    expect(getFee()).toBe(1);
  });

  test("only once for this device's own edit", async () => {
    const requestCount = listSyncRequests(device.server).length;
    await device.saveEdits(feeEdits);
    await flushPromises();
    expect(listSyncRequests(device.server)).toHaveLength(requestCount + 1);
  });
});

describe('the socket', () => {
  test('has no token in its URL', async () => {
    const createSocket = jest.spyOn(device.dependencies, 'createSocket');
    await device.relaunchApp();
    expect(createSocket.mock.calls).toEqual([['wss://api.duedam.test/live']]);
  });

  test('reconnects and catches up on a missed edit', async () => {
    device.server.sockets.at(-1)?.close(1006);
    saveOnOtherDevice();
    await jest.advanceTimersByTimeAsync(1000);
    expect(getFee()).toBe(1);
  });

  test('reconnects with backoff while the server is down', async () => {
    const createSocket = jest.spyOn(device.server, 'createSocket').mockImplementation(() => {
      const socket = new InMemoryLiveSocket(device.server.accounts);
      socket.close(1006);
      return socket;
    });
    device.server.sockets.at(-1)?.close(1006);
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999);
    expect(createSocket).toHaveBeenCalledTimes(3);
  });

  test('ends the session when the server revokes it', async () => {
    device.server.accounts.revokeAllSessions(TEST_EMAIL);
    await flushPromises();
    expect(device.services.session.getState()).toMatchObject({ status: 'signedOut', isExpired: true });
  });

  test('closes in the background', async () => {
    device.dependencies.foreground.setForeground(false);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(countOpenSockets()).toBe(0);
  });
});

describe('today advances', () => {
  test('at midnight in Seoul', async () => {
    device.dependencies.clock.advanceTime(30_000);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(device.services.clock.getState().today).toBe('2027-06-16');
  });

  test('on foreground', () => {
    device.dependencies.clock.setTime('2027-06-20T09:00:00+09:00');
    device.dependencies.foreground.setForeground(true);
    expect(device.services.clock.getState().today).toBe('2027-06-20');
  });
});

test('stop leaves no timer and no open socket', async () => {
  device.services.stop();
  await flushPromises();
  expect([jest.getTimerCount(), countOpenSockets()]).toEqual([0, 0]);
});
