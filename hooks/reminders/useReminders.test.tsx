import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakePushGateway } from '@/dev/standIns/fakePushGateway';
import { buildUpsert } from '@/dev/testing/editBuilders';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { renderRoutes } from '@/dev/testing/renderApp';
import { startSignedInDevice, TEST_EMAIL, type TestDevice } from '@/dev/testing/testServices';
import { toEpochMs } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';

const PROMPT_TITLE = '잊지 않게 알려 드릴까요?';
const datedCampaign = buildCampaign({ title: '연남 카페', deadline: '2027-06-20' });
const undatedCampaign = buildCampaign({ title: '수분 앰플' });
const addDeadline = [buildUpsert('campaign', undatedCampaign.id, { deadline: '2027-06-25' })];

async function waitForReconciliation(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(250));
}

async function launchApp(campaigns: Campaign[], gatewayState: Partial<FakePushGateway> = {}, path = '/') {
  const device = await startSignedInDevice({ records: buildRecordSet({ campaign: campaigns }) });
  Object.assign(device.dependencies.pushGateway, gatewayState);
  await renderRoutes(device.services, path);
  await waitForReconciliation();
  return device;
}

function listReminders(device: TestDevice) {
  return [...device.dependencies.pushGateway.scheduledReminders.values()];
}

async function pressButton(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await waitForReconciliation();
}

async function enterForeground(device: TestDevice): Promise<void> {
  await act(async () => device.dependencies.foreground.setForeground(true));
  await waitForReconciliation();
}

describe('scheduling', () => {
  test('a launch schedules the reminders', async () => {
    expect(listReminders(await launchApp([datedCampaign]))).toMatchObject([{ title: '연남 카페' }]);
  });

  test('an edit is reconciled after its frame', async () => {
    const device = await launchApp([undatedCampaign]);
    await act(() => device.saveEdits(addDeadline));
    expect(listReminders(device)).toEqual([]);

    await waitForReconciliation();

    expect(listReminders(device)).toHaveLength(1);
  });

  test('leaving the app right after an edit reconciles at once', async () => {
    const device = await launchApp([undatedCampaign]);
    await act(() => device.saveEdits(addDeadline));
    await act(async () => device.dependencies.foreground.setForeground(false));
    expect(listReminders(device)).toHaveLength(1);
  });

  test('publishing on another device cancels the reminder', async () => {
    const device = await launchApp([datedCampaign]);
    const serverRecords = device.server.accounts.getAccount(TEST_EMAIL).records;

    await act(async () => {
      serverRecords.saveEdits([buildUpsert('campaign', datedCampaign.id, { status: 'published' })]);
      await device.syncNow();
    });
    await waitForReconciliation();

    expect(listReminders(device)).toEqual([]);
  });

  test('signing out cancels the reminders', async () => {
    const device = await launchApp([datedCampaign]);
    await act(() => device.services.session.getState().signOut());
    await waitForReconciliation();
    expect(listReminders(device)).toEqual([]);
  });

  test('deleting the account on another device cancels the reminders', async () => {
    const device = await launchApp([datedCampaign]);
    await act(async () => {
      device.server.accounts.deleteAccount(TEST_EMAIL);
      await device.syncNow();
    });
    await waitForReconciliation();
    expect(listReminders(device)).toEqual([]);
  });

  test('a tap opens the campaign', async () => {
    const device = await launchApp([datedCampaign]);
    await act(async () => device.dependencies.pushGateway.tapNotification(listReminders(device)[0]!.url));
    expect(screen).toHavePathname(`/campaign/${datedCampaign.id}`);
  });
});

describe('the permission prompt', () => {
  test('appears when the first dated campaign is saved', async () => {
    const device = await launchApp([undatedCampaign], { permission: 'undetermined' });
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

    await act(() => device.saveEdits(addDeadline));

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test('accepting it schedules the reminders', async () => {
    const device = await launchApp([datedCampaign], { permission: 'undetermined' });
    await pressButton('알림 켜기');
    expect(listReminders(device)).toHaveLength(1);
  });

  test("declining it leaves the system's prompt unused", async () => {
    const device = await launchApp([datedCampaign], { permission: 'undetermined' });
    await pressButton('나중에');
    expect(device.dependencies.pushGateway.calls).not.toContainEqual({ method: 'requestPermission' });
  });

  test('does not return after a relaunch', async () => {
    const device = await launchApp([datedCampaign], { permission: 'undetermined' });
    await pressButton('나중에');

    screen.unmount();
    await device.relaunchApp();
    await renderRoutes(device.services, '/');
    await waitForReconciliation();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe('the push token', () => {
  const pushToken = { token: 'device-token', platform: 'ios' } as const;

  function recordTokenRequests(device: TestDevice): unknown[] {
    const bodies: unknown[] = [];
    device.server.addRoute('PUT /account/push-token', ({ body }) => {
      bodies.push(body);
      return { status: 204 };
    });
    return bodies;
  }

  test('is sent once, when it becomes available', async () => {
    const device = await launchApp([]);
    const bodies = recordTokenRequests(device);
    device.dependencies.pushGateway.pushToken = pushToken;

    await enterForeground(device);
    await enterForeground(device);

    expect(bodies).toEqual([pushToken]);
  });

  test('is not sent without the permission', async () => {
    const device = await launchApp([], { permission: 'denied', pushToken });
    const bodies = recordTokenRequests(device);
    await enterForeground(device);
    expect(bodies).toEqual([]);
  });

  test('is unregistered by an offline sign-out', async () => {
    const { dependencies, services } = await launchApp([]);
    await act(async () => dependencies.network.setOnline(false));
    await act(() => services.session.getState().signOut());
    expect(dependencies.pushGateway.calls).toContainEqual({ method: 'unregisterToken' });
  });
});

describe('in Settings', () => {
  test('choosing a lead time moves the reminders', async () => {
    const device = await launchApp([datedCampaign], {}, '/settings');
    await pressButton(/미리 알림/);

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: '3시간 전' })));
    await waitForReconciliation();

    expect(listReminders(device)).toMatchObject([{ fireAt: toEpochMs('2027-06-20', '15:00') }]);
  });

  test('a denied permission leads to the system settings', async () => {
    const { dependencies } = await launchApp([], { permission: 'denied' }, '/settings');
    await pressButton('설정 열기');
    expect(dependencies.links.openSystemSettings).toHaveBeenCalled();
  });

  test('refusing the system prompt shows the denied banner', async () => {
    await launchApp([], { permission: 'undetermined', promptAnswer: 'denied' }, '/settings');
    await pressButton('알림 켜기');
    expect(screen.getByText(/알림이 꺼져 있어서/)).toBeOnTheScreen();
  });

  test('allowing notifications in the system settings schedules the reminders on return', async () => {
    const device = await launchApp([datedCampaign], { permission: 'denied' }, '/settings');
    device.dependencies.pushGateway.permission = 'granted';
    await enterForeground(device);
    expect(listReminders(device)).toHaveLength(1);
  });
});
