import type { Locator } from '@playwright/test';

import type { CampaignFields, CampaignStep } from '@/lib/domain/records';

import type { AppDriver } from './AppDriver';

/** Saves a campaign without the form, opens its detail screen and returns its id. */
export async function openCampaign(
  app: AppDriver,
  fields: Partial<CampaignFields> & { title: string },
): Promise<string> {
  const id = await app.addCampaign(fields);
  await app.open(`/campaign/${id}`);
  await app.page.getByRole('heading', { name: fields.title }).waitFor();
  return id;
}

/** Finds a row by its label. When a sheet has the same label as the screen under it, this is the sheet's row. */
export function getLabelledRow(app: AppDriver, label: string): Locator {
  return app.page
    .getByRole('button')
    .filter({ has: app.page.getByText(label, { exact: true }) })
    .last();
}

export function getStep(app: AppDriver, step: CampaignStep | 'received'): Locator {
  return app.page.getByRole('radio', { name: app.t(`status.${step}`), exact: true });
}

export async function selectStep(app: AppDriver, step: CampaignStep | 'received'): Promise<void> {
  await getStep(app, step).click();
}

export async function openMenuAction(app: AppDriver, label: string): Promise<void> {
  await app.getButton(app.t('common.more')).click();
  await app.getText(label, { exact: true }).click();
}
