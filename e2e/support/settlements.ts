import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { CampaignFields, SettlementFields } from '@/lib/domain/records';

import type { AppDriver } from './AppDriver';

/** Saves a settlement without the editor and returns its id. */
export async function addSettlement(
  app: AppDriver,
  fields: Partial<SettlementFields> & Pick<SettlementFields, 'campaignId'>,
): Promise<string> {
  const id = randomUUID();
  await app.saveEdits([{ entity: 'settlement', id, operation: 'upsert', fields }]);
  return id;
}

/** Saves a published campaign with a fee of 50,000 won, which creates its automatic settlement. */
export function addPublishedCampaign(
  app: AppDriver,
  fields: Partial<CampaignFields> & Pick<CampaignFields, 'title'>,
): Promise<string> {
  return app.addCampaign({ status: 'published', fee: 50_000, ...fields });
}

export function getRow(app: AppDriver, text: string): Locator {
  return app.page.getByRole('button').filter({ hasText: text, visible: true });
}

export async function chooseWithholding(app: AppDriver, label: string): Promise<void> {
  await getRow(app, app.t('settlementEditor.withholding')).click();
  await app.getDialog().getByRole('radio', { name: label }).click();
}
