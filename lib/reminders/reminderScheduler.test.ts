import { createFakePushGateway } from '@/dev/standIns/fakePushGateway';
import { FakeClock, InMemoryStorage } from '@/dev/testing/fakeDevice';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { toEpochMs, toInstant } from '@/lib/domain/dates';
import type { Campaign, Language } from '@/lib/domain/records';
import { getTranslator } from '@/lib/i18n/translator';

import { createReminderScheduler } from './reminderScheduler';

const campaign = buildCampaign({ title: '연남 카페', platforms: ['blog'], deadline: '2027-06-20' });

function setUpScheduler() {
  const dependencies = {
    pushGateway: createFakePushGateway(),
    storage: new InMemoryStorage(),
    clock: new FakeClock(toEpochMs('2027-06-15', '09:00')),
  };
  let scheduler = createReminderScheduler(dependencies);
  return {
    ...dependencies,
    reconcile: (campaigns: Campaign[], language: Language = 'ko') =>
      scheduler.reconcile(buildRecordSet({ campaign: campaigns }), getTranslator(language)),
    clear: () => scheduler.clear(),
    relaunchApp: () => void (scheduler = createReminderScheduler(dependencies)),
    listReminders: () => [...dependencies.pushGateway.scheduledReminders.values()],
    listMethods: () => dependencies.pushGateway.calls.map((call) => call.method),
  };
}

test('a reminder names the campaign and the absolute date, and links to the campaign', async () => {
  const { reconcile, listReminders } = setUpScheduler();
  await reconcile([campaign]);
  expect(listReminders()).toMatchObject([
    {
      title: '연남 카페',
      body: '6월 20일 (일) 마감이에요 · 블로그',
      fireAt: toEpochMs('2027-06-19', '18:00'),
      url: `duedam://campaign/${campaign.id}`,
    },
  ]);
});

test("a visit's reminder states its time", async () => {
  const { reconcile, listReminders } = setUpScheduler();
  await reconcile([buildCampaign({ visitAt: toInstant('2027-06-20', '14:00') })]);
  expect(listReminders()[0]?.body).toBe('6월 20일 (일) 오후 2:00 방문이에요');
});

test('an edit that changes no reminder schedules nothing', async () => {
  const { reconcile, listMethods } = setUpScheduler();
  await reconcile([campaign]);
  await reconcile([{ ...campaign, notes: '메모' }]);
  expect(listMethods()).toEqual(['schedule']);
});

test('moving a deadline replaces its reminder', async () => {
  const { reconcile, listReminders } = setUpScheduler();
  await reconcile([campaign]);
  await reconcile([{ ...campaign, deadline: '2027-06-25' }]);
  expect(listReminders()).toMatchObject([{ fireAt: toEpochMs('2027-06-24', '18:00') }]);
});

test('changing the language rewrites the text', async () => {
  const { reconcile, listReminders } = setUpScheduler();
  await reconcile([campaign]);
  await reconcile([campaign], 'en');
  expect(listReminders()).toMatchObject([{ body: 'Due on Sun, Jun 20 · Blog' }]);
});

test('a reminder from before a relaunch is cancelled when its campaign is gone', async () => {
  const { reconcile, relaunchApp, listReminders } = setUpScheduler();
  await reconcile([campaign]);
  relaunchApp();
  await reconcile([]);
  expect(listReminders()).toEqual([]);
});

test('a relaunch schedules a listed reminder again', async () => {
  const { reconcile, relaunchApp, listMethods } = setUpScheduler();
  await reconcile([campaign]);
  relaunchApp();
  await reconcile([campaign]);
  expect(listMethods()).toEqual(['schedule', 'schedule']);
});

test('a reminder that fired before a relaunch does not repeat', async () => {
  const { reconcile, relaunchApp, listReminders, clock, pushGateway } = setUpScheduler();
  await reconcile([campaign]);
  clock.setTime(toEpochMs('2027-06-19', '18:05'));
  pushGateway.scheduledReminders.clear();

  relaunchApp();
  await reconcile([campaign]);
  await reconcile([campaign]);

  expect(listReminders()).toEqual([]);
});

test('a reminder that the system has not delivered on time stays pending', async () => {
  const { reconcile, listMethods, clock } = setUpScheduler();
  await reconcile([campaign]);
  clock.setTime(toEpochMs('2027-06-19', '18:05'));
  await reconcile([campaign]);
  expect(listMethods()).toEqual(['schedule']);
});

test('a reminder that failed is scheduled by the next reconciliation', async () => {
  const { reconcile, listReminders, pushGateway } = setUpScheduler();
  pushGateway.isFailing = true;
  await reconcile([campaign]);
  pushGateway.isFailing = false;
  await reconcile([campaign]);
  expect(listReminders()).toHaveLength(1);
});

test('a damaged stored value does not stop reminders', async () => {
  const { reconcile, listReminders, storage } = setUpScheduler();
  await storage.setItem('user:reminderFireTimes', '{"');
  await reconcile([campaign]);
  expect(listReminders()).toHaveLength(1);
});

test('nothing is scheduled without the permission', async () => {
  const { reconcile, listReminders, pushGateway } = setUpScheduler();
  pushGateway.permission = 'denied';
  await reconcile([campaign]);
  expect(listReminders()).toEqual([]);
});

test('clearing during a reconciliation leaves nothing behind', async () => {
  const { reconcile, clear, listReminders, storage } = setUpScheduler();
  await Promise.all([reconcile([campaign]), clear()]);
  expect([listReminders(), await storage.getAllKeys()]).toEqual([[], []]);
});
