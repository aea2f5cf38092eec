import { randomUUID } from 'node:crypto';

import { buildUpsert } from '@/dev/testing/editBuilders';

import { expect, test } from './support/fixtures';

const CAMPAIGN_COUNT = 5000;

test('5,000 campaigns sync to a new device and open there without a connection', async ({
  app,
  otherDevice,
}) => {
  test.slow();
  await app.signIn();
  const fields = { title: '캠페인', status: 'cancelled', notes: '사진 15장 이상' } as const;
  await app.saveEdits(
    Array.from({ length: CAMPAIGN_COUNT }, () => buildUpsert('campaign', randomUUID(), fields)),
  );
  await app.waitForSync();

  await otherDevice.signIn({ email: app.email });
  await otherDevice.setOffline(true);
  await otherDevice.launch();

  const countCampaigns = () => window.duedam.services.records.getState().records.campaign.size;
  expect(await otherDevice.page.evaluate(countCampaigns)).toBe(CAMPAIGN_COUNT);
});
